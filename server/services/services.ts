import type { Clock } from '@sparegryde/domain/clock';
import type { Auth } from 'firebase-admin/auth';
import type { FlyerSources } from '../flyers/flyer-sources';
import type { Database } from '../models/collection';
import type { Mailer } from './mailer';
import type { ReceiptVerifier } from './receipt-verifier';
import type { TaskQueue } from './task-queue';

/** Everything outside the process. The entry point builds these and hands them in. */
export interface Services {
  auth: Auth;
  /** The time base of Firebase Auth's tokens, which does not move when `clock` is adjusted. */
  authClock: Clock;
  clock: Clock;
  database: Database;
  flyerSources: FlyerSources;
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
  taskQueue: TaskQueue;
}
