import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { StartupError } from './startup-error';

export interface BackgroundProcessOptions {
  command: string;
  args: string[];
  workingDirectory: string;
  environment: NodeJS.ProcessEnv;
  logPath: string;
  /** Output that shows the process is ready. */
  readyPattern: RegExp;
}

export interface BackgroundProcess {
  /** Resolves when the process has exited, for any reason. */
  exited: Promise<void>;
  stop(): Promise<void>;
}

const READY_TIMEOUT_MS = 180_000;

/** Resolves once the process is ready. `signal` interrupts a start that is still under way. */
export async function startBackgroundProcess(
  options: BackgroundProcessOptions,
  signal: AbortSignal,
): Promise<BackgroundProcess> {
  signal.throwIfAborted();
  // In its own process group the child gets one SIGINT, from `stop`. A second one, from the
  // terminal, would make the Firebase CLI quit before it has exported the emulators' data.
  const child = spawn(options.command, options.args, {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const logStream = createWriteStream(options.logPath);
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });

  const exited = new Promise<void>((resolve) => child.once('close', () => resolve()));
  const stop = (): Promise<void> => {
    child.kill('SIGINT');
    return exited;
  };

  const isReady = await new Promise<boolean>((resolve) => {
    child.stdout.on('data', (chunk) => options.readyPattern.test(String(chunk)) && resolve(true));
    child.once('error', () => resolve(false));
    child.once('close', () => resolve(false));
    signal.addEventListener('abort', () => resolve(false));
    setTimeout(() => resolve(false), READY_TIMEOUT_MS).unref();
  });
  if (!isReady) {
    await stop();
    signal.throwIfAborted();
    throw new StartupError(`${options.command} did not start. See ${options.logPath}.`);
  }
  return { exited, stop };
}
