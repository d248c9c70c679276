import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { savePrepSessionEndpoint } from '@sparegryde/domain/api/prep';
import { findSessionError } from '@sparegryde/domain/prep/session-validation';
import { supersedesSession } from '@sparegryde/domain/prep/session';
import type { PrepSession } from '@sparegryde/domain/schemas/prep-session';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import union from 'lodash/union.js';
import type { Database, Transaction } from '../../models/collection';
import { getCookedRecipeIds, setCookedRecipeIds } from '../../models/cooked-marks';
import { findPlan } from '../../models/plans';
import { findPrepSession, setPrepSession } from '../../models/prep-sessions';
import { recordActiveWeek } from '../../models/streaks';
import type { UserContext } from '../../request-context';

/** The week may be over, since a session that was finished offline can sync late. */
async function getOwnPlan(
  { services, user }: UserContext,
  session: PrepSession,
): Promise<WeekPlan> {
  const { userId, householdId, weekId, weekPlanId } = session;
  if (userId !== user.id || householdId !== user.householdId) {
    throw new ApiError(
      'owner-required',
      `session is not the caller's (userId=${userId}, householdId=${householdId})`,
    );
  }
  const plan = await findPlan(services.database, { userId: householdId, weekId, scope: 'full' });
  if (plan?.id !== weekPlanId) {
    throw new ApiError('not-found', `weekId=${weekId} has no plan with weekPlanId=${weekPlanId}`);
  }
  return plan;
}

/** Marks the labelled dishes. One that was swapped out during the evening gets no mark. */
async function markDishesCooked(
  database: Database,
  session: PrepSession,
  plan: WeekPlan,
  transaction: Transaction,
): Promise<void> {
  const recipeIds = plan.dishes
    .map(({ recipeId }) => recipeId)
    .filter((recipeId) => session.labels.some((label) => label.recipeId === recipeId));
  const storedIds = await getCookedRecipeIds(database, session, transaction);
  setCookedRecipeIds(database, session, union(storedIds, recipeIds), transaction);
  recordActiveWeek(database, session.userId, session.weekId, transaction);
}

export async function savePrepSession(
  context: UserContext,
  { session }: EndpointRequest<typeof savePrepSessionEndpoint>,
): Promise<EndpointResponse<typeof savePrepSessionEndpoint>> {
  const { database } = context.services;
  const plan = await getOwnPlan(context, session);
  const sessionError = findSessionError(session);
  if (sessionError !== null) throw new ApiError('invalid-request', sessionError);

  return database.runTransaction(async (transaction) => {
    const storedSession = await findPrepSession(database, session, transaction);
    if (storedSession && !supersedesSession(session, storedSession)) {
      return { session: storedSession };
    }
    if (session.state === 'done') await markDishesCooked(database, session, plan, transaction);
    setPrepSession(database, session, context.nowMs, transaction);
    return { session };
  });
}
