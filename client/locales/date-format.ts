import type { Language } from '@sparegryde/domain/schemas/common';
import { getDateInWeek, getLocalTime, SUNDAY_INDEX } from '@sparegryde/domain/week';
import dayjs from 'dayjs';
import 'dayjs/locale/da';

/** `date` is `YYYY-MM-DD`. Danish weekdays and months are in lower case, as within a sentence. */
export interface DateFormat {
  /** `11 January`, `11. januar` */
  formatDate(date: string): string;
  /** `11 Jan`, `11. jan.` */
  formatShortDate(date: string): string;
  /** `11 January 2027`, `11. januar 2027` */
  formatDateWithYear(date: string): string;
  /** `Monday 11 January`, `mandag 11. januar` */
  formatDateWithWeekday(date: string): string;
  /** `Monday`, `mandag` */
  formatWeekday(date: string): string;
  /** `Mon`, `man.` */
  formatShortWeekday(date: string): string;
  /** `January`, `januar`. Also takes `YYYY-MM`. */
  formatMonth(date: string): string;
  /** `Jan`, `jan.`. Also takes `YYYY-MM`. */
  formatShortMonth(date: string): string;
  /** `11–17 January`, `28 Dec – 3 Jan` */
  formatWeekRange(weekId: string): string;
  /** `18.21`, the time in Copenhagen. */
  formatTime(timestampMs: number): string;
}

export function createDateFormat(language: Language): DateFormat {
  const day = language === 'da' ? 'D.' : 'D';
  const createFormatter = (template: string) => (date: string) =>
    dayjs(date).locale(language).format(template);
  const formatDate = createFormatter(`${day} MMMM`);
  const formatShortDate = createFormatter(`${day} MMM`);

  return {
    formatDate,
    formatShortDate,
    formatDateWithYear: createFormatter(`${day} MMMM YYYY`),
    formatDateWithWeekday: createFormatter(`dddd ${day} MMMM`),
    formatWeekday: createFormatter('dddd'),
    formatShortWeekday: createFormatter('ddd'),
    formatMonth: createFormatter('MMMM'),
    formatShortMonth: createFormatter('MMM'),
    formatWeekRange(weekId) {
      const monday = getDateInWeek(weekId, 0);
      const sunday = getDateInWeek(weekId, SUNDAY_INDEX);
      return dayjs(monday).isSame(sunday, 'month')
        ? `${createFormatter(day)(monday)}–${formatDate(sunday)}`
        : `${formatShortDate(monday)} – ${formatShortDate(sunday)}`;
    },
    formatTime: (timestampMs) => getLocalTime(timestampMs).format('HH.mm'),
  };
}
