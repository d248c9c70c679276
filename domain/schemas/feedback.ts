import { z } from 'zod';
import { catalogIdSchema, localizedTextSchema, timestampSchema } from './common';

export const SKIP_COUNT_TO_HIDE = 2;

/** Feedback is stored in one document per user, which supplies `userId`. */
export const feedbackSchema = z.object({
  recipeId: catalogIdSchema,
  kind: z.enum(['like', 'skip']),
  at: timestampSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;

/** A user's feedback on one dish at a point in time. */
const dishFeedbackSchema = z.object({
  recipeId: catalogIdSchema,
  isLiked: z.boolean(),
  skipCount: z.int().min(0).max(SKIP_COUNT_TO_HIDE),
  /** Null unless the dish is hidden. */
  hiddenUntil: timestampSchema.nullable(),
});
export type DishFeedback = z.infer<typeof dishFeedbackSchema>;

export const namedDishFeedbackSchema = dishFeedbackSchema.extend({ name: localizedTextSchema });
export type NamedDishFeedback = z.infer<typeof namedDishFeedbackSchema>;
