import { DAY_INDEXES, getDateInWeek } from '@sparegryde/domain/week';
import upperFirst from 'lodash/upperFirst';
import { useMemo } from 'react';
import { useDateFormat } from './use-date-format';

/** Any week gives the same names. */
const DATES = DAY_INDEXES.map((dayIndex) => getDateInWeek('2024-W01', dayIndex));

interface DayNames {
  /** `Monday`, `mandag`: for use within a sentence. */
  getDayName(dayIndex: number): string;
  /** `Monday`, `Mandag` */
  getDayLabel(dayIndex: number): string;
  /** `Mon`, `Man` */
  getShortDayLabel(dayIndex: number): string;
}

export function useDayNames(): DayNames {
  const { formatWeekday } = useDateFormat();
  return useMemo(() => {
    const names = DATES.map(formatWeekday);
    const getDayName = (dayIndex: number): string => names.at(dayIndex) ?? '';
    return {
      getDayName,
      getDayLabel: (dayIndex) => upperFirst(getDayName(dayIndex)),
      getShortDayLabel: (dayIndex) => upperFirst(getDayName(dayIndex).slice(0, 3)),
    };
  }, [formatWeekday]);
}
