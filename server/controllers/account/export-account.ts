import type { exportAccountEndpoint } from '@sparegryde/domain/api/account';
import { exportUserDocuments } from '../../models/user-documents';
import type { Controller } from '../../routes/route';

export const exportAccount: Controller<typeof exportAccountEndpoint> = async ({
  services,
  user,
  token,
  nowMs,
}) => ({
  exportedAt: new Date(nowMs).toISOString(),
  email: token.email ?? null,
  collections: await exportUserDocuments(services.database, user.id),
});
