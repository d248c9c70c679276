import { Argument, Command } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  CommandError,
  configureProgram,
  consoleOutput,
  EXIT_CODES,
  runProgram,
} from './command-line';
import { setOperatorRole } from './operator-role';

const program = configureProgram(new Command('npm run operator:role --'), consoleOutput)
  .description(
    'Grants or revokes the operator role. GOOGLE_APPLICATION_CREDENTIALS must name a credentials ' +
      'file with the Firebase Authentication Admin role, unless FIREBASE_AUTH_EMULATOR_HOST is set.',
  )
  .addArgument(new Argument('<action>').choices(['grant', 'revoke']))
  .argument('<email>', 'an existing account')
  .requiredOption('-p, --project <id>', 'the Firebase project id')
  .action(async (action: string, email: string, { project }: { project: string }) => {
    if (!process.env.GOOGLE_APPLICATION_CREDENTIALS && !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
      throw new CommandError(
        'GOOGLE_APPLICATION_CREDENTIALS or FIREBASE_AUTH_EMULATOR_HOST must be set',
        EXIT_CODES.usage,
      );
    }
    const isOperator = action === 'grant';
    await setOperatorRole(getAuth(initializeApp({ projectId: project })), email, isOperator);
    console.log(`${email} ${isOperator ? 'now has' : 'no longer has'} the operator role.`);
  });

process.exitCode = await runProgram(program, process.argv.slice(2), consoleOutput);
