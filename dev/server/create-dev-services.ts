import { randomUUID } from 'node:crypto';
import { systemClock } from '@sparegryde/domain/clock';
import { openDatabase } from '@sparegryde/server/models/collection';
import { createSmtpMailer } from '@sparegryde/server/services/mailer';
import type { Services } from '@sparegryde/server/services/services';
import { createCloudTaskQueue } from '@sparegryde/server/services/task-queue';
import { initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses';
import { getSampleFlyerSources } from '../flyers/sample-flyer-sources';
import { createAdjustableClock, type DevStateStore } from './dev-state';
import { fakeReceiptVerifier } from './fake-receipt-verifier';

export interface DevServiceOptions {
  stateStore: DevStateStore;
  smtpUrl?: string;
  flyerServerUrl?: string;
  /** The Firestore emulator keeps each project's documents apart, which isolates tests. */
  firestoreProjectId?: string;
}

/** Points the Admin SDK at the local emulators, and keeps it from looking for cloud credentials. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  CLOUD_TASKS_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.tasks}`,
  METADATA_SERVER_DETECTION: 'none',
};

function createEmulatorApp(projectId: string): App {
  // Without a `serviceAccountId`, enqueueing a task requests one from the cloud metadata server.
  const serviceAccountId = `functions@${projectId}.iam.gserviceaccount.com`;
  return initializeApp({ projectId, serviceAccountId }, randomUUID());
}

export function createDevServices({
  stateStore,
  smtpUrl = `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
  flyerServerUrl = `http://${LOOPBACK_HOST}:${PORTS.flyers}`,
  firestoreProjectId = PROJECT_ID,
}: DevServiceOptions): Services {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = createEmulatorApp(PROJECT_ID);
  return {
    auth: getAuth(app),
    authClock: systemClock,
    clock: createAdjustableClock(stateStore),
    database: openDatabase(createEmulatorApp(firestoreProjectId)),
    flyerSources: getSampleFlyerSources(flyerServerUrl),
    mailer: createSmtpMailer(smtpUrl, 'Sparegryde <no-reply@sparegryde.test>'),
    receiptVerifier: fakeReceiptVerifier,
    taskQueue: createCloudTaskQueue(app),
  };
}
