import { createDateFormat } from './date-format';
import { i18n } from './i18n';

/** Returns `path: placeholders` for every text under `node`. */
function listPlaceholders(node: unknown, path = ''): string[] {
  if (typeof node === 'string') {
    return [`${path}: ${[...new Set(node.match(/{{(?!count}})\w+/g))].sort()}`];
  }
  return Object.entries(Object(node)).flatMap(([key, child]) =>
    listPlaceholders(child, `${path}/${key}`),
  );
}

test('every Danish text has the placeholders of its English text', () => {
  const danish = listPlaceholders(i18n.getDataByLanguage('da')).sort();

  expect(danish).toEqual(listPlaceholders(i18n.getDataByLanguage('en')).sort());
});

test.each([
  ['en', '2027-W02', '11–17 January'],
  ['da', '2027-W02', '11.–17. januar'],
  ['en', '2026-W53', '28 Dec – 3 Jan'],
] as const)('formatWeekRange in %s formats %s as %s', (language, weekId, expected) => {
  expect(createDateFormat(language).formatWeekRange(weekId)).toBe(expected);
});

test('formatTime returns the time in Copenhagen', () => {
  expect(createDateFormat('da').formatTime(Date.parse('2027-07-01T22:30:00Z'))).toBe('00.30');
});
