import type { Decision } from '@sparegryde/domain/api/operator';
import { expect, test } from 'vitest';
import { createFlyerItem, type FlyerItem } from '../flyer-item';
import type { FlyerRow } from '../flyer-row';
import { applyDecisions, type DecidedItem } from './apply-decisions';
import { recordDecisions } from './record-decisions';
import type { RememberedDecisions } from './remembered-decision';
import { createReviewQueue } from './review-queue';

function createItem(overrides: Partial<FlyerRow>, weekId = '2026-W47'): FlyerItem {
  const row: FlyerRow = {
    storeId: 'netto',
    sourceId: `${weekId}-${overrides.heading}`,
    heading: '',
    description: '',
    priceOre: 3000,
    previousPriceOre: null,
    sizeFrom: 1,
    sizeTo: 1,
    unit: 'pcs',
    pieceCount: 1,
    validFrom: '2026-11-14',
    validTo: '2026-11-27',
    ...overrides,
  };
  return createFlyerItem(row, weekId);
}

const UNMATCHED_FIELDS = {
  heading: 'Mormors favorit',
  sizeFrom: 400,
  sizeTo: 400,
  unit: 'g',
} as const;
const unmatchedItem = createItem({ ...UNMATCHED_FIELDS, description: 'Pr. kg 75,00' });
const sizelessItem = createItem({ heading: 'Hakket oksekød' });

const MAP: Decision = { action: 'map', itemId: unmatchedItem.id, ingredientIds: ['minced-beef'] };
const CORRECT = { action: 'correct', itemId: sizelessItem.id, packSize: 400, unit: 'g' } as const;

function recordTestDecisions(...decisions: Decision[]): RememberedDecisions {
  const { changes } = recordDecisions([unmatchedItem, sizelessItem], decisions, 'operator-1');
  return new Map([...changes].flatMap(([key, value]) => (value ? [[key, value] as const] : [])));
}

function applyTestDecisions(item: FlyerItem, ...decisions: Decision[]): DecidedItem {
  return applyDecisions(item, recordTestDecisions(...decisions));
}

test('applyDecisions gives a mapped item its ingredient and category', () => {
  expect(applyTestDecisions(unmatchedItem, MAP).offers).toMatchObject([
    { ingredientId: 'minced-beef', category: 'meat-fish', needsReview: false },
  ]);
});

test('applyDecisions maps the same wording at another price in a later week', () => {
  const laterFields = { ...UNMATCHED_FIELDS, description: 'Pr. kg 87,50', priceOre: 3500 };
  const { offers } = applyTestDecisions(createItem(laterFields, '2026-W48'), MAP);
  expect(offers[0].ingredientId).toBe('minced-beef');
});

test('applyDecisions does not map the same heading with another description', () => {
  const otherItem = createItem({ ...UNMATCHED_FIELDS, description: 'Lagkage' }, '2026-W48');
  expect(applyTestDecisions(otherItem, MAP).offers[0].ingredientId).not.toBe('minced-beef');
});

test('applyDecisions corrects the size and clears needsReview', () => {
  expect(applyTestDecisions(sizelessItem, CORRECT).offers).toMatchObject([
    { packSize: 400, unit: 'g', priceOre: 3000, needsReview: false },
  ]);
});

test("applyDecisions keeps a corrected size with a later week's price", () => {
  const laterItem = createItem({ heading: 'Hakket oksekød', priceOre: 3500 }, '2026-W48');
  expect(applyTestDecisions(laterItem, CORRECT).offers[0]).toMatchObject({
    packSize: 400,
    priceOre: 3500,
  });
});

test('applyDecisions does not correct an item that states another size', () => {
  const largerItem = createItem({
    heading: 'Hakket oksekød',
    sizeFrom: 800,
    sizeTo: 800,
    unit: 'g',
  });
  expect(applyTestDecisions(largerItem, CORRECT).offers[0].packSize).toBe(800);
});

test("applyDecisions does not carry a corrected price over to a later week's other price", () => {
  const laterItem = createItem({ heading: 'Hakket oksekød', priceOre: 3500 }, '2026-W48');
  const { offers } = applyTestDecisions(laterItem, { ...CORRECT, priceOre: 2500 });
  expect(offers[0]).toMatchObject({ priceOre: 3500, needsReview: true });
});

test('applyDecisions removes the ingredient of an ignored item', () => {
  const { offers } = applyTestDecisions(sizelessItem, {
    action: 'ignore',
    itemId: sizelessItem.id,
  });
  expect(offers[0].ingredientId).toBeNull();
});

test('applyDecisions gives the parsed offers after a reset', () => {
  const { offers } = applyTestDecisions(sizelessItem, CORRECT, {
    action: 'reset',
    itemId: sizelessItem.id,
  });
  expect(offers).toEqual(sizelessItem.offers);
});

test.each<[Decision, string]>([
  [{ action: 'ignore', itemId: 'x0' }, 'the week has no item "x0"'],
  [{ ...MAP, ingredientIds: ['unicorn'] }, 'the catalog has no ingredient "unicorn"'],
  [{ action: 'correct', itemId: sizelessItem.id }, 'minced-beef is not sold in pcs'],
])('recordDecisions rejects %j and keeps the other decisions', (decision, expectedMessage) => {
  const recorded = recordDecisions([unmatchedItem, sizelessItem], [decision, MAP], 'operator-1');
  expect(recorded.rejections).toEqual([
    { index: 0, message: expect.stringContaining(expectedMessage) },
  ]);
  expect(recorded.changes.size).toBe(1);
});

test('createReviewQueue lists matched items, then unmatched groceries, then the rest', () => {
  const items = ['Opvasketabs', 'Jordbæryoghurt', 'Hakket oksekød'].map((heading) =>
    applyTestDecisions(createItem({ heading })),
  );
  expect(createReviewQueue(items).map(({ productName }) => productName)).toEqual([
    'Hakket oksekød',
    'Jordbæryoghurt',
    'Opvasketabs',
  ]);
});

test('createReviewQueue leaves out an ignored item', () => {
  const ignoredItem = applyTestDecisions(unmatchedItem, {
    action: 'ignore',
    itemId: unmatchedItem.id,
  });
  expect(createReviewQueue([ignoredItem])).toEqual([]);
});
