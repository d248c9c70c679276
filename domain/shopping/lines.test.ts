import sumBy from 'lodash/sumBy.js';
import { expect, test } from 'vitest';
import { createPlannerCatalog } from '../planner/planner-catalog';
import type { Offer } from '../schemas/offer';
import type { RecipeIngredient } from '../schemas/recipe';
import type { WeekPlan } from '../schemas/week-plan';
import {
  createTestIngredient,
  createTestOffer,
  createTestPerson,
  createTestRecipe,
} from '../testing/builders';
import { SAMPLE_INGREDIENTS } from '../testing/sample-ingredients';
import {
  applyEdits,
  createSampleList,
  createTickEdit,
  getLine,
  listLines,
  tickIngredient,
} from '../testing/sample-list';
import { createSamplePlan } from '../testing/sample-plan';
import { SAMPLE_RECIPES } from '../testing/sample-recipes';
import { applyPlan } from './basis';

const CREAM = createTestIngredient({
  id: 'cream',
  gramsPerMilliliter: 0.6,
  regularPack: { packSize: 500, unit: 'g', priceOre: 3000 },
});
const QUAIL_EGG = createTestIngredient({
  id: 'quail-egg',
  gramsPerPiece: 10,
  regularPack: { packSize: 1, unit: 'pcs', priceOre: 200 },
});

/** Returns a plan whose first two dinners use exactly these amounts, over their six portions. */
function createPlan(
  firstAmount: RecipeIngredient,
  secondAmount?: RecipeIngredient,
  offers: Offer[] = [],
): WeekPlan {
  const recipes = [
    firstAmount,
    secondAmount ?? { ingredientId: 'carrot', qty: 100, unit: 'g' as const },
  ].map((amount, index) =>
    createTestRecipe({
      id: `dish-${index}`,
      servingsBase: 6,
      freezable: false,
      ingredients: [amount],
    }),
  );
  return createSamplePlan({
    catalog: createPlannerCatalog(
      [...SAMPLE_RECIPES, ...recipes],
      [...SAMPLE_INGREDIENTS, CREAM, QUAIL_EGG],
    ),
    recipeIds: { dinnerA: 'dish-0', dinnerB: 'dish-1' },
    offers,
  });
}

function createCreamPlan(grams: number, offerFields?: Partial<Offer>): WeekPlan {
  const offers = offerFields ? [createTestOffer({ ingredientId: 'cream', ...offerFields })] : [];
  return createPlan({ ingredientId: 'cream', qty: grams, unit: 'g' }, undefined, offers);
}

test('buildLines totals the same as the plan when the list has no entries', () => {
  const plan = createSamplePlan();
  expect(sumBy(listLines(createSampleList(plan)), 'product.lineOre')).toBe(plan.totalOre);
});

test('buildLines buys 2 packs for 40,00 when 600 g is needed of 500 g packs at 20,00', () => {
  const list = createSampleList(createCreamPlan(600, { packSize: 500, priceOre: 2000 }));
  expect(getLine(list, 'cream').product).toMatchObject({ packs: 2, lineOre: 4000 });
});

test('buildLines gives one line that names both dishes when they use different units', () => {
  const plan = createPlan(
    { ingredientId: 'cream', qty: 200, unit: 'g' },
    { ingredientId: 'cream', qty: 100, unit: 'ml' },
  );
  const dishNames = listLines(createSampleList(plan), 'cream').map((line) =>
    line.dishNames.map(({ en }) => en),
  );
  expect(dishNames).toEqual([['dish-0', 'dish-1']]);
});

test('buildLines buys 5 eggs when 1 is at home and the dishes need 2 and 4', () => {
  const plan = createPlan(
    { ingredientId: 'quail-egg', qty: 2, unit: 'pcs' },
    { ingredientId: 'quail-egg', qty: 4, unit: 'pcs' },
  );
  const list = applyEdits(createSampleList(plan), { kind: 'at-home', key: 'quail-egg', value: 10 });
  expect(getLine(list, 'quail-egg').product.packs).toBe(5);
});

test('buildLines has no line for an ingredient that is wholly at home', () => {
  const list = applyEdits(createSampleList(createCreamPlan(600)), {
    kind: 'at-home',
    key: 'cream',
    value: 600,
  });
  expect(listLines(list, 'cream')).toEqual([]);
});

test('buildLines keeps the id of a line when its pack count changes', () => {
  const list = createSampleList(createCreamPlan(400));
  expect(getLine(applyPlan(list, createCreamPlan(1400)), 'cream').id).toBe(
    getLine(list, 'cream').id,
  );
});

test('buildLines keeps the tick and price of a line when the new plan has another price', () => {
  const list = tickIngredient(createSampleList(createCreamPlan(400, { priceOre: 2000 })), 'cream');
  expect(
    listLines(applyPlan(list, createCreamPlan(400, { priceOre: 900 })), 'cream'),
  ).toMatchObject([{ isTicked: true, product: { lineOre: 2000 } }]);
});

test('buildLines keeps a ticked line when its dish leaves the plan', () => {
  const list = tickIngredient(createSampleList(createCreamPlan(400)), 'cream');
  expect(listLines(applyPlan(list, createSamplePlan()), 'cream')).toMatchObject([
    { isTicked: true, dishNames: [] },
  ]);
});

test('buildLines shows further packs unticked when the need grows after a tick', () => {
  const list = tickIngredient(createSampleList(createCreamPlan(400)), 'cream');
  expect(listLines(applyPlan(list, createCreamPlan(1400)), 'cream')).toMatchObject([
    { isTicked: true, product: { packs: 1 } },
    { isTicked: false, product: { packs: 2 } },
  ]);
});

test('buildLines counts ticked packs toward the purchase limit of their offer', () => {
  const offer = { priceOre: 1000, purchaseLimit: { maxPackCount: 2, excessPriceOre: 1500 } };
  const list = tickIngredient(createSampleList(createCreamPlan(1500, offer)), 'cream');
  expect(listLines(list, 'cream').map(({ product }) => product)).toMatchObject([
    { packs: 2, lineOre: 2000, isAboveLimit: false },
    { packs: 1, lineOre: 1500, isAboveLimit: true },
  ]);
});

test('buildLines changes no id or price when any one line is ticked', () => {
  const persons = ['a', 'b', 'c', 'd', 'e'].map((id) => createTestPerson({ id }));
  const list = createSampleList(createSamplePlan({ persons }));
  const mapProducts = (lines: ReturnType<typeof listLines>): object =>
    Object.fromEntries(lines.map(({ id, product }) => [id, product]));
  for (const line of listLines(list)) {
    expect(mapProducts(listLines(applyEdits(list, createTickEdit(line))))).toEqual(
      mapProducts(listLines(list)),
    );
  }
});

test('buildLines has no line for a staple until it is added', () => {
  expect(listLines(createSampleList(), 'rapeseed-oil')).toEqual([]);
});

test('buildLines buys one pack of an added staple', () => {
  const list = applyEdits(createSampleList(), { kind: 'staple', key: 'rapeseed-oil', value: true });
  expect(getLine(list, 'rapeseed-oil').product).toMatchObject({ packs: 1, lineOre: 2000 });
});

test('buildLines marks fish that is cooked on Friday to be frozen', () => {
  expect(getLine(createSampleList(), 'salmon').shouldFreeze).toBe(true);
});

test('buildLines does not mark mince that is cooked the day after shopping', () => {
  expect(getLine(createSampleList(), 'minced-beef').shouldFreeze).toBe(false);
});

test('buildLines merges a dinner club into the existing line before rounding to packs', () => {
  const list = applyEdits(createSampleList(createCreamPlan(300)), {
    kind: 'dinner-club',
    key: 'dish-0',
    value: 12,
  });
  expect(listLines(list, 'cream')).toMatchObject([{ product: { packs: 2 } }]);
});

test('buildLines counts a dinner club once when it is added twice', () => {
  const edit = { kind: 'dinner-club', key: 'dish-0', value: 12 } as const;
  const list = createSampleList(createCreamPlan(300));
  expect(listLines(applyEdits(list, edit, edit))).toEqual(listLines(applyEdits(list, edit)));
});

test('buildLines restores the lines when a dinner club is removed', () => {
  const edit = { kind: 'dinner-club', key: 'dish-0', value: 12 } as const;
  const list = createSampleList(createCreamPlan(300));
  expect(listLines(applyEdits(list, edit, { ...edit, value: null }))).toEqual(listLines(list));
});

test('buildLines keeps a dinner club when its dish leaves the plan', () => {
  const list = applyEdits(createSampleList(createCreamPlan(300)), {
    kind: 'dinner-club',
    key: 'dish-0',
    value: 40,
  });
  expect(getLine(applyPlan(list, createSamplePlan()), 'cream').product.packs).toBe(4);
});
