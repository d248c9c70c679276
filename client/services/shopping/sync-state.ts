import {
  listChangeSchema,
  listEditSchema,
  refusalSchema,
} from '@sparegryde/domain/schemas/shopping-change';
import { listAddressSchema, shoppingListSchema } from '@sparegryde/domain/schemas/shopping-list';
import { z } from 'zod';

/** The server's lists as last received, by list id. */
export const listCacheSchema = z.object({ lists: z.record(z.string(), shoppingListSchema) });
export type ListCache = z.infer<typeof listCacheSchema>;

const queuedChangeSchema = z.object({ address: listAddressSchema, change: listChangeSchema });
export type QueuedChange = z.infer<typeof queuedChangeSchema>;

const refusedEditSchema = z.object({
  edit: listEditSchema,
  reason: z.enum([...refusalSchema.shape.reason.options, 'list-unavailable', 'invalid']),
});
export type RefusedEdit = z.infer<typeof refusedEditSchema>;

export const changeQueueSchema = z.object({
  /** Oldest first. A change stays until the server has answered for it. */
  queuedChanges: z.array(queuedChangeSchema),
  /** Kept until the user has seen them. */
  refusedEdits: z.array(refusedEditSchema),
  /** The server's time minus the device's. */
  clockOffsetMs: z.number(),
});
export type ChangeQueue = z.infer<typeof changeQueueSchema>;

export interface SyncStatus {
  isSending: boolean;
  /** By list id. */
  pendingPolls: Record<string, Promise<void>>;
  /** The failure of the latest request of each kind, or null. */
  sendError: unknown;
  pollErrors: Record<string, unknown>;
}

export const INITIAL_LIST_CACHE: ListCache = { lists: {} };
export const INITIAL_CHANGE_QUEUE: ChangeQueue = {
  queuedChanges: [],
  refusedEdits: [],
  clockOffsetMs: 0,
};
export const INITIAL_SYNC_STATUS: SyncStatus = {
  isSending: false,
  pendingPolls: {},
  sendError: null,
  pollErrors: {},
};
