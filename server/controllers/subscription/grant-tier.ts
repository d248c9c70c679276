import { ApiError } from '@sparegryde/domain/api/errors';
import type { grantTierEndpoint } from '@sparegryde/domain/api/subscription';
import { addDays, getTimestamp } from '@sparegryde/domain/week';
import * as logger from 'firebase-functions/logger';
import { saveEntitlement, type Entitlement } from '../../models/memberships';
import { ensureUser } from '../../models/users';
import type { Controller } from '../../routes/route';
import { findAuthUser } from '../account/find-auth-user';

export const grantTier: Controller<typeof grantTierEndpoint> = async (
  { services: { auth, database }, user: operator, nowMs },
  { email, grant },
) => {
  const authUser = await findAuthUser(auth, email);
  if (!authUser) throw new ApiError('not-found', `no account has email=${email}`);

  const tierExpiresAt = grant && getTimestamp(addDays(grant.lastDate, 1), 0);
  if (tierExpiresAt !== null && tierExpiresAt <= nowMs) {
    throw new ApiError(
      'invalid-request',
      `lastDate must not be in the past, received ${grant?.lastDate}`,
    );
  }

  const entitlement: Entitlement = {
    tier: grant?.tier ?? 'free',
    tierExpiresAt,
    billingPeriod: null,
    receiptId: null,
    trialEndsAt: null,
  };
  await ensureUser(database, authUser.uid, nowMs);
  await database.runTransaction((transaction) =>
    saveEntitlement(database, authUser.uid, entitlement, transaction),
  );
  logger.info('tier granted', { operatorId: operator.id, userId: authUser.uid, grant });
  return {};
};
