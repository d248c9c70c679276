import type { ImportAttempt } from '@sparegryde/domain/api/operator';
import { removeControlCharacters } from './command-line';

type RowErrors = ImportAttempt['rowErrors'];

/** `totalCount` exceeds the list's length when the server has left errors out. */
export function formatRowErrors(rowErrors: RowErrors, totalCount = rowErrors.length): string[] {
  const lines = rowErrors.map(({ location, message }) =>
    removeControlCharacters(`${location}: ${message}`),
  );
  const omittedCount = totalCount - rowErrors.length;
  return omittedCount > 0 ? [...lines, `and ${omittedCount} more rejected rows`] : lines;
}

export function formatAttemptProblems(attempt: ImportAttempt): string[] {
  const { storeId, failureMessage, rowErrors, rejectedRowCount } = attempt;
  const failureLines = failureMessage ? [removeControlCharacters(failureMessage)] : [];
  return [...failureLines, ...formatRowErrors(rowErrors, rejectedRowCount)].map(
    (line) => `${storeId}: ${line}`,
  );
}
