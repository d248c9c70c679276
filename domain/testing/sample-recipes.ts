import { createIngredientMap } from '../quantity';
import { deriveRecipeTraits } from '../recipe-traits';
import type { MealType, Recipe, RecipeUnit, Step } from '../schemas/recipe';
import { createTestRecipe } from './builders';
import { SAMPLE_INGREDIENTS } from './sample-ingredients';

type RecipeRow = [
  id: string,
  danishName: string,
  englishName: string,
  storage: 'freezable' | 'fridge-only' | 'assemble',
  qtyByIngredientId: Record<string, number>,
];

/** Every other ingredient is measured in grams. */
const UNIT_BY_INGREDIENT_ID: Record<string, RecipeUnit> = {
  egg: 'pcs',
  onion: 'pcs',
  apple: 'pcs',
  banana: 'pcs',
  milk: 'ml',
  'rapeseed-oil': 'tbsp',
};

// prettier-ignore
const RECIPE_ROWS: Record<MealType, RecipeRow[]> = {
  dinner: [
    ['beef-bolognese', 'Spaghetti med kødsovs', 'Spaghetti bolognese', 'freezable', { 'minced-beef': 400, pasta: 400, 'canned-tomatoes': 800, onion: 2, 'rapeseed-oil': 1 }],
    ['chicken-curry', 'Kylling i karry', 'Chicken curry', 'freezable', { 'chicken-breast': 600, rice: 350, carrot: 400, onion: 2, 'rapeseed-oil': 3 }],
    ['baked-salmon', 'Ovnbagt laks', 'Baked salmon', 'fridge-only', { salmon: 500, potato: 1200, carrot: 400, 'rapeseed-oil': 2 }],
    ['lentil-stew', 'Linsegryde', 'Lentil stew', 'freezable', { lentils: 400, potato: 600, carrot: 400, onion: 2, 'rapeseed-oil': 3 }],
    ['cod-pie', 'Torskefad', 'Cod pie', 'freezable', { cod: 600, potato: 1400, milk: 500, 'rapeseed-oil': 4 }],
    ['pesto-pasta', 'Pasta med pesto', 'Pesto pasta', 'fridge-only', { pasta: 500, pesto: 190 }],
    ['chickpea-curry', 'Kikærtekarry', 'Chickpea curry', 'freezable', { chickpeas: 800, rice: 300, 'canned-tomatoes': 400, onion: 2, 'rapeseed-oil': 3 }],
    ['potato-omelette', 'Kartoffelomelet', 'Potato omelette', 'fridge-only', { egg: 10, potato: 1200, onion: 2, 'rapeseed-oil': 5 }],
    ['cheese-pasta-bake', 'Pastafad med ost', 'Cheese pasta bake', 'freezable', { pasta: 400, 'firm-cheese': 300, 'canned-tomatoes': 800 }],
    ['egg-fried-rice', 'Stegte ris med æg', 'Egg fried rice', 'fridge-only', { egg: 8, rice: 350, carrot: 400, 'rapeseed-oil': 4 }],
    ['beef-hash', 'Millionbøf', 'Beef hash', 'freezable', { 'minced-beef': 600, potato: 1200, onion: 3, 'rapeseed-oil': 2 }],
    ['chicken-soup', 'Kyllingesuppe', 'Chicken soup', 'freezable', { 'chicken-breast': 700, pasta: 300, carrot: 600, 'rapeseed-oil': 2 }],
  ],
  breakfast: [
    ['oats-with-milk', 'Havregryn med mælk', 'Oats with milk', 'assemble', { oats: 360, milk: 1000, apple: 2 }],
    ['banana-pancakes', 'Bananpandekager', 'Banana pancakes', 'freezable', { oats: 280, egg: 6, banana: 4 }],
    ['skyr-bowl', 'Skyr med mandler', 'Skyr with almonds', 'assemble', { skyr: 1000, almonds: 140, banana: 4 }],
  ],
  lunch: [
    ['cheese-sandwich', 'Ostemadder', 'Cheese sandwiches', 'assemble', { 'rye-bread': 640, 'firm-cheese': 240, carrot: 320 }],
    ['lentil-soup', 'Linsesuppe', 'Lentil soup', 'freezable', { lentils: 480, carrot: 500, onion: 2, 'rapeseed-oil': 4 }],
    ['chickpea-salad', 'Kikærtesalat', 'Chickpea salad', 'assemble', { chickpeas: 1200, apple: 2, carrot: 320, 'rapeseed-oil': 5 }],
  ],
  snack: [
    ['apple-and-almonds', 'Æble og mandler', 'Apple and almonds', 'assemble', { apple: 4, almonds: 100 }],
    ['oat-bars', 'Havrebarer', 'Oat bars', 'freezable', { oats: 180, banana: 3 }],
    ['banana-skyr', 'Skyr med banan', 'Skyr with banana', 'assemble', { skyr: 800, banana: 4 }],
  ],
  dessert: [
    ['apple-crumble', 'Æblecrumble', 'Apple crumble', 'freezable', { apple: 4, oats: 120, sugar: 40, 'rapeseed-oil': 2 }],
    ['fruit-salad', 'Frugtsalat', 'Fruit salad', 'assemble', { apple: 4, banana: 6 }],
  ],
};

function createBatchSteps(ingredientIds: string[]): Step[] {
  const defaults = { dependsOn: [], ingredientIds: [], ingredientShares: {} };
  return [
    {
      ...defaults,
      id: 'prepare',
      text: { da: 'Gør råvarerne klar.', en: 'Prepare the ingredients.' },
      activeMin: 5,
      passiveMin: 0,
      equipment: 'none',
      ingredientIds,
    },
    {
      ...defaults,
      id: 'simmer',
      text: { da: 'Lad det hele simre.', en: 'Let everything simmer.' },
      activeMin: 2,
      passiveMin: 20,
      equipment: 'pot',
      dependsOn: ['prepare'],
    },
  ];
}

function createSampleRecipe(mealType: MealType, row: RecipeRow): Recipe {
  const [id, da, en, storage, qtyByIngredientId] = row;
  const recipe = createTestRecipe({
    id,
    name: { da, en },
    mealType,
    freezable: storage === 'freezable',
    ingredients: Object.entries(qtyByIngredientId).map(([ingredientId, qty]) => ({
      ingredientId,
      qty,
      unit: UNIT_BY_INGREDIENT_ID[ingredientId] ?? 'g',
    })),
    ...(storage === 'assemble'
      ? { preparation: 'assemble' }
      : { steps: createBatchSteps(Object.keys(qtyByIngredientId)) }),
  });
  const traits = deriveRecipeTraits(recipe, createIngredientMap(SAMPLE_INGREDIENTS));
  return { ...recipe, vegetarian: traits.isVegetarian, fish: traits.isFish };
}

export const SAMPLE_RECIPES: Recipe[] = Object.entries(RECIPE_ROWS).flatMap(([mealType, rows]) =>
  rows.map((row) => createSampleRecipe(mealType as MealType, row)),
);
