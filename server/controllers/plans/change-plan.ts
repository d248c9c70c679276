import {
  cookUnderstockedDishes,
  getFreezerStock,
  recordFreezerEntries,
} from '@sparegryde/domain/planner/freezer-stock';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import isEqual from 'lodash/isEqual.js';
import type { Transaction } from '../../models/collection';
import { setFreezerEntries } from '../../models/freezer-stock';
import { setPlan, type PlanKey } from '../../models/plans';
import { prepareShoppingListUpdate } from '../../models/shopping-lists';
import { saveWeekSummary } from '../../models/week-summaries';
import type { UserContext } from '../../request-context';
import { getProgress } from './current-plan';
import { createContext, loadPlanInputs, type PlanInputs } from './plan-inputs';

export interface PlanChange {
  inputs: PlanInputs;
  /** The plan as it is stored after the change; null when `decidePlan` returned null. */
  plan: WeekPlan | null;
  isChanged: boolean;
}

/** Writes the plan together with every document that is derived from it. */
async function savePlan(
  { services: { database } }: UserContext,
  inputs: PlanInputs,
  plan: WeekPlan,
  transaction: Transaction,
): Promise<void> {
  if (plan.scope === 'full') {
    // The list update reads, and a transaction must read before it writes.
    const writeShoppingList = await prepareShoppingListUpdate(database, plan, transaction);
    writeShoppingList();
    const freezerEntries = recordFreezerEntries(inputs.freezerEntries, plan);
    setFreezerEntries(database, plan.userId, freezerEntries, transaction);
    saveWeekSummary(database, plan, transaction);
  }
  setPlan(database, plan, transaction);
}

/**
 * The only path that writes a plan. `decidePlan` runs inside the transaction, so two requests at
 * once take effect one after the other. Nothing is written when it returns null or the stored plan.
 */
export function changePlan(
  context: UserContext,
  key: PlanKey,
  decidePlan: (inputs: PlanInputs) => WeekPlan | null,
): Promise<PlanChange> {
  return context.services.database.runTransaction(async (transaction) => {
    const inputs = await loadPlanInputs(context, key, transaction);
    const decidedPlan = decidePlan(inputs);
    if (!decidedPlan) return { inputs, plan: null, isChanged: false };

    const stockedPlan = cookUnderstockedDishes(
      createContext(inputs, decidedPlan),
      getProgress(inputs, decidedPlan),
      getFreezerStock(inputs.freezerEntries, key.weekId),
    );
    const { storedPlan } = inputs;
    if (storedPlan && isEqual({ ...stockedPlan, revision: storedPlan.revision }, storedPlan)) {
      return { inputs, plan: storedPlan, isChanged: false };
    }
    const plan = { ...stockedPlan, revision: (storedPlan?.revision ?? 0) + 1 };
    await savePlan(context, inputs, plan, transaction);
    return { inputs, plan, isChanged: true };
  });
}
