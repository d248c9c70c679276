import { getPlanId, type WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { addWeeks } from '@sparegryde/domain/week';
import { setPlan } from '@sparegryde/server/models/plans';
import { saveWeekSummary } from '@sparegryde/server/models/week-summaries';
import { loadNewestPlan } from '../support/plans';
import type { TestBackend, TestUser } from '../support/test-backend';

/** A family of two accounts with this week's plan and one archived plan. */
export interface HouseholdFixture {
  backend: TestBackend;
  owner: TestUser;
  member: TestUser;
  plan: WeekPlan;
  archivedWeekId: string;
}

export async function createHouseholdFixture(backend: TestBackend): Promise<HouseholdFixture> {
  const owner = await backend.createUser({ tier: 'family' });
  const member = await backend.createUser({ ownerUserId: owner.userId });
  const plan = await loadNewestPlan(owner);

  const archivedWeekId = addWeeks(plan.weekId, -2);
  const archivedPlan = {
    ...plan,
    id: getPlanId(owner.userId, archivedWeekId),
    weekId: archivedWeekId,
  };
  const { database } = backend.services;
  await database.runTransaction(async (transaction) => {
    setPlan(database, archivedPlan, transaction);
    saveWeekSummary(database, archivedPlan, transaction);
  });
  return { backend, owner, member, plan, archivedWeekId };
}
