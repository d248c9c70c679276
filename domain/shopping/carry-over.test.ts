import { expect, test } from 'vitest';
import { applyEdits, createSampleList, tickIngredient } from '../testing/sample-list';
import { createSamplePlan } from '../testing/sample-plan';
import { applyCarryOver } from './carry-over';
import { listOwnItems } from './entries';

const LIST = createSampleList(createSamplePlan({ weekId: '2026-W53' }));
const NEXT_LIST = createSampleList(createSamplePlan({ weekId: '2027-W01' }));
const LATER_LIST = createSampleList(createSamplePlan({ weekId: '2027-W02' }));
const LIST_WITH_ITEM = applyEdits(LIST, { kind: 'own-item', key: 'item', value: 'bleer' });

test('applyCarryOver passes on an unticked own item', () => {
  expect(listOwnItems(applyCarryOver(NEXT_LIST, LIST_WITH_ITEM))).toMatchObject([
    { name: 'bleer', isCarriedOver: true },
  ]);
});

test('applyCarryOver passes an own item through a week in which it is not touched', () => {
  const list = applyCarryOver(LATER_LIST, applyCarryOver(NEXT_LIST, LIST_WITH_ITEM));
  expect(listOwnItems(list)).toMatchObject([{ name: 'bleer' }]);
});

test('applyCarryOver withdraws an own item that is then ticked on the previous list', () => {
  const tickedList = applyEdits(LIST_WITH_ITEM, {
    kind: 'own-item-tick',
    key: 'item',
    value: true,
  });
  expect(
    listOwnItems(applyCarryOver(applyCarryOver(NEXT_LIST, LIST_WITH_ITEM), tickedList)),
  ).toEqual([]);
});

test('applyCarryOver does not restore an own item that was deleted from the new list', () => {
  const list = applyEdits(NEXT_LIST, { kind: 'own-item', key: 'item', value: null });
  expect(listOwnItems(applyCarryOver(list, LIST_WITH_ITEM))).toEqual([]);
});

test('applyCarryOver passes on what the plan leaves of ticked dry goods', () => {
  const usedGrams =
    LIST.basis?.ingredients.find(({ ingredient }) => ingredient.id === 'rice')?.grams ?? NaN;
  expect(applyCarryOver(NEXT_LIST, tickIngredient(LIST, 'rice')).carryOver.leftovers).toEqual([
    { ingredientId: 'rice', grams: Math.round(1000 - usedGrams) },
  ]);
});

test('applyCarryOver passes on no leftover of fresh goods', () => {
  expect(applyCarryOver(NEXT_LIST, tickIngredient(LIST, 'carrot')).carryOver.leftovers).toEqual([]);
});

test('applyCarryOver passes on no leftover from before last week', () => {
  expect(applyCarryOver(LATER_LIST, tickIngredient(LIST, 'rice')).carryOver.leftovers).toEqual([]);
});

test('applyCarryOver keeps the revision when nothing is new', () => {
  const list = applyCarryOver(NEXT_LIST, LIST_WITH_ITEM);
  expect(applyCarryOver(list, LIST_WITH_ITEM).revision).toBe(list.revision);
});
