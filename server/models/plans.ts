import { entityIdSchema, weekIdSchema } from '@sparegryde/domain/schemas/common';
import { getPlanId, weekPlanSchema } from '@sparegryde/domain/schemas/week-plan';
import type { PlanScope, WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { addWeeks, getDateInWeek } from '@sparegryde/domain/week';
import { z } from 'zod';
import { defineCollection, deleteAtSchema, type Database, type Transaction } from './collection';

/** A free plan is still read in the following week, so that its dinners are not repeated. */
const RETENTION_WEEKS = 4;

/** A plan has thousands of values that no query uses, so it is stored as one unindexed string. */
const planDocumentSchema = z.object({
  schemaVersion: z.literal(1),
  userId: entityIdSchema,
  weekId: weekIdSchema,
  planJson: z.string(),
  deleteAt: deleteAtSchema.optional(),
});
type PlanDocument = z.infer<typeof planDocumentSchema>;

/** Full plans. They are kept apart from free plans, so that a lapse never overwrites one. */
export const planCollection = defineCollection('plans', planDocumentSchema);
const freePlanCollection = defineCollection('freePlans', planDocumentSchema);

const COLLECTION_BY_SCOPE = { full: planCollection, free: freePlanCollection };

export interface PlanKey {
  /** The household's owner. */
  userId: string;
  weekId: string;
  scope: PlanScope;
}

/** Returns the `deleteAt` of a week's document that is not part of the plan history. */
export function getWeekExpiryDate(weekId: string): Date {
  return new Date(getDateInWeek(addWeeks(weekId, RETENTION_WEEKS), 0));
}

function parsePlanDocument({ planJson }: PlanDocument): WeekPlan {
  return weekPlanSchema.parse(JSON.parse(planJson));
}

export async function findPlan(
  database: Database,
  { userId, weekId, scope }: PlanKey,
  transaction?: Transaction,
): Promise<WeekPlan | undefined> {
  const document = await COLLECTION_BY_SCOPE[scope].find(
    database,
    getPlanId(userId, weekId),
    transaction,
  );
  return document && parsePlanDocument(document);
}

/** Only `changePlan` writes a plan, so that the documents derived from a plan change with it. */
export function setPlan(database: Database, plan: WeekPlan, transaction: Transaction): void {
  const { id, userId, weekId, scope } = plan;
  transaction.set(COLLECTION_BY_SCOPE[scope].getDocumentReference(database, id), {
    schemaVersion: 1,
    userId,
    weekId,
    planJson: JSON.stringify(plan),
    deleteAt: scope === 'free' ? getWeekExpiryDate(weekId) : undefined,
  });
}
