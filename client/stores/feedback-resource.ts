import { getFeedbackEndpoint } from '@sparegryde/domain/api/plan';
import { namedDishFeedbackSchema } from '@sparegryde/domain/schemas/feedback';
import { z } from 'zod';
import { createResource } from './resource';

/** The user's liked, skipped and hidden dishes. */
export const feedbackResource = createResource({
  name: 'feedback',
  schemaVersion: 1,
  schema: z.array(namedDishFeedbackSchema),
  load: async (api) => (await api.call(getFeedbackEndpoint, {})).feedback,
});
