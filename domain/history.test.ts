import { expect, test } from 'vitest';
import { calculateMonthlySavings, listKeptWeeks, type WeekSummary } from './history';
import { addWeeks } from './week';

function createSummary(weekId: string): WeekSummary {
  return { weekId, totalOre: 50_000, baselineOre: 60_000, dinners: [] };
}

test('listKeptWeeks returns the 12 newest archived weeks', () => {
  const summaries = Array.from({ length: 15 }, (_, index) =>
    createSummary(addWeeks('2027-W01', index)),
  );
  const weekIds = listKeptWeeks(summaries, '2027-W15').map(({ weekId }) => weekId);
  expect([weekIds.length, weekIds[0], weekIds.at(-1)]).toEqual([12, '2027-W14', '2027-W03']);
});

test('calculateMonthlySavings assigns a week to the month of its Thursday', () => {
  const summaries = ['2027-W01', '2026-W52', '2026-W53'].map(createSummary);
  expect(calculateMonthlySavings(summaries, '2027-W01')).toEqual([
    { month: '2026-12', savedOre: 20_000, totalOre: 100_000, weekCount: 2 },
    { month: '2027-01', savedOre: 10_000, totalOre: 50_000, weekCount: 1 },
  ]);
});

test('calculateMonthlySavings leaves out a week that has not started', () => {
  expect(calculateMonthlySavings([createSummary('2027-W02')], '2027-W01')).toEqual([]);
});
