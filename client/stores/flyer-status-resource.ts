import { flyerStatusSchema, getFlyerStatusEndpoint } from '@sparegryde/domain/api/flyers';
import { createResource } from './resource';

export const flyerStatusResource = createResource({
  name: 'flyer-status',
  schemaVersion: 1,
  schema: flyerStatusSchema,
  load: (api) => api.call(getFlyerStatusEndpoint, {}),
});
