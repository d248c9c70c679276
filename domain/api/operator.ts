import { z } from 'zod';
import { catalogIdSchema, packUnitSchema, timestampSchema, weekIdSchema } from '../schemas/common';
import { offerSchema } from '../schemas/offer';
import { storeIdSchema } from '../schemas/store';
import { defineEndpoint } from './endpoint';

export const FILE_FORMATS = ['csv', 'xlsx', 'json'] as const;
const fileFormatSchema = z.enum(FILE_FORMATS);
export type FileFormat = z.infer<typeof fileFormatSchema>;

export const MAX_DECISION_COUNT = 5000;
/** A 20 MB file in base64, and the other fields. */
const MAX_UPLOAD_BODY_BYTES = 28 * 1024 * 1024;
const MAX_DECISIONS_BODY_BYTES = 4 * 1024 * 1024;

const countSchema = z.int().nonnegative();

const rowErrorSchema = z.object({ location: z.string(), message: z.string() });

/** The outcome of one attempt to import one chain. The four counts add up to the source's items. */
export const importAttemptSchema = z.object({
  storeId: storeIdSchema,
  attemptedAt: timestampSchema,
  /** `unchanged` and `failed` leave the chain's stored offers as they were. */
  outcome: z.enum(['imported', 'unchanged', 'failed']),
  failureMessage: z.string().nullable(),
  importedRowCount: countSchema,
  otherWeekRowCount: countSchema,
  duplicateRowCount: countSchema,
  rejectedRowCount: countSchema,
  /** The first of the rejected rows. */
  rowErrors: z.array(rowErrorSchema),
});
export type ImportAttempt = z.infer<typeof importAttemptSchema>;

const importReportSchema = z.object({
  weekId: weekIdSchema,
  attempts: z.array(importAttemptSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** Defaults to the week that is being planned. */
const weekRequestSchema = z.strictObject({ weekId: weekIdSchema.optional() });

export const getImportStatusEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/operator/status',
  access: 'operator',
  requestSchema: weekRequestSchema,
  responseSchema: z.object({
    weekId: weekIdSchema,
    chains: z.array(
      z.object({
        storeId: storeIdSchema,
        /** Null while the chain is missing. */
        importedAt: timestampSchema.nullable(),
        offerCount: countSchema,
        matchedOfferCount: countSchema,
        reviewItemCount: countSchema,
        lastAttempt: importAttemptSchema.nullable(),
      }),
    ),
  }),
});

/** Imports chains from their configured addresses, as the weekly schedule does. */
export const fetchFlyersEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/operator/fetch',
  access: 'operator',
  requestSchema: weekRequestSchema.extend({ storeIds: z.array(storeIdSchema).min(1).optional() }),
  responseSchema: importReportSchema,
});

export const importFileEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/operator/import',
  access: 'operator',
  maxBodyBytes: MAX_UPLOAD_BODY_BYTES,
  requestSchema: weekRequestSchema.extend({
    /** Defaults to every chain in the file. */
    storeIds: z.array(storeIdSchema).min(1).optional(),
    format: fileFormatSchema,
    contentBase64: z.string(),
  }),
  responseSchema: importReportSchema.extend({
    /** Rejected rows that name no known chain. */
    unassignedRowErrors: z.array(rowErrorSchema),
    unassignedRowCount: countSchema,
  }),
});

/** One flyer row, which stands for all the offers that were parsed from it. */
const reviewItemSchema = offerSchema
  .pick({
    storeId: true,
    productName: true,
    description: true,
    category: true,
    priceOre: true,
    packSize: true,
    unit: true,
  })
  .extend({
    id: z.string(),
    reason: z.enum(['needs-review', 'unmatched']),
    ingredientIds: z.array(catalogIdSchema),
  });
export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const getReviewQueueEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/operator/review-queue',
  access: 'operator',
  requestSchema: weekRequestSchema,
  responseSchema: z.object({ weekId: weekIdSchema, items: z.array(reviewItemSchema) }),
});

const itemIdSchema = z.string().min(1).max(64);

export const decisionSchema = z.discriminatedUnion('action', [
  z.strictObject({
    action: z.literal('map'),
    itemId: itemIdSchema,
    ingredientIds: z.array(catalogIdSchema).min(1).max(10),
  }),
  /** Confirms the size and price, after replacing those that are given. */
  z.strictObject({
    action: z.literal('correct'),
    itemId: itemIdSchema,
    packSize: z.number().positive().max(1_000_000).optional(),
    unit: packUnitSchema.optional(),
    priceOre: z.int().positive().optional(),
  }),
  z.strictObject({ action: z.literal('ignore'), itemId: itemIdSchema }),
  /** Removes the earlier decisions about the item. */
  z.strictObject({ action: z.literal('reset'), itemId: itemIdSchema }),
]);
export type Decision = z.infer<typeof decisionSchema>;

export const saveDecisionsEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/operator/decisions',
  access: 'operator',
  maxBodyBytes: MAX_DECISIONS_BODY_BYTES,
  requestSchema: weekRequestSchema.extend({
    decisions: z.array(decisionSchema).min(1).max(MAX_DECISION_COUNT),
  }),
  responseSchema: z.object({
    savedCount: countSchema,
    /** `index` refers to the request's `decisions`. The other decisions are saved. */
    rejections: z.array(z.object({ index: countSchema, message: z.string() })),
  }),
});
