import { getInviteEndpoint } from '@sparegryde/domain/api/family';
import { createResource } from './resource';

export const inviteResource = createResource({
  name: 'invite',
  schemaVersion: 1,
  schema: getInviteEndpoint.responseSchema,
  load: (api) => api.call(getInviteEndpoint, {}),
});
