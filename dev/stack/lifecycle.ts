import { StartupError } from './startup-error';

export interface Lifecycle {
  /** Aborted by Ctrl-C or a termination signal. */
  signal: AbortSignal;
  /** Registers a cleanup. Cleanups run in reverse order when the command ends. */
  onStop(cleanup: () => Promise<void>): void;
}

/** Runs `main`, then stops everything that it started, also after a failure or Ctrl-C. */
export async function runWithLifecycle(
  main: (lifecycle: Lifecycle) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const cleanups: (() => Promise<void>)[] = [];
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }

  try {
    await main({ signal: controller.signal, onStop: (cleanup) => cleanups.push(cleanup) });
  } catch (error) {
    if (!controller.signal.aborted) {
      console.error(error instanceof StartupError ? error.message : error);
    }
    process.exitCode = 1;
  } finally {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }
}
