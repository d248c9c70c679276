import { z } from 'zod';
import {
  catalogIdSchema,
  entityIdSchema,
  localizedTextSchema,
  oreSchema,
  timestampSchema,
} from './common';
import { purchaseLineSchema } from './price';
import { aisleSchema } from './store';

export const MAX_ITEM_NAME_LENGTH = 60;
export const MAX_AT_HOME_GRAMS = 1_000_000;
export const MIN_DINNER_CLUB_SIZE = 4;
export const MAX_DINNER_CLUB_SIZE = 40;

const MAX_LINE_ID_LENGTH = 400;
const MAX_LINE_ORE = 10_000_000;
/** Keeps a list with the maximum number of entries within one Firestore document. */
const MAX_PRODUCT_JSON_LENGTH = 1500;

export const itemNameSchema = z.string().trim().min(1).max(MAX_ITEM_NAME_LENGTH);

/** What one line tells the shopper to buy. A tick stores a copy, which fixes its price. */
const lineProductSchema = purchaseLineSchema
  .omit({ needQty: true, packPriceOre: true })
  .extend({
    name: localizedTextSchema,
    aisle: aisleSchema,
    purchasedGrams: z.number().positive(),
    lineOre: oreSchema.max(MAX_LINE_ORE),
  })
  .refine((product) => JSON.stringify(product).length <= MAX_PRODUCT_JSON_LENGTH, {
    error: `product must be at most ${MAX_PRODUCT_JSON_LENGTH} characters as JSON`,
  });
export type LineProduct = z.infer<typeof lineProductSchema>;

/** Sets the value of one key. A null value unticks, deletes or removes. */
export const listEditSchema = z.discriminatedUnion('kind', [
  z.strictObject({
    kind: z.literal('tick'),
    /** The line's id. */
    key: z.string().min(1).max(MAX_LINE_ID_LENGTH),
    value: lineProductSchema.nullable(),
  }),
  z.strictObject({
    kind: z.literal('own-item'),
    key: entityIdSchema,
    value: itemNameSchema.nullable(),
  }),
  z.strictObject({
    kind: z.literal('own-item-tick'),
    key: entityIdSchema,
    value: z.literal(true).nullable(),
  }),
  z.strictObject({
    kind: z.literal('at-home'),
    /** The ingredient's id; `value` is in grams. */
    key: catalogIdSchema,
    value: z.number().positive().max(MAX_AT_HOME_GRAMS).nullable(),
  }),
  z.strictObject({
    kind: z.literal('staple'),
    /** The id of the staple to buy. */
    key: catalogIdSchema,
    value: z.literal(true).nullable(),
  }),
  z.strictObject({
    kind: z.literal('dinner-club'),
    /** The recipe's id; `value` is the number of people. */
    key: catalogIdSchema,
    value: z.int().min(MIN_DINNER_CLUB_SIZE).max(MAX_DINNER_CLUB_SIZE).nullable(),
  }),
]);
export type ListEdit = z.infer<typeof listEditSchema>;

export const listChangeSchema = z.strictObject({
  /** Random; the server applies each id once. */
  id: entityIdSchema,
  edit: listEditSchema,
  /** The device's estimate of the server's time when the user made the change. */
  updatedAt: timestampSchema,
});
export type ListChange = z.infer<typeof listChangeSchema>;

export const refusalSchema = z.object({
  changeId: entityIdSchema,
  reason: z.enum(['list-full', 'dish-removed']),
});
export type Refusal = z.infer<typeof refusalSchema>;
