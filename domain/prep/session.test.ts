import { expect, test } from 'vitest';
import { MINUTE_MS } from '../clock';
import { prepSessionSchema, type PrepSession } from '../schemas/prep-session';
import { createTestDish, createTestSession, finishTestSession } from '../testing/prep-builders';
import { getTimestamp } from '../week';
import { describeCooking } from './cooking-view';
import { reduceSession, supersedesSession, type SessionAction } from './session';
import { getRemainingMs } from './timer';

const START_MS = getTimestamp('2026-11-16', 17);
const PASTA = createTestDish('pasta', [
  { id: 'boil', equipment: 'pot', passiveMin: 10, ingredientIds: ['carrot'] },
  { id: 'drain', dependsOn: ['boil'] },
]);
const SALAD = createTestDish('salad', [
  { id: 'chop', activeMin: 6 },
  { id: 'toss', activeMin: 4, dependsOn: ['chop'] },
]);
const NEW_SESSION = createTestSession([PASTA, SALAD]);

type TimedAction = [offsetMin: number, action: SessionAction];

function getTime(offsetMin: number): number {
  return START_MS + offsetMin * MINUTE_MS;
}

function createCompleteAction(offsetMin: number, stepId: string): TimedAction {
  return [offsetMin, { type: 'complete-step', stepId }];
}

/** Starts the session at minute 0 and applies `actions`. */
function runSession(...actions: TimedAction[]): PrepSession {
  return actions.reduce(
    (session, [offsetMin, action]) => reduceSession(session, action, getTime(offsetMin)),
    reduceSession(NEW_SESSION, { type: 'start' }, START_MS),
  );
}

const BOIL = createCompleteAction(2, 'pasta/boil');
const FINISH_SALAD = [
  BOIL,
  createCompleteAction(4, 'salad/chop'),
  createCompleteAction(5, 'salad/toss'),
];

test('start makes the first step of the timeline current', () => {
  expect(runSession().currentStep?.stepId).toBe('pasta/boil');
});

test("complete-step starts the timer at the cook's tap", () => {
  expect(runSession(createCompleteAction(7, 'pasta/boil')).completedSteps[0]?.timer?.endsAt).toBe(
    getTime(17),
  );
});

test('complete-step is ignored when it is repeated for the same step', () => {
  const session = runSession(BOIL);
  expect(reduceSession(session, BOIL[1], getTime(3))).toBe(session);
});

test('a slow cook is sent to the finished pot before the planned step', () => {
  expect(runSession(BOIL, createCompleteAction(15, 'salad/chop')).currentStep?.stepId).toBe(
    'pasta/drain',
  );
});

test('a slow cook gets a later end time', () => {
  const { endsAt } = describeCooking(runSession(), START_MS);
  expect(
    describeCooking(runSession(createCompleteAction(7, 'pasta/boil')), getTime(7)).endsAt,
  ).toBe(endsAt + 5 * MINUTE_MS);
});

test('the current step stays when a timer expires during it', () => {
  const session = runSession(BOIL, [20, { type: 'advance' }]);
  expect(session.currentStep?.stepId).toBe('salad/chop');
});

test('describeCooking names what a fast cook is waiting for', () => {
  expect(describeCooking(runSession(...FINISH_SALAD), getTime(5)).phase).toMatchObject({
    kind: 'waiting',
    stepTimer: { subject: { en: 'Carrots' } },
    nextStepAt: getTime(12),
  });
});

test('advance makes the follow-up current when the timer has expired', () => {
  const session = runSession(...FINISH_SALAD, [12, { type: 'advance' }]);
  expect(session.currentStep?.stepId).toBe('pasta/drain');
});

test('ending a timer early makes its follow-up current', () => {
  const session = runSession(...FINISH_SALAD, [
    6,
    { type: 'change-timer', stepId: 'pasta/boil', change: 'end' },
  ]);
  expect(session.currentStep?.stepId).toBe('pasta/drain');
});

test('extending an expired timer takes its follow-up back', () => {
  const session = runSession(
    ...FINISH_SALAD,
    [12, { type: 'advance' }],
    [13, { type: 'change-timer', stepId: 'pasta/boil', change: 'extend' }],
  );
  expect(session.currentStep).toBeNull();
});

test('completing a follow-up dismisses the timer that it waited for', () => {
  const session = runSession(
    ...FINISH_SALAD,
    [12, { type: 'advance' }],
    createCompleteAction(13, 'pasta/drain'),
  );
  expect(describeCooking(session, getTime(13)).expiredTimers).toEqual([]);
});

test('pause and resume move every timer by the length of the pause', () => {
  const session = runSession(BOIL, [5, { type: 'pause' }], [25, { type: 'resume' }]);
  expect(session.completedSteps[0]?.timer?.endsAt).toBe(getTime(32));
});

test('reopen-step makes the last step current and discards its timer', () => {
  expect(runSession(BOIL, [3, { type: 'reopen-step' }])).toMatchObject({
    currentStep: { stepId: 'pasta/boil' },
    completedSteps: [],
  });
});

test('a 10-minute timer has 6 minutes left in a session restored from JSON after 4', () => {
  const restoredSession = prepSessionSchema.parse(JSON.parse(JSON.stringify(runSession(BOIL))));
  const { runningTimers } = describeCooking(restoredSession, getTime(6));
  expect(runningTimers.map(({ timer }) => getRemainingMs(timer, getTime(6)))).toEqual([
    6 * MINUTE_MS,
  ]);
});

test('finish labels only the dishes whose steps are all complete', () => {
  const { labels } = runSession(...FINISH_SALAD, [6, { type: 'finish' }]);
  expect(labels.map(({ recipeId }) => recipeId)).toEqual(['salad']);
});

test('finish returns to notStarted when no dish is complete', () => {
  expect(runSession(BOIL, [3, { type: 'finish' }])).toMatchObject({
    state: 'notStarted',
    completedSteps: [],
  });
});

test('finish dates a label by its last step when it is tapped a day later', () => {
  const { labels } = runSession(...FINISH_SALAD, [24 * 60, { type: 'finish' }]);
  expect(labels[0]?.cookedDate).toBe('2026-11-16');
});

test('updatedAt increases when the clock has been set back', () => {
  expect(runSession(createCompleteAction(-60, 'pasta/boil')).updatedAt).toBeGreaterThan(
    runSession().updatedAt,
  );
});

test('supersedesSession prefers a finished session to a later running one', () => {
  const finishedSession = finishTestSession(NEW_SESSION, START_MS);
  const laterSession = runSession(createCompleteAction(600, 'pasta/boil'));
  expect(supersedesSession(laterSession, finishedSession)).toBe(false);
  expect(supersedesSession(finishedSession, laterSession)).toBe(true);
});
