import { resolve } from 'node:path';
import { ApiError } from '@sparegryde/domain/api/errors';
import { FlyerSourceError } from '@sparegryde/server/flyers/flyer-row';
import { CommanderError, type Command } from 'commander';

export const EXIT_CODES = {
  success: 0,
  failure: 1,
  usage: 2,
  /** Some rows or chains failed, and the others were saved. */
  partialFailure: 3,
  accessDenied: 4,
} as const;

export interface Output {
  printResult(text: string): void;
  /** For progress and problems, which stay out of piped results. */
  printMessage(text: string): void;
}

export const consoleOutput: Output = { printResult: console.log, printMessage: console.error };

/** An expected failure: its message is printed without a stack trace. */
export class CommandError extends Error {
  readonly exitCode: number;

  constructor(message: string, exitCode: number = EXIT_CODES.failure) {
    super(message);
    this.exitCode = exitCode;
  }
}

/** npm runs scripts in the repository root, and passes the caller's directory in `INIT_CWD`. */
export function resolveUserPath(filePath: string): string {
  return resolve(process.env.INIT_CWD ?? '.', filePath);
}

/** Flyer text comes from outside, so its control characters must not reach the terminal. */
export function removeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function getExitCode(error: unknown): number | undefined {
  if (error instanceof CommandError) {
    return error.exitCode;
  }
  if (error instanceof ApiError) {
    const isDenied = error.code === 'operator-required' || error.code === 'unauthenticated';
    return isDenied ? EXIT_CODES.accessDenied : EXIT_CODES.failure;
  }
  return error instanceof FlyerSourceError ? EXIT_CODES.failure : undefined;
}

/** Call this before adding subcommands, which inherit these settings. */
export function configureProgram(program: Command, output: Output): Command {
  return program
    .exitOverride()
    .showHelpAfterError('Add --help for the usage.')
    .configureOutput({
      writeOut: (text) => output.printResult(text.trimEnd()),
      writeErr: (text) => output.printMessage(text.trimEnd()),
    });
}

/** Runs `program` with the arguments after the script name, and returns the exit code. */
export async function runProgram(
  program: Command,
  commandArguments: readonly string[],
  output: Output,
): Promise<number> {
  try {
    await program.parseAsync(commandArguments, { from: 'user' });
    return EXIT_CODES.success;
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode === 0 ? EXIT_CODES.success : EXIT_CODES.usage;
    }
    const exitCode = getExitCode(error);
    if (exitCode === undefined) {
      throw error;
    }
    output.printMessage(`error: ${(error as Error).message}`);
    return exitCode;
  }
}
