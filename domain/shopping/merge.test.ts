import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import type { ListChange, ListEdit } from '../schemas/shopping-change';
import { MAX_ENTRY_COUNT, MAX_OWN_ITEM_COUNT, type ShoppingList } from '../schemas/shopping-list';
import { applyEdits, createChange } from '../testing/sample-list';
import { listOwnItems } from './entries';
import { createEmptyList, mergeChanges, overlayChanges, removeEditor } from './merge';

const NOW_MS = 1000;
const EMPTY_LIST = createEmptyList({ householdId: 'ida', weekId: '2026-W47' });

function createNameChange(name: string, updatedAt: number): ListChange {
  return createChange({ kind: 'own-item', key: 'item', value: name }, updatedAt);
}

function createItemEdits(count: number, value: string | null): ListEdit[] {
  return times(count, (index) => ({ kind: 'own-item', key: `item-${index}`, value }));
}

function listNames(list: ShoppingList): string[] {
  return listOwnItems(list).map(({ name }) => name);
}

test('mergeChanges keeps the later change when it arrives first', () => {
  const changes = [createNameChange('later', 20), createNameChange('earlier', 10)];
  expect(listNames(mergeChanges(EMPTY_LIST, changes, 'ida', NOW_MS).list)).toEqual(['later']);
});

test('mergeChanges keeps the last change when updatedAt is equal', () => {
  const changes = [createNameChange('first', 10), createNameChange('second', 10)];
  expect(listNames(mergeChanges(EMPTY_LIST, changes, 'ida', NOW_MS).list)).toEqual(['second']);
});

test('mergeChanges stores nowMs when updatedAt is in the future', () => {
  const { list } = mergeChanges(EMPTY_LIST, [createNameChange('bleer', 5000)], 'ida', NOW_MS);
  expect(list.entries[0]?.updatedAt).toBe(NOW_MS);
});

test('mergeChanges ignores a repeated change whose updatedAt was in the future', () => {
  const futureChange = createNameChange('repeated', 5000);
  const firstList = mergeChanges(EMPTY_LIST, [futureChange], 'ida', NOW_MS).list;
  const secondList = mergeChanges(firstList, [createNameChange('later', 2000)], 'bo', 2000).list;
  expect(mergeChanges(secondList, [futureChange], 'ida', 3000).list).toEqual(secondList);
});

test('mergeChanges increases the revision once for a batch', () => {
  expect(applyEdits(EMPTY_LIST, ...createItemEdits(3, 'bleer')).revision).toBe(1);
});

test('mergeChanges refuses an own item beyond MAX_OWN_ITEM_COUNT', () => {
  const fullList = applyEdits(EMPTY_LIST, ...createItemEdits(MAX_OWN_ITEM_COUNT, 'bleer'));
  const change = createNameChange('kaffe', 10);
  expect(mergeChanges(fullList, [change], 'ida', NOW_MS).refusals).toEqual([
    { changeId: change.id, reason: 'list-full' },
  ]);
});

test('mergeChanges renames an own item on a list that has MAX_OWN_ITEM_COUNT', () => {
  const fullList = applyEdits(EMPTY_LIST, ...createItemEdits(MAX_OWN_ITEM_COUNT, 'bleer'));
  expect(listNames(applyEdits(fullList, ...createItemEdits(1, 'kaffe')))[0]).toBe('kaffe');
});

test('mergeChanges refuses a new key beyond MAX_ENTRY_COUNT', () => {
  const fullList = applyEdits(EMPTY_LIST, ...createItemEdits(MAX_ENTRY_COUNT, null));
  expect(
    mergeChanges(fullList, [createNameChange('kaffe', 10)], 'ida', NOW_MS).refusals,
  ).toMatchObject([{ reason: 'list-full' }]);
});

test('mergeChanges applies the change that follows a refused one', () => {
  const club = createChange({ kind: 'dinner-club', key: 'unknown-dish', value: 8 });
  const { list, refusals } = mergeChanges(
    EMPTY_LIST,
    [club, createNameChange('bleer', 10)],
    'ida',
    NOW_MS,
  );
  expect(refusals).toEqual([{ changeId: club.id, reason: 'dish-removed' }]);
  expect(listNames(list)).toEqual(['bleer']);
});

test('overlayChanges hides a pending change that is older than the stored entry', () => {
  const { list } = mergeChanges(EMPTY_LIST, [createNameChange('stored', 20)], 'bo', NOW_MS);
  expect(listNames(overlayChanges(list, [createNameChange('pending', 10)], 'ida'))).toEqual([
    'stored',
  ]);
});

test('removeEditor keeps the edits and drops the user id', () => {
  const { list } = mergeChanges(EMPTY_LIST, [createNameChange('bleer', 10)], 'bo', NOW_MS);
  expect(removeEditor(list, 'bo').entries).toMatchObject([
    { edit: { value: 'bleer' }, updatedBy: null },
  ]);
});
