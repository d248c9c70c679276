import { createPerson } from '../portions';
import { ingredientSchema, type Ingredient } from '../schemas/ingredient';
import type { Offer } from '../schemas/offer';
import type { Person } from '../schemas/person';
import { INITIAL_PLANNING_SETTINGS, type PlanningSettings } from '../schemas/planning-settings';
import { recipeSchema, type Recipe } from '../schemas/recipe';

export const TEST_WEEK_ID = '2026-W47';
/** The Sunday before `TEST_WEEK_ID`. */
export const TEST_SHOPPING_DATE = '2026-11-15';

export function createTestIngredient(overrides: Partial<Ingredient> = {}): Ingredient {
  const id = overrides.id ?? 'carrot';
  return ingredientSchema.parse({
    id,
    name: { da: id, en: id },
    foodDbCode: '1',
    per100g: { kcal: 100, protein: 5, carb: 15, fibre: 2, addedSugar: 0, fat: 2 },
    aisle: 'produce',
    regularPack: { packSize: 500, unit: 'g', priceOre: 3000 },
    ...overrides,
  });
}

/** Returns a freezable dinner. Unless `steps` is given, one step uses every ingredient. */
export function createTestRecipe(overrides: Partial<Recipe> = {}): Recipe {
  const id = overrides.id ?? 'carrot-soup';
  const ingredients = overrides.ingredients ?? [{ ingredientId: 'carrot', qty: 600, unit: 'g' }];
  const step = {
    id: 'combine',
    text: { da: 'Bland det hele.', en: 'Combine everything.' },
    activeMin: 5,
    ingredientIds: ingredients.map(({ ingredientId }) => ingredientId),
  };
  return recipeSchema.parse({
    id,
    name: { da: id, en: id },
    description: { da: 'En nem hverdagsret.', en: 'An easy everyday dish.' },
    mealType: 'dinner',
    servingsBase: 4,
    preparation: 'batch',
    freezable: true,
    vegetarian: true,
    fish: false,
    ingredients,
    steps: [step],
    reheating: { da: 'Varm igennem.', en: 'Heat until piping hot.' },
    ...overrides,
  });
}

/** Returns an offer that is valid on `TEST_SHOPPING_DATE`. */
export function createTestOffer(overrides: Partial<Offer> = {}): Offer {
  const id =
    overrides.id ?? `${overrides.storeId ?? 'netto'}-${overrides.ingredientId ?? 'carrot'}`;
  return {
    id,
    sourceId: id,
    storeId: 'netto',
    weekId: TEST_WEEK_ID,
    productName: 'Gulerødder',
    description: '',
    ingredientId: 'carrot',
    category: 'produce',
    priceOre: 2000,
    previousPriceOre: null,
    packSize: 500,
    unit: 'g',
    loyaltyOnly: false,
    soldByWeight: false,
    needsReview: false,
    isConditional: false,
    purchaseLimit: null,
    validFrom: '2026-11-14',
    validTo: '2026-11-20',
    ...overrides,
  };
}

export function createTestPerson(overrides: Partial<Person> = {}): Person {
  const age = overrides.age ?? 35;
  return { ...createPerson({ id: 'anna', name: 'Anna', isChild: age < 18, age }), ...overrides };
}

export function createTestSettings(overrides: Partial<PlanningSettings> = {}): PlanningSettings {
  return {
    ...INITIAL_PLANNING_SETTINGS,
    postcode: '8000',
    storeIds: ['netto', 'lidl'],
    ...overrides,
  };
}
