import { z } from 'zod';

export const LANGUAGES = ['da', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const localizedTextSchema = z.strictObject({ da: z.string().min(1), en: z.string().min(1) });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

/** A kebab-case catalog identifier, such as `minced-beef`. */
export const catalogIdSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

/** An identifier that is valid as a Firestore document id. */
export const entityIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** An amount of money in øre (0.01 DKK). */
export const oreSchema = z.int().nonnegative();

/** A calendar date in Europe/Copenhagen, formatted `YYYY-MM-DD`. */
export const isoDateSchema = z.iso.date();

/** An ISO week, formatted `YYYY-Www`. Week ids sort chronologically as strings. */
export const weekIdSchema = z.string().regex(/^\d{4}-W(0[1-9]|[1-4]\d|5[0-3])$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

/** 0 is Monday and 6 is Sunday. */
export const dayIndexSchema = z.int().min(0).max(6);

export const packUnitSchema = z.enum(['g', 'ml', 'pcs']);
export type PackUnit = z.infer<typeof packUnitSchema>;
