import { MINUTE_MS, SECOND_MS } from '../clock';
import type { Timer } from '../schemas/prep-timer';

export function startTimer(durationMin: number, nowMs: number): Timer {
  const durationMs = durationMin * MINUTE_MS;
  return { durationMs, endsAt: nowMs + durationMs, pausedAt: null };
}

export function getRemainingMs({ endsAt, pausedAt }: Timer, nowMs: number): number {
  return Math.max(0, endsAt - (pausedAt ?? nowMs));
}

export function isTimerExpired(timer: Timer, nowMs: number): boolean {
  return getRemainingMs(timer, nowMs) === 0;
}

export function pauseTimer(timer: Timer, nowMs: number): Timer {
  if (timer.pausedAt !== null || isTimerExpired(timer, nowMs)) return timer;
  return { ...timer, pausedAt: nowMs };
}

export function resumeTimer(timer: Timer, nowMs: number): Timer {
  if (timer.pausedAt === null) return timer;
  return { ...timer, endsAt: nowMs + getRemainingMs(timer, nowMs), pausedAt: null };
}

/** Adds a minute. An expired timer gets a full minute from `nowMs`. */
export function extendTimer(timer: Timer, nowMs: number): Timer {
  return {
    ...timer,
    durationMs: timer.durationMs + MINUTE_MS,
    endsAt: Math.max(timer.endsAt, timer.pausedAt ?? nowMs) + MINUTE_MS,
  };
}

export type TimerChange = 'extend' | 'pause' | 'resume' | 'end';

/** Returns null for an ended timer. */
export function changeTimer(timer: Timer, change: TimerChange, nowMs: number): Timer | null {
  switch (change) {
    case 'extend':
      return extendTimer(timer, nowMs);
    case 'pause':
      return pauseTimer(timer, nowMs);
    case 'resume':
      return resumeTimer(timer, nowMs);
    case 'end':
      return null;
  }
}

/** Formats as `04:10`, or `1:05:00` from one hour. Rounds up, so `00:00` means expired. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
