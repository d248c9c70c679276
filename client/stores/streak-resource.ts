import { getStreakEndpoint } from '@sparegryde/domain/api/history';
import { streakSchema } from '@sparegryde/domain/streak';
import { createResource } from './resource';

export const streakResource = createResource({
  name: 'streak',
  schemaVersion: 1,
  schema: streakSchema,
  load: (api) => api.call(getStreakEndpoint, {}),
});
