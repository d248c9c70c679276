import { expect, test } from 'vitest';
import type { DishPosition } from '../schemas/week-plan';
import { createTestPerson, createTestSettings } from '../testing/builders';
import { requirePlan } from '../testing/plan-queries';
import { createSampleContext, createSamplePlan, type SampleOptions } from '../testing/sample-plan';
import { NO_PREFERENCES } from './search/preferences';
import { compareStoreCounts } from './store-comparison';
import { applySwap, type SwapContext } from './swap';
import { listSwapAlternatives } from './swap-alternatives';
import { describeSwapLimits } from './swap-limits';

function createSwapContext(
  options: SampleOptions = {},
  overrides: Partial<SwapContext> = {},
): SwapContext {
  return {
    context: createSampleContext(options),
    progress: { plan: createSamplePlan(options), cookedRecipeIds: [] },
    preferences: NO_PREFERENCES,
    freezerStock: new Map(),
    ...overrides,
  };
}

function listAlternativeIds(swapContext: SwapContext, position: DishPosition): string[] {
  return listSwapAlternatives(swapContext, position).map(({ recipeId }) => recipeId);
}

test('applySwap replaces the dish in all its slots', () => {
  const swap = { position: 'dinnerA', recipeId: 'beef-hash', isFromFreezer: false } as const;
  const { slots } = requirePlan(applySwap(createSwapContext(), swap));
  const meals = slots.filter(
    ({ recipeId, role }) => recipeId === 'beef-hash' && role !== 'freezer',
  );
  expect(meals.map(({ role }) => role)).toEqual(['cook', 'lunch', 'leftover']);
});

test('applySwap replaces only the packed lunch when a lunch recipe is chosen for it', () => {
  const swap = {
    position: 'packedLunchA',
    recipeId: 'chickpea-salad',
    isFromFreezer: false,
  } as const;
  const { slots } = requirePlan(applySwap(createSwapContext(), swap));
  expect(slots.filter(({ swapped }) => swapped)).toMatchObject([
    { day: 1, meal: 'lunch', role: 'cook' },
  ]);
});

test('applySwap returns null for freezer portions that are not in stock', () => {
  expect(
    applySwap(createSwapContext(), {
      position: 'dinnerD',
      recipeId: 'beef-hash',
      isFromFreezer: true,
    }),
  ).toBeNull();
});

test('listSwapAlternatives offers 3 frozen portions for a packed lunch of 3.25', () => {
  const persons = [34, 36, 5, 9].map((age) => createTestPerson({ id: `age-${age}`, age }));
  const swapContext = createSwapContext({ persons }, { freezerStock: new Map([['beef-hash', 3]]) });
  expect(listSwapAlternatives(swapContext, 'packedLunchA')[0]).toMatchObject({
    recipeId: 'beef-hash',
    isFromFreezer: true,
  });
});

test('describeSwapLimits lists a frozen dish that cannot cover the dinner', () => {
  const swapContext = createSwapContext({}, { freezerStock: new Map([['beef-hash', 1]]) });
  const alternatives = listSwapAlternatives(swapContext, 'dinnerD');
  expect(describeSwapLimits(swapContext, 'dinnerD', alternatives).insufficientStock).toMatchObject([
    { portions: 1 },
  ]);
});

test.each([
  ['dinnerD', true],
  ['dinnerA', false],
] as const)(
  'describeSwapLimits at %s under fishTwice sets isFishRequired to %s',
  (position, expected) => {
    const swapContext = createSwapContext(
      { persons: [createTestPerson({ goals: ['fishTwice'] })], recipeIds: { dinnerD: 'cod-pie' } },
      { freezerStock: new Map([['cod-pie', 4]]) },
    );
    const alternatives = listSwapAlternatives(swapContext, position);
    expect(describeSwapLimits(swapContext, position, alternatives).isFishRequired).toBe(expected);
  },
);

test('listSwapAlternatives omits a dish with an allergen', () => {
  const swapContext = createSwapContext({ persons: [createTestPerson({ allergens: ['nuts'] })] });
  expect(listAlternativeIds(createSwapContext(), 'dinnerA')).toContain('pesto-pasta');
  expect(listAlternativeIds(swapContext, 'dinnerA')).not.toContain('pesto-pasta');
});

test('listSwapAlternatives omits a hidden dish', () => {
  const preferences = { ...NO_PREFERENCES, hiddenRecipeIds: new Set(['beef-hash']) };
  expect(listAlternativeIds(createSwapContext({}, { preferences }), 'dinnerA')).not.toContain(
    'beef-hash',
  );
});

test('listSwapAlternatives omits a dish that is already planned', () => {
  expect(listAlternativeIds(createSwapContext(), 'dinnerA')).not.toContain('lentil-stew');
});

test('listSwapAlternatives omits a dinner that would outlast its fridge life and cannot be frozen', () => {
  expect(listAlternativeIds(createSwapContext(), 'dinnerB')).not.toContain('potato-omelette');
});

test('listSwapAlternatives offers only fish for one of the two dinners that fishTwice needs', () => {
  const options = {
    persons: [createTestPerson({ goals: ['fishTwice'] })],
    recipeIds: { dinnerD: 'cod-pie' },
  };
  const freezerStock = new Map([
    ['beef-hash', 4],
    ['cod-pie', 4],
  ]);
  expect(listAlternativeIds(createSwapContext(options, { freezerStock }), 'dinnerD')).toEqual([
    'cod-pie',
  ]);
});

test('listSwapAlternatives ranks freezer stock first', () => {
  const freezerStock = new Map([['beef-hash', 4]]);
  const [alternative] = listSwapAlternatives(createSwapContext({}, { freezerStock }), 'dinnerC');
  expect(alternative).toMatchObject({
    recipeId: 'beef-hash',
    isFromFreezer: true,
    pricePerPortionOre: 0,
  });
});

test('listSwapAlternatives ranks by price per portion for a student', () => {
  const swapContext = createSwapContext({ settings: createTestSettings({ isStudent: true }) });
  const prices = listSwapAlternatives(swapContext, 'dinnerA').map(
    (entry) => entry.pricePerPortionOre,
  );
  expect(prices).toEqual([...prices].sort((left, right) => left - right));
});

test('compareStoreCounts prices the plan without the store that saves the least', () => {
  const plan = createSamplePlan();
  const { totalOre } = createSamplePlan({ settings: createTestSettings({ storeIds: ['lidl'] }) });
  expect(compareStoreCounts(createSampleContext(), plan)).toEqual({
    oneFewer: { storeIds: ['lidl'], totalOre, totalChangeOre: totalOre - plan.totalOre },
    oneMore: null,
  });
});
