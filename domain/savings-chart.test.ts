import { expect, test } from 'vitest';
import { listChartMonths } from './savings-chart';

test('listChartMonths fills six months with zero around the months that have savings', () => {
  const months = [
    { month: '2026-10', savedOre: 100 },
    { month: '2026-12', savedOre: 300 },
  ];

  expect(listChartMonths(months, '2027-01-31')).toEqual([
    { month: '2026-08', savedOre: 0 },
    { month: '2026-09', savedOre: 0 },
    { month: '2026-10', savedOre: 100 },
    { month: '2026-11', savedOre: 0 },
    { month: '2026-12', savedOre: 300 },
    { month: '2027-01', savedOre: 0 },
  ]);
});

test('listChartMonths starts at the first month with savings when it is eight months old', () => {
  const months = listChartMonths([{ month: '2026-05', savedOre: 100 }], '2027-01-11');

  expect(months[0]).toEqual({ month: '2026-05', savedOre: 100 });
});

test('listChartMonths returns 12 months when the savings go further back', () => {
  expect(listChartMonths([{ month: '2025-03', savedOre: 100 }], '2027-01-11')).toHaveLength(12);
});

test('listChartMonths ends with the next month when the current week belongs to it', () => {
  const months = listChartMonths([{ month: '2027-04', savedOre: 100 }], '2027-03-29');

  expect(months.at(-1)).toEqual({ month: '2027-04', savedOre: 100 });
});
