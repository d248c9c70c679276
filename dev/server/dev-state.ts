import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { Clock } from '@sparegryde/domain/clock';
import type { StoreId } from '@sparegryde/domain/schemas/store';
import type { MailMessage } from '@sparegryde/server/services/mailer';

/** What the dev menu controls and reads. */
interface DevState {
  clockOffsetMs: number;
  failingStoreIds: StoreId[];
  /** Newest first. */
  mailMessages: MailMessage[];
}

export interface DevStateStore {
  read(): DevState;
  update(changes: Partial<DevState>): void;
}

export const STATE_FILE_NAME = 'state.json';

const INITIAL_STATE: DevState = { clockOffsetMs: 0, failingStoreIds: [], mailMessages: [] };
const MAX_MAIL_MESSAGE_COUNT = 200;

export function createMemoryStateStore(): DevStateStore {
  let state = INITIAL_STATE;
  return {
    read: () => state,
    update(changes) {
      state = { ...state, ...changes };
    },
  };
}

/** The Functions emulator runs each function in its own process; a file is shared by all of them. */
export function createFileStateStore(filePath: string): DevStateStore {
  const read = (): DevState =>
    existsSync(filePath) ? (JSON.parse(readFileSync(filePath, 'utf8')) as DevState) : INITIAL_STATE;
  return {
    read,
    update(changes) {
      const temporaryPath = `${filePath}.${process.pid}`;
      writeFileSync(temporaryPath, JSON.stringify({ ...read(), ...changes }));
      renameSync(temporaryPath, filePath);
    },
  };
}

export function createAdjustableClock(stateStore: DevStateStore): Clock {
  return { now: () => Date.now() + stateStore.read().clockOffsetMs };
}

/** Moves the clock, which keeps running from `nowMs`. */
export function setClock(stateStore: DevStateStore, nowMs: number): void {
  stateStore.update({ clockOffsetMs: nowMs - Date.now() });
}

export function recordMailMessage(stateStore: DevStateStore, message: MailMessage): void {
  const mailMessages = [message, ...stateStore.read().mailMessages];
  stateStore.update({ mailMessages: mailMessages.slice(0, MAX_MAIL_MESSAGE_COUNT) });
}
