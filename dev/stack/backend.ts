import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { createFunctionsBundler } from '@sparegryde/tools/build/bundle-functions';
import { REPOSITORY_ROOT } from '@sparegryde/tools/repository-root';
import axios from 'axios';
import omit from 'lodash/omit.js';
import { getFunctionsUrl, LOOPBACK_HOST, PORTS } from '../addresses';
import { startFlyerServer } from '../flyers/flyer-server';
import {
  createAdjustableClock,
  createFileStateStore,
  recordMailMessage,
  STATE_FILE_NAME,
  type DevStateStore,
} from '../server/dev-state';
import { startSmtpTestServer } from '../server/smtp-test-server';
import type { BackgroundProcess } from './background-process';
import { FUNCTIONS_DIRECTORY_NAME, startEmulators } from './emulators';
import type { Lifecycle } from './lifecycle';
import { assertEmulatorPrerequisites, assertPortsAvailable } from './prerequisites';

export const DATA_ROOT = path.join(REPOSITORY_ROOT, 'dev/.data');

export interface BackendOptions {
  dataDirectory: string;
  isLan?: boolean;
  /** Rebuilds the functions when their source changes. */
  isWatching?: boolean;
  flyerFilePath?: string;
}

export interface Backend {
  stateStore: DevStateStore;
  emulators: BackgroundProcess;
}

/** Starts the emulators with the dev functions, the SMTP test server and the flyer server. */
export async function startBackend(
  { signal, onStop }: Lifecycle,
  { dataDirectory, isLan = false, isWatching = false, flyerFilePath }: BackendOptions,
): Promise<Backend> {
  assertEmulatorPrerequisites();
  await assertPortsAvailable(omit(PORTS, 'expo'));
  await mkdir(dataDirectory, { recursive: true });
  const stateStore = createFileStateStore(path.join(dataDirectory, STATE_FILE_NAME));

  const functionsDirectory = path.join(dataDirectory, FUNCTIONS_DIRECTORY_NAME);
  const bundler = await createFunctionsBundler('dev/server/index.ts', functionsDirectory);
  onStop(() => bundler.dispose());
  await bundler.rebuild();
  if (isWatching) await bundler.watch();

  const smtpServer = await startSmtpTestServer(PORTS.smtp, (message) =>
    recordMailMessage(stateStore, message),
  );
  onStop(smtpServer.stop);

  const flyerServer = await startFlyerServer({
    port: PORTS.flyers,
    clock: createAdjustableClock(stateStore),
    flyerFilePath,
    getFailingStoreIds: () => stateStore.read().failingStoreIds,
  });
  onStop(flyerServer.stop);

  const emulators = await startEmulators(dataDirectory, isLan, signal);
  onStop(emulators.stop);
  return { stateStore, emulators };
}

/** Starts a backend with no data, for tests, screenshots and benchmarks. */
export async function startEmptyBackend(
  lifecycle: Lifecycle,
  flyerFilePath?: string,
): Promise<Backend> {
  const dataDirectory = path.join(DATA_ROOT, 'temporary');
  await assertPortsAvailable(omit(PORTS, 'expo'));
  await rm(dataDirectory, { recursive: true, force: true });
  return startBackend(lifecycle, { dataDirectory, flyerFilePath });
}

/** Runs the scheduled `importFlyers` function in the Functions emulator. */
export async function triggerFlyerImport(): Promise<void> {
  await axios.post(`${getFunctionsUrl(LOOPBACK_HOST)}/devControl/import`, {});
}
