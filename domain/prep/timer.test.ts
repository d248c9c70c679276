import { expect, test } from 'vitest';
import { MINUTE_MS } from '../clock';
import {
  extendTimer,
  formatCountdown,
  getRemainingMs,
  pauseTimer,
  resumeTimer,
  startTimer,
} from './timer';

const TIMER = startTimer(10, 0);

test('getRemainingMs returns 6 minutes when 4 of 10 have passed', () => {
  expect(getRemainingMs(TIMER, 4 * MINUTE_MS)).toBe(6 * MINUTE_MS);
});

test('getRemainingMs stays constant while the timer is paused', () => {
  expect(getRemainingMs(pauseTimer(TIMER, 4 * MINUTE_MS), 60 * MINUTE_MS)).toBe(6 * MINUTE_MS);
});

test('resumeTimer moves endsAt by the length of the pause', () => {
  const pausedTimer = pauseTimer(TIMER, 4 * MINUTE_MS);
  expect(resumeTimer(pausedTimer, 9 * MINUTE_MS).endsAt).toBe(15 * MINUTE_MS);
});

test('pauseTimer leaves an expired timer unchanged', () => {
  expect(pauseTimer(TIMER, 11 * MINUTE_MS)).toBe(TIMER);
});

test('extendTimer adds a minute to a running timer', () => {
  expect(extendTimer(TIMER, 4 * MINUTE_MS).endsAt).toBe(11 * MINUTE_MS);
});

test('extendTimer gives a full minute when the timer expired earlier', () => {
  expect(extendTimer(TIMER, 13 * MINUTE_MS).endsAt).toBe(14 * MINUTE_MS);
});

test('extendTimer adds exactly a minute to a timer that is paused past its endsAt', () => {
  const timer = extendTimer(pauseTimer(TIMER, 4 * MINUTE_MS), 30 * MINUTE_MS);
  expect(getRemainingMs(timer, 30 * MINUTE_MS)).toBe(7 * MINUTE_MS);
});

test.each([
  [0, '00:00'],
  [1, '00:01'],
  [250_000, '04:10'],
  [3_900_000, '1:05:00'],
])('formatCountdown formats %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
