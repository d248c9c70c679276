import { expect, test } from 'vitest';
import { runOperator } from './run-operator';
import { captureCommand, type CommandResult } from './testing/run-command';

function runWithoutSettings(...commandArguments: string[]): Promise<CommandResult> {
  return captureCommand((output) => runOperator(commandArguments, {}, output));
}

test('runOperator prints the commands and exit codes for --help', async () => {
  const { exitCode, stdout } = await runWithoutSettings('--help');
  expect(exitCode).toBe(0);
  expect(stdout).toMatch(/status[\s\S]*Exit codes/);
});

test('runOperator names the missing settings and exits with 2', async () => {
  const { exitCode, stderr } = await runWithoutSettings('status');
  expect(exitCode).toBe(2);
  expect(stderr).toContain('FUNCTIONS_BASE_URL, FIREBASE_API_KEY, OPERATOR_EMAIL');
});

test.each([
  [['status', '--week', '47'], 'Expected an ISO week'],
  [['status', '--week', '2027-W53'], 'Expected an ISO week'],
  [['fetch', '--chain', 'irma'], 'Allowed choices'],
  [['correct', 'x1', '--price', 'ti'], 'must be a number above 0'],
  [['correct', 'x1', '--size', '400'], 'must be given together'],
  [['export', 'queue.pdf'], 'must end in .xlsx or .csv'],
])(
  'runOperator exits with 2 before signing in for %j',
  async (commandArguments, expectedMessage) => {
    const { exitCode, stderr } = await runWithoutSettings(...commandArguments);
    expect(exitCode).toBe(2);
    expect(stderr).toContain(expectedMessage);
  },
);

test('runOperator finds an ingredient by its Danish name without signing in', async () => {
  const { stdout } = await runWithoutSettings('ingredients', 'Oksekød');
  expect(stdout).toContain('minced-beef');
});
