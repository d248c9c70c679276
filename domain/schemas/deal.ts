import { z } from 'zod';
import { catalogIdSchema, oreSchema } from './common';
import { offerSchema } from './offer';

/** One flyer row as Deals lists it: the row's offers, merged. */
export const dealSchema = offerSchema
  .pick({
    sourceId: true,
    storeId: true,
    productName: true,
    description: true,
    category: true,
    priceOre: true,
    loyaltyOnly: true,
    soldByWeight: true,
    isConditional: true,
    purchaseLimit: true,
    validFrom: true,
    validTo: true,
  })
  .extend({
    id: z.string(),
    ingredientIds: z.array(catalogIdSchema),
    /** Null when the size is unknown, in doubt or not the same for all of the row's products. */
    pack: offerSchema.pick({ packSize: true, unit: true }).nullable(),
    /** The price without the chain's app, where the flyer gives one beside a loyalty price. */
    ordinaryPriceOre: oreSchema.nullable(),
    /** The price that the discount counts from. It is estimated when the flyer states none. */
    referencePrice: z.object({ priceOre: oreSchema, isEstimate: z.boolean() }).nullable(),
  });
export type Deal = z.infer<typeof dealSchema>;
