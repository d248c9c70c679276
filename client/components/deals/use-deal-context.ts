import { createIsDealPlanned, type IsDealPlanned } from '@sparegryde/domain/deals/planned-deals';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { getLocalDate } from '@sparegryde/domain/week';
import { useMemo } from 'react';
import { useServices } from '../../services/services';
import { usePlanWeek } from '../../stores/plan-store';

export interface DealContext {
  today: string;
  plan: WeekPlan | null;
  isPlanned: IsDealPlanned;
}

/** Returns what a deal of `weekId` is shown against: today's date and that week's cached plan. */
export function useDealContext(weekId: string): DealContext {
  const { clock } = useServices();
  const plan = usePlanWeek(weekId)?.plan ?? null;
  const today = getLocalDate(clock.now());
  return useMemo(() => ({ today, plan, isPlanned: createIsDealPlanned(plan) }), [today, plan]);
}
