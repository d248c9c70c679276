import { getArchivedPlanEndpoint, getHistoryEndpoint } from '@sparegryde/domain/api/history';
import { createResource } from './resource';

export const historyResource = createResource({
  name: 'history',
  schemaVersion: 1,
  schema: getHistoryEndpoint.responseSchema,
  load: (api) => api.call(getHistoryEndpoint, {}),
});

/** The key is a week id. Plans are large and every cache is read at startup, so few are kept. */
export const archivedPlanResource = createResource({
  name: 'archived-plans',
  schemaVersion: 1,
  schema: getArchivedPlanEndpoint.responseSchema,
  load: (api, weekId) => api.call(getArchivedPlanEndpoint, { weekId }),
  maxEntryCount: 2,
});
