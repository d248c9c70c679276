import { z } from 'zod';

export const STORE_IDS = [
  'netto',
  'foetex',
  'bilka',
  'rema-1000',
  'lidl',
  'meny',
  'superbrugsen',
  '365discount',
] as const;
export const storeIdSchema = z.enum(STORE_IDS);
export type StoreId = z.infer<typeof storeIdSchema>;

export const AISLES = [
  'produce',
  'bread',
  'meat-fish',
  'chilled',
  'dairy',
  'frozen',
  'dry-goods',
  'canned',
  'baking',
  'condiments',
  'snacks',
] as const;
export const aisleSchema = z.enum(AISLES);
export type Aisle = z.infer<typeof aisleSchema>;

export const storeSchema = z.strictObject({
  id: storeIdSchema,
  /** The name of the retail group that runs the store. */
  chain: z.string().min(1),
  name: z.string().min(1),
  aisleOrder: z.array(aisleSchema).length(AISLES.length),
  loyaltyAppName: z.string().nullable(),
  websiteUrl: z.url(),
});
export type Store = z.infer<typeof storeSchema>;
