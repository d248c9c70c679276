import type { getHistoryEndpoint } from '@sparegryde/domain/api/history';
import { calculateMonthlySavings, listKeptWeeks } from '@sparegryde/domain/history';
import { getCurrentWeekId } from '@sparegryde/domain/week';
import { listWeekSummaries } from '../../models/week-summaries';
import type { Controller } from '../../routes/route';

export const getHistory: Controller<typeof getHistoryEndpoint> = async ({
  services,
  user,
  nowMs,
}) => {
  const summaries = await listWeekSummaries(services.database, user.householdId);
  const currentWeekId = getCurrentWeekId(nowMs);
  return {
    months: calculateMonthlySavings(summaries, currentWeekId),
    weeks: listKeptWeeks(summaries, currentWeekId),
  };
};
