import dayjs from 'dayjs';
import clamp from 'lodash/clamp.js';
import max from 'lodash/max.js';
import rangeRight from 'lodash/rangeRight.js';
import type { MonthlySavings } from './history';

export const MIN_CHART_MONTH_COUNT = 6;
const MAX_CHART_MONTH_COUNT = 12;

export type ChartMonth = Pick<MonthlySavings, 'month' | 'savedOre'>;

/** Returns consecutive months up to `today`, oldest first. A month without a plan saved nothing. */
export function listChartMonths(months: readonly ChartMonth[], today: string): ChartMonth[] {
  // The current week can belong to the next month.
  const lastMonth = dayjs(max([today, months.at(-1)?.month])).startOf('month');
  const spanMonthCount = lastMonth.diff(months[0]?.month ?? lastMonth, 'month') + 1;
  const monthCount = clamp(spanMonthCount, MIN_CHART_MONTH_COUNT, MAX_CHART_MONTH_COUNT);

  return rangeRight(monthCount).map((monthOffset) => {
    const month = lastMonth.subtract(monthOffset, 'month').format('YYYY-MM');
    return { month, savedOre: months.find((entry) => entry.month === month)?.savedOre ?? 0 };
  });
}
