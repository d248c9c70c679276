import { randomInt } from 'node:crypto';
import { ApiError } from '@sparegryde/domain/api/errors';
import {
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  type renewInviteEndpoint,
} from '@sparegryde/domain/api/family';
import { DAY_MS } from '@sparegryde/domain/clock';
import { updateHousehold } from '../../models/households';
import type { Controller } from '../../routes/route';

/** Leaves out 0, O, 1, I and L, which are misread as each other. */
const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length)),
  ).join('');
}

export const renewInvite: Controller<typeof renewInviteEndpoint> = async ({
  services: { database },
  user,
  tier,
  nowMs,
}) => {
  if (tier !== 'family') {
    throw new ApiError('family-tier-required', `invites require the family tier, received ${tier}`);
  }
  const invite = { code: generateInviteCode(), expiresAt: nowMs + INVITE_LIFETIME_DAYS * DAY_MS };
  await database.runTransaction(async (transaction) => {
    const changes = { inviteCode: invite.code, inviteExpiresAt: invite.expiresAt };
    updateHousehold(database, user.id, changes, transaction);
  });
  return { invite };
};
