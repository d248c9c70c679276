import type { WeekAdjustments } from './schemas/week-plan';

/** The part of a week's adjustments that concerns one day. */
export interface DayOptions {
  isAway: boolean;
  guestCount: number;
  isStartDay: boolean;
}

export function getDayOptions(adjustments: WeekAdjustments, day: number): DayOptions {
  return {
    isAway: adjustments.awayDays.includes(day),
    guestCount: adjustments.guests.find((entry) => entry.day === day)?.count ?? 0,
    isStartDay: (adjustments.startDay ?? 0) === day,
  };
}

/** Returns `adjustments` with `options` for `day`. Clearing the start day moves it to Monday. */
export function applyDayOptions(
  adjustments: WeekAdjustments,
  day: number,
  { isAway, guestCount, isStartDay }: DayOptions,
): WeekAdjustments {
  const otherAwayDays = adjustments.awayDays.filter((awayDay) => awayDay !== day);
  const otherGuests = adjustments.guests.filter((entry) => entry.day !== day);
  const isStartDayChanged = isStartDay !== getDayOptions(adjustments, day).isStartDay;
  const newStartDay = isStartDay ? day : 0;
  return {
    startDay: isStartDayChanged ? newStartDay : adjustments.startDay,
    awayDays: isAway ? [...otherAwayDays, day] : otherAwayDays,
    guests: guestCount > 0 && !isAway ? [...otherGuests, { day, count: guestCount }] : otherGuests,
  };
}
