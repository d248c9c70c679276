import { summarizePlan, weekSummarySchema, type WeekSummary } from '@sparegryde/domain/history';
import { entityIdSchema, weekIdSchema } from '@sparegryde/domain/schemas/common';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { z } from 'zod';
import { defineCollection, type Database, type Transaction } from './collection';

/** One document per household owner, so that savings and history cost one read. */
const weekSummaryCollection = defineCollection(
  'weekSummaries',
  z.object({
    schemaVersion: z.literal(1),
    userId: entityIdSchema,
    weeks: z.record(weekIdSchema, weekSummarySchema),
  }),
);

/** Replaces the summary of the plan's week. It only writes. */
export function saveWeekSummary(
  database: Database,
  plan: WeekPlan,
  transaction: Transaction,
): void {
  transaction.set(
    weekSummaryCollection.getDocumentReference(database, plan.userId),
    { schemaVersion: 1, userId: plan.userId, weeks: { [plan.weekId]: summarizePlan(plan) } },
    { merge: true },
  );
}

export async function listWeekSummaries(
  database: Database,
  ownerUserId: string,
): Promise<WeekSummary[]> {
  return Object.values((await weekSummaryCollection.find(database, ownerUserId))?.weeks ?? {});
}
