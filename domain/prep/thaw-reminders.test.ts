import { expect, test } from 'vitest';
import { createPlanSession, finishTestSession } from '../testing/prep-builders';
import { createSamplePlan } from '../testing/sample-plan';
import { getTimestamp } from '../week';
import { listThawReminders, type ThawInput } from './thaw-reminders';

const PLAN = createSamplePlan({ recipeIds: { dinnerD: 'beef-hash' } });
const INPUT: ThawInput = {
  plan: PLAN,
  sessions: [],
  cookedRecipeIds: [],
  usesPrepNights: false,
  today: '2026-11-15',
};
const FIRST_NIGHT = finishTestSession(createPlanSession(PLAN, 1), getTimestamp('2026-11-16', 17));

/** Returns the days for which an ingredient or a dish is thawed. */
function listThawDays(id: string, overrides: Partial<ThawInput> = {}): number[] {
  const name = [...PLAN.ingredients, ...PLAN.recipes].find((entry) => entry.id === id)?.name;
  return listThawReminders({ ...INPUT, ...overrides })
    .filter(({ names }) => names.some(({ en }) => en === name?.en))
    .map(({ day }) => day);
}

test('listThawReminders reminds at 20.00 on the evening before', () => {
  expect(listThawReminders(INPUT)[0]).toMatchObject({
    day: 2,
    atMs: getTimestamp('2026-11-17', 20),
  });
});

test("listThawReminders thaws mince for Saturday's dish but not for Monday's", () => {
  expect(listThawDays('minced-beef')).toEqual([5]);
});

test('listThawReminders thaws mince for Friday when the user cooks on prep nights', () => {
  expect(listThawDays('minced-beef', { usesPrepNights: true })).toEqual([4]);
});

test('listThawReminders falls back to the cook day when the prep night was missed', () => {
  expect(listThawDays('chicken-breast', { usesPrepNights: true, today: '2026-11-17' })).toEqual([
    2,
  ]);
});

test('listThawReminders omits the meat of a dish that is marked cooked', () => {
  expect(listThawDays('minced-beef', { cookedRecipeIds: ['beef-hash'] })).toEqual([]);
});

test('listThawReminders omits the meat that a prep night has cooked', () => {
  expect(listThawDays('chicken-breast', { sessions: [FIRST_NIGHT] })).toEqual([]);
});

test('listThawReminders covers the boxes that a prep night has frozen', () => {
  expect(listThawDays('chicken-curry', { sessions: [FIRST_NIGHT] })).toEqual([2, 3]);
});

test("listThawReminders covers a dish from an earlier week's freezer stock", () => {
  const slots = PLAN.slots.map((slot) => ({ ...slot, isFromFreezer: slot.position === 'dinnerD' }));
  expect(listThawDays('beef-hash', { plan: { ...PLAN, slots } })).toEqual([5, 6]);
});

test('listThawReminders omits the frozen boxes of a dish that is served frozen', () => {
  const recipes = PLAN.recipes.map((recipe) => ({ ...recipe, servedFrozen: true }));
  const input = { plan: { ...PLAN, recipes }, sessions: [FIRST_NIGHT] };
  expect(listThawDays('chicken-curry', input)).toEqual([]);
});
