import { Command } from 'commander';
import type { CommandContext } from './command-context';
import { configureProgram, runProgram, type Output } from './command-line';
import { addApplyCommand } from './commands/apply';
import { addDecisionCommands } from './commands/decide';
import { addTierCommands } from './commands/grant-tier';
import { addImportCommands } from './commands/import';
import { addIngredientsCommand } from './commands/ingredients';
import { addReviewCommands } from './commands/review';
import { addStatusCommand } from './commands/status';
import { signIn } from './operator-api';
import { loadSettings, type Environment } from './settings';

const COMMAND_REGISTRARS = [
  addStatusCommand,
  addImportCommands,
  addReviewCommands,
  addApplyCommand,
  addDecisionCommands,
  addIngredientsCommand,
  addTierCommands,
];

const HELP_FOOTER = `
Settings, from the environment or the --settings file:
  FUNCTIONS_BASE_URL  the base URL of the Cloud Functions
  FIREBASE_API_KEY    the project's web API key
  OPERATOR_EMAIL      an account that has the operator role
  OPERATOR_PASSWORD   optional; asked for when it is not set
  AUTH_BASE_URL       optional; the address of an Auth emulator

Exit codes:
  0 done, 1 failed, 2 wrong usage or settings, 3 done in part, 4 access denied

The manual is docs/operating-flyers.md.`;

/** Runs one back-office command, and returns its exit code. */
export function runOperator(
  commandArguments: readonly string[],
  environment: Environment,
  output: Output,
): Promise<number> {
  const program = configureProgram(new Command('npm run operator --'), output)
    .description("Sparegryde's back office.")
    .option('-s, --settings <file>', 'read the settings from a file of NAME=value lines')
    .addHelpText('after', HELP_FOOTER);

  const context: CommandContext = {
    ...output,
    async connect() {
      const settings = await loadSettings(
        environment,
        program.opts<{ settings?: string }>().settings,
      );
      output.printMessage(`Signing in as ${settings.OPERATOR_EMAIL}…`);
      return signIn(settings);
    },
  };
  COMMAND_REGISTRARS.forEach((addCommands) => addCommands(program, context));
  return runProgram(program, commandArguments, output);
}
