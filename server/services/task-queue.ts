import type { App } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';
import { REGION } from '../region';

export interface TaskQueue {
  /** Runs the task function `functionName` with `payload`, at least once. */
  enqueue(functionName: string, payload: Record<string, unknown>): Promise<void>;
}

export function createCloudTaskQueue(app: App): TaskQueue {
  return {
    enqueue: (functionName, payload) =>
      getFunctions(app).taskQueue(`locations/${REGION}/functions/${functionName}`).enqueue(payload),
  };
}
