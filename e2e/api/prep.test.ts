import { getStreakEndpoint } from '@sparegryde/domain/api/history';
import { setCookedEndpoint } from '@sparegryde/domain/api/plan';
import { getPrepSessionsEndpoint, savePrepSessionEndpoint } from '@sparegryde/domain/api/prep';
import { DAY_MS } from '@sparegryde/domain/clock';
import { reduceSession } from '@sparegryde/domain/prep/session';
import type { PrepSession } from '@sparegryde/domain/schemas/prep-session';
import { createPlanSession, finishTestSession } from '@sparegryde/domain/testing/prep-builders';
import { updateHousehold } from '@sparegryde/server/models/households';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { loadWeek } from '../support/plans';
import {
  startTestBackend,
  TEST_START_MS,
  TEST_WEEK_ID,
  type TestBackend,
  type TestUser,
} from '../support/test-backend';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
  await backend.importFlyers();
});
beforeEach(() => backend.setTime(TEST_START_MS));
afterAll(() => backend.stop());

/** Returns the user's running night 1, which has not been saved. */
async function startSession(user: TestUser): Promise<PrepSession> {
  const plan = (await loadWeek(user)).plan;
  if (!plan) throw new Error(`userId=${user.userId} has no plan`);
  return reduceSession(createPlanSession(plan, 1, user.userId), { type: 'start' }, TEST_START_MS);
}

async function createCook(): Promise<{ user: TestUser; session: PrepSession }> {
  const user = await backend.createUser({ tier: 'family' });
  return { user, session: await startSession(user) };
}

async function listSessions(user: TestUser): Promise<PrepSession[]> {
  return (await user.call(getPrepSessionsEndpoint, { weekId: TEST_WEEK_ID })).sessions;
}

function saveSession(user: TestUser, session: PrepSession): Promise<{ session: PrepSession }> {
  return user.call(savePrepSessionEndpoint, { session });
}

function listRecipeIds({ dishes }: PrepSession): string[] {
  return dishes.map(({ recipe }) => recipe.id).toSorted();
}

test('getPrepSessions returns the session that the user saved', async () => {
  const { user, session } = await createCook();
  await saveSession(user, session);
  expect(await listSessions(user)).toEqual([session]);
});

test('getPrepSessions refuses a free user', async () => {
  await expect(listSessions(await backend.createUser())).rejects.toMatchObject({
    code: 'paid-tier-required',
  });
});

test('savePrepSession refuses a user whose subscription has lapsed', async () => {
  const user = await backend.createUser({ tier: 'pro', tierExpiresAt: TEST_START_MS + DAY_MS });
  const session = await startSession(user);
  backend.setTime(TEST_START_MS + 2 * DAY_MS);
  await expect(saveSession(user, session)).rejects.toMatchObject({ code: 'paid-tier-required' });
});

test("savePrepSession refuses a family member who sends the owner's session", async () => {
  const { user: owner, session } = await createCook();
  const member = await backend.createUser({ ownerUserId: owner.userId });
  await expect(saveSession(member, session)).rejects.toMatchObject({ code: 'owner-required' });
  expect(await listSessions(owner)).toEqual([]);
});

test("savePrepSession refuses a session on another household's plan", async () => {
  const { session } = await createCook();
  const otherUser = await backend.createUser({ tier: 'pro' });
  await expect(
    saveSession(otherUser, { ...session, userId: otherUser.userId }),
  ).rejects.toMatchObject({ code: 'owner-required' });
});

test("a family member's night on the owner's plan marks dishes for the member only", async () => {
  const { user: owner } = await createCook();
  const member = await backend.createUser({ ownerUserId: owner.userId });
  const session = finishTestSession(await startSession(member), TEST_START_MS);
  await saveSession(member, session);
  expect((await loadWeek(member)).cookedRecipeIds.toSorted()).toEqual(listRecipeIds(session));
  expect((await loadWeek(owner)).cookedRecipeIds).toEqual([]);
});

test('savePrepSession marks no dish cooked while the session is running', async () => {
  const { user, session } = await createCook();
  await saveSession(user, session);
  expect((await loadWeek(user)).cookedRecipeIds).toEqual([]);
});

test('savePrepSession keeps the later session when an earlier one arrives after it', async () => {
  const { user, session } = await createCook();
  const pausedSession = reduceSession(session, { type: 'pause' }, TEST_START_MS);
  await saveSession(user, pausedSession);
  expect(await saveSession(user, session)).toEqual({ session: pausedSession });
});

test('a repeated finish does not restore marks that the user has removed', async () => {
  const { user, session } = await createCook();
  const finishedSession = finishTestSession(session, TEST_START_MS);
  await saveSession(user, finishedSession);
  await user.call(setCookedEndpoint, {
    weekId: TEST_WEEK_ID,
    recipeIds: listRecipeIds(session),
    isCooked: false,
  });
  await saveSession(user, finishedSession);
  expect((await loadWeek(user)).cookedRecipeIds).toEqual([]);
});

test('a night that syncs in the following week counts toward the streak', async () => {
  const { user, session } = await createCook();
  backend.setTime(TEST_START_MS + 7 * DAY_MS);
  await saveSession(user, finishTestSession(session, TEST_START_MS));
  expect(await user.call(getStreakEndpoint, {})).toMatchObject({ current: 1 });
});

test('savePrepSession refuses a week that has no plan', async () => {
  const { user, session } = await createCook();
  await expect(saveSession(user, { ...session, weekId: '2027-W09' })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('savePrepSession names a step that belongs to none of the dishes', async () => {
  const { user, session } = await createCook();
  const currentStep = { stepId: 'soup/stir', startedAt: TEST_START_MS };
  await expect(saveSession(user, { ...session, currentStep })).rejects.toMatchObject({
    code: 'invalid-request',
    message: expect.stringContaining('stepId=soup/stir'),
  });
});

test('savePrepSession refuses a finished session without labels', async () => {
  const { user, session } = await createCook();
  await expect(saveSession(user, { ...session, state: 'done' })).rejects.toMatchObject({
    code: 'invalid-request',
  });
});

test("getPrepSessions returns the labels of another member's finished night", async () => {
  const { user: owner, session } = await createCook();
  const member = await backend.createUser({ ownerUserId: owner.userId });
  const finishedSession = finishTestSession(session, TEST_START_MS);
  await saveSession(owner, finishedSession);
  expect(await member.call(getPrepSessionsEndpoint, { weekId: TEST_WEEK_ID })).toEqual({
    sessions: [],
    memberLabels: finishedSession.labels,
  });
});

test('getPrepSessions omits the labels that a member cooked for an earlier household', async () => {
  const { user: member, session } = await createCook();
  await saveSession(member, finishTestSession(session, TEST_START_MS));
  const owner = await backend.createUser({ tier: 'family' });
  const { database } = backend.services;
  await database.runTransaction(async (transaction) => {
    const memberUserIds = [owner.userId, member.userId];
    updateHousehold(database, owner.userId, { memberUserIds }, transaction);
  });
  const { memberLabels } = await owner.call(getPrepSessionsEndpoint, { weekId: TEST_WEEK_ID });
  expect(memberLabels).toEqual([]);
});
