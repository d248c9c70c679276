import uniq from 'lodash/uniq.js';

export function findDuplicates(values: readonly string[]): string[] {
  return uniq(values.filter((value, index) => values.indexOf(value) !== index));
}
