import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { Output } from '../command-line';

export interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

export async function captureCommand(
  runCommand: (output: Output) => Promise<number>,
): Promise<CommandResult> {
  const results: string[] = [];
  const messages: string[] = [];
  const exitCode = await runCommand({
    printResult: (text) => results.push(text),
    printMessage: (text) => messages.push(text),
  });
  return { exitCode, stdout: results.join('\n'), stderr: messages.join('\n') };
}

/** Returns a path that is removed when the test ends. The file exists only if `content` is given. */
export async function createTemporaryFile(
  name: string,
  content?: string | Buffer,
): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'operator-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, name);
  if (content !== undefined) {
    await writeFile(filePath, content);
  }
  return filePath;
}
