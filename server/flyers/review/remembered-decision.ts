import { catalogIdSchema, oreSchema, packUnitSchema } from '@sparegryde/domain/schemas/common';
import { z } from 'zod';
import { createJsonHash } from '../../hash';
import type { FlyerRow } from '../flyer-row';

const SIZE_MENTION_PATTERN = /\d[\d.,/x -]{0,20}(?:kg|gr?|[mcd]?l|ltr|stk)\b/g;

const correctionSchema = z.object({
  packSize: z.number().positive(),
  unit: packUnitSchema,
  /** Null keeps the flyer's price. */
  priceOre: oreSchema.nullable(),
});
export type Correction = z.infer<typeof correctionSchema>;

export const rememberedDecisionSchema = z.object({
  /** Replaces the parsed ingredients. An empty list ignores the item. */
  ingredientIds: z.array(catalogIdSchema).optional(),
  correction: correctionSchema.optional(),
  /** The operator's user id. */
  decidedBy: z.string(),
});
type RememberedDecision = z.infer<typeof rememberedDecisionSchema>;
export type RememberedDecisions = ReadonlyMap<string, RememberedDecision>;
/** Null removes the decision with that key. */
export type DecisionChanges = Map<string, RememberedDecision | null>;

/** Keys by which a decision finds the same product in a later flyer of the same chain. */
export interface DecisionKeys {
  /** The same words, at any size and price. */
  mappingKey: string;
  /** The same words and size, at any price. */
  sizeKey: string;
  /** The same words, size and price. */
  priceKey: string;
}

export function getDecisionKeys(row: FlyerRow): DecisionKeys {
  const text = `${row.heading} ${row.description}`.toLowerCase();
  const product = [row.storeId, text.match(/\p{L}+/gu)];
  const sizeFields = [row.sizeFrom, row.sizeTo, row.unit, row.pieceCount];
  const pack = [...product, text.match(SIZE_MENTION_PATTERN), sizeFields];
  return {
    mappingKey: createJsonHash(product),
    sizeKey: createJsonHash(pack),
    priceKey: createJsonHash([...pack, row.priceOre]),
  };
}
