import { onTestFinished } from 'vitest';
import { startTestBackend, type TestBackend, type TestBackendOptions } from './test-backend';

/** Starts a backend that is stopped when the current test ends. */
export async function startScopedBackend(options?: TestBackendOptions): Promise<TestBackend> {
  const backend = await startTestBackend(options);
  onTestFinished(() => backend.stop());
  return backend;
}
