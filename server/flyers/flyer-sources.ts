import { FILE_FORMATS } from '@sparegryde/domain/api/operator';
import { storeIdSchema } from '@sparegryde/domain/schemas/store';
import { z } from 'zod';

const flyerSourceSchema = z.strictObject({
  /** `rema-1000` and `lidl` are the chains' own feeds; the others are offer feed files. */
  format: z.enum(['rema-1000', 'lidl', ...FILE_FORMATS]),
  /** The base URL of a chain's own feed, or the URL of an offer feed file. */
  url: z.url({ protocol: /^https?$/ }),
});
export type FlyerSource = z.infer<typeof flyerSourceSchema>;

/** A chain without a source is missing until an operator imports a file for it. */
export const flyerSourcesSchema = z.partialRecord(storeIdSchema, flyerSourceSchema);
export type FlyerSources = z.infer<typeof flyerSourcesSchema>;
