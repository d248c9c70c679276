import { randomBytes } from 'node:crypto';
import type { issueTokenEndpoint } from '@sparegryde/domain/api/account';
import { SECOND_MS } from '@sparegryde/domain/clock';
import { ensureUser, updateUser } from '../../models/users';
import type { PublicContext } from '../../request-context';
import type { Controller } from '../../routes/route';
import { redeemVerificationCode } from '../../verification/verification-code';
import { findAuthUser } from './find-auth-user';

/**
 * Anyone can register an address that is not theirs. The first person to prove that they own it
 * takes the account over, and the earlier password and sessions stop working.
 */
async function claimUnverifiedAccount(
  { services, nowMs }: PublicContext,
  userId: string,
): Promise<void> {
  const { auth, authClock, database } = services;
  await auth.updateUser(userId, { password: randomBytes(32).toString('hex') });
  await auth.revokeRefreshTokens(userId);

  // `auth_time` has whole seconds, and the session that follows may start within this second.
  const sessionsRevokedAt = Math.floor(authClock.now() / SECOND_MS) * SECOND_MS;
  await ensureUser(database, userId, nowMs);
  await database.runTransaction(async (transaction) => {
    updateUser(database, userId, { sessionsRevokedAt }, transaction);
  });
  // Set last, so that a failure above is repeated by the next code sign-in.
  await auth.updateUser(userId, { emailVerified: true });
}

export const issueToken: Controller<typeof issueTokenEndpoint> = async (
  context,
  { email, code },
) => {
  const { auth } = context.services;
  await redeemVerificationCode(context, { purpose: 'sign-in', subject: email }, code);

  const authUser =
    (await findAuthUser(auth, email)) ?? (await auth.createUser({ email, emailVerified: true }));
  const isPasswordRevoked = !authUser.emailVerified;
  if (isPasswordRevoked) await claimUnverifiedAccount(context, authUser.uid);

  return { customToken: await auth.createCustomToken(authUser.uid), isPasswordRevoked };
};
