import { offerCategorySchema } from '@sparegryde/domain/schemas/offer';
import { z } from 'zod';
import { PARTS } from './parts/library';
import { GLAZES, TINTS } from './scene/palette';
import { NAMED_REGIONS, PROP_POSITIONS } from './scene/regions';
import { CUTLERY, NAPKIN_PATTERNS } from './scene/tableware';
import { VESSELS } from './scene/vessels';

function createKeySchema<Key extends string>(record: Record<Key, unknown>): z.ZodType<Key> {
  return z.enum(Object.keys(record) as Key[]);
}

function createPartNameSchema(kind: 'piece' | 'surface'): z.ZodType<string> {
  return z.string().refine((name) => PARTS.get(name)?.kind === kind, {
    error: (issue) => `expected the name of a ${kind} part, received ${String(issue.input)}`,
  });
}

const pieceNameSchema = createPartNameSchema('piece');
const surfaceNameSchema = createPartNameSchema('surface');
const positiveSchema = z.number().positive();

const regionSchema = z
  .union([
    createKeySchema(NAMED_REGIONS),
    z.tuple([z.number(), z.number(), positiveSchema, positiveSchema.optional()]),
  ])
  .default('all');

const surfaceLayerSchema = z.strictObject({ surface: surfaceNameSchema, region: regionSchema });

const pieceLayerSchema = z.strictObject({
  /** The layer cycles through these parts, so a repeated name is drawn more often. */
  pieces: z.array(pieceNameSchema).min(1),
  region: regionSchema,
  /** Omitted, the pieces are heaped until they cover the region. */
  count: z.int().positive().optional(),
  layout: z.enum(['scatter', 'row', 'ring']).default('scatter'),
  /** The direction of the pieces' long axis. Omitted, each scattered piece gets its own. */
  angle: z.number().optional(),
  scale: positiveSchema.default(1),
  /** The sauce that the pieces lie in. */
  coating: surfaceNameSchema.optional(),
});
export type PieceLayer = z.infer<typeof pieceLayerSchema>;

const foodLayerSchema = z.union([surfaceLayerSchema, pieceLayerSchema]);

/** Draws its layers once for each copy, such as an open sandwich that is served twice. */
const groupLayerSchema = z.strictObject({
  /** The x, y and angle of each copy. */
  copies: z.array(z.tuple([z.number(), z.number(), z.number()])).min(1),
  scale: positiveSchema.default(1),
  layers: z.array(foodLayerSchema).min(1),
});

const layersSchema = z
  .array(z.union([surfaceLayerSchema, pieceLayerSchema, groupLayerSchema]))
  .min(1);
export type Layer = z.infer<typeof layersSchema>[number];

export const dishArtworkSchema = z.strictObject({
  vessel: createKeySchema(VESSELS),
  glaze: createKeySchema(GLAZES).default('white'),
  tint: createKeySchema(TINTS),
  napkin: createKeySchema(NAPKIN_PATTERNS),
  cutlery: createKeySchema(CUTLERY).optional(),
  /** Parts on the table. A surface is served in a small bowl. */
  props: z.array(z.union([pieceNameSchema, surfaceNameSchema])).max(PROP_POSITIONS.length),
  /** From the bottom up. */
  layers: layersSchema,
});
export type DishArtwork = z.infer<typeof dishArtworkSchema>;

const iconSchema = z.union([
  z.strictObject({ noto: z.string() }),
  /** The glaze of a bowl that holds the layers. */
  z.strictObject({ bowl: createKeySchema(GLAZES).optional(), layers: layersSchema }),
]);
export type Icon = z.infer<typeof iconSchema>;

export const ingredientIconsSchema = z.record(z.string(), iconSchema);
export const categoryIconsSchema = z.record(offerCategorySchema, iconSchema);
