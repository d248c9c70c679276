import { randomUUID } from 'node:crypto';
import { startFlyerServer } from '@sparegryde/dev/flyers/flyer-server';
import { createAccount, type AccountOptions } from '@sparegryde/dev/server/create-account';
import { createDevControlApp } from '@sparegryde/dev/server/create-dev-control-app';
import { createDevServices } from '@sparegryde/dev/server/create-dev-services';
import {
  createAdjustableClock,
  createMemoryStateStore,
  recordMailMessage,
  setClock,
  type DevStateStore,
} from '@sparegryde/dev/server/dev-state';
import { startSmtpTestServer } from '@sparegryde/dev/server/smtp-test-server';
import { TEST_PASSWORD } from '@sparegryde/dev/test-users';
import { HTTP_FUNCTION_NAMES } from '@sparegryde/domain/api/endpoint';
import type { StoreId } from '@sparegryde/domain/schemas/store';
import { getTimestamp } from '@sparegryde/domain/week';
import { createFunctions } from '@sparegryde/server/create-functions';
import type { MailMessage } from '@sparegryde/server/services/mailer';
import type { Services } from '@sparegryde/server/services/services';
import axios from 'axios';
import type { TaskQueueFunction } from 'firebase-functions/tasks';
import pick from 'lodash/pick.js';
import { createApiCaller, type ApiCaller } from './api-caller';
import { createUniqueEmail, signInWithPassword } from './auth-emulator';
import { serveFunctions } from './serve-functions';

export const TEST_WEEK_ID = '2027-W02';
/** 09:00 on the Monday of `TEST_WEEK_ID`. */
export const TEST_START_MS = getTimestamp('2027-01-11', 9);

export interface TestUser extends ApiCaller {
  userId: string;
  email: string;
  idToken: string;
}

export interface TestBackend {
  baseUrl: string;
  services: Services;
  signedOutCaller: ApiCaller;
  createUser(options?: Partial<AccountOptions>): Promise<TestUser>;
  /** Moves the clock, which keeps running from `nowMs`. */
  setTime(nowMs: number): void;
  /** Runs the scheduled `importFlyers` function against the sample flyer server. */
  importFlyers(failingStoreIds?: StoreId[]): Promise<void>;
  /** Newest first. */
  getMailMessages(recipient: string): MailMessage[];
  stop(): Promise<void>;
}

export interface TestBackendOptions {
  nowMs?: number;
  /** Serves this feed file instead of the sample flyers. */
  flyerFilePath?: string;
  serviceOverrides?: Partial<Services>;
}

/** Returns the test API of the dev functions that are served at `baseUrl`. */
export function connectBackend(
  baseUrl: string,
  services: Services,
  stateStore: DevStateStore,
): TestBackend {
  return {
    baseUrl,
    services,
    signedOutCaller: createApiCaller(baseUrl),
    setTime: (nowMs) => setClock(stateStore, nowMs),
    async createUser(accountOptions) {
      const email = accountOptions?.email ?? createUniqueEmail();
      const userId = await createAccount(services, { ...accountOptions, email });
      const idToken = await signInWithPassword(email, TEST_PASSWORD);
      return { userId, email, idToken, ...createApiCaller(baseUrl, idToken) };
    },
    async importFlyers(failingStoreIds = []) {
      await axios.post(`${baseUrl}/devControl/import`, { failingStoreIds });
    },
    getMailMessages: (recipient) =>
      stateStore.read().mailMessages.filter(({ to }) => to === recipient),
    stop: () => services.database.terminate(),
  };
}

/**
 * Runs the real functions in this process against the Auth and Firestore emulators. Each backend has
 * its own documents, clock, mailbox and flyer server, so test files can run in parallel.
 */
export async function startTestBackend(options: TestBackendOptions = {}): Promise<TestBackend> {
  const stateStore = createMemoryStateStore();
  setClock(stateStore, options.nowMs ?? TEST_START_MS);

  const smtpServer = await startSmtpTestServer(0, (message) =>
    recordMailMessage(stateStore, message),
  );
  const flyerServer = await startFlyerServer({
    port: 0,
    clock: createAdjustableClock(stateStore),
    flyerFilePath: options.flyerFilePath,
    getFailingStoreIds: () => stateStore.read().failingStoreIds,
  });
  const functions = createFunctions(() => services);
  const services: Services = {
    ...createDevServices({
      stateStore,
      smtpUrl: smtpServer.url,
      flyerServerUrl: flyerServer.url,
      firestoreProjectId: `demo-${randomUUID().slice(0, 18)}`,
    }),
    // Tasks run inline, so that their effects are visible when the enqueuing call returns.
    taskQueue: {
      async enqueue(functionName, data) {
        const taskFunction = Reflect.get(functions, functionName) as TaskQueueFunction;
        await taskFunction.run({ data } as Parameters<TaskQueueFunction['run']>[0]);
      },
    },
    ...options.serviceOverrides,
  };
  const httpServer = await serveFunctions({
    ...pick(functions, HTTP_FUNCTION_NAMES),
    devControl: createDevControlApp(stateStore, functions),
  });

  return {
    ...connectBackend(httpServer.url, services, stateStore),
    async stop() {
      await Promise.all([httpServer.stop(), smtpServer.stop(), flyerServer.stop()]);
      await services.database.terminate();
    },
  };
}
