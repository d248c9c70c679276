import { resolveTier } from '@sparegryde/domain/access';
import { ApiError } from '@sparegryde/domain/api/errors';
import { SECOND_MS } from '@sparegryde/domain/clock';
import type { Request } from 'express';
import { FirebaseAuthError, type Auth, type DecodedIdToken } from 'firebase-admin/auth';
import { ensureUser, userCollection } from '../models/users';
import type { PublicContext, UserContext } from '../request-context';

const INVALID_TOKEN_CODES = new Set([
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
]);

async function verifyToken(
  auth: Auth,
  idToken: string,
  checkRevoked: boolean,
): Promise<DecodedIdToken> {
  try {
    return await auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    if (error instanceof FirebaseAuthError && INVALID_TOKEN_CODES.has(error.code)) {
      throw new ApiError('unauthenticated', `bearer token was rejected (${error.code})`);
    }
    throw error;
  }
}

/** Verifies the bearer token and loads its user with one document read, creating a new user. */
export async function authenticateRequest(
  context: PublicContext,
  request: Request,
): Promise<UserContext> {
  const { auth, database } = context.services;
  const idToken = request.get('Authorization')?.match(/^Bearer (\S+)$/)?.[1];
  if (!idToken) {
    throw new ApiError('unauthenticated', 'Authorization header must hold a bearer token');
  }

  const token = await verifyToken(auth, idToken, false);
  let user = await userCollection.find(database, token.uid);
  if (!user) {
    // A deleted account's token stays valid for up to an hour, and must not recreate its documents.
    await verifyToken(auth, idToken, true);
    user = await ensureUser(database, token.uid, context.nowMs);
  }
  if (user.sessionsRevokedAt !== null && token.auth_time * SECOND_MS < user.sessionsRevokedAt) {
    throw new ApiError('unauthenticated', 'bearer token belongs to a revoked session');
  }
  return { ...context, token, user, tier: resolveTier(user, context.nowMs) };
}
