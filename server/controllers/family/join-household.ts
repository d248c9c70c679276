import { isHouseholdOwner, resolveTier } from '@sparegryde/domain/access';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { joinHouseholdEndpoint } from '@sparegryde/domain/api/family';
import { MAX_MEMBER_COUNT } from '@sparegryde/domain/schemas/household';
import { enforceCallerLimit, enforceHourlyLimit } from '../../middleware/enforce-hourly-limit';
import type { Transaction } from '../../models/collection';
import {
  getHousehold,
  householdCollection,
  NO_INVITE,
  updateHousehold,
} from '../../models/households';
import { addMember } from '../../models/memberships';
import { getUser } from '../../models/users';
import type { UserContext } from '../../request-context';
import type { Controller } from '../../routes/route';
import { reloadProfile } from '../profile/get-profile';
import { findValidInvite } from './get-invite';

async function addCallerToHousehold(
  { services: { database }, user: { id: userId }, nowMs }: UserContext,
  inviteCode: string,
  transaction: Transaction,
): Promise<void> {
  const [household] = await householdCollection.findAllBy(
    database,
    'inviteCode',
    inviteCode,
    transaction,
  );
  if (!household || !findValidInvite(household, nowMs)) {
    throw new ApiError('invalid-invite-code', 'inviteCode is unknown or has expired');
  }
  if (household.memberUserIds.includes(userId)) return;

  const owner = await getUser(database, household.ownerUserId, transaction);
  const user = await getUser(database, userId, transaction);
  const ownHousehold = await getHousehold(database, userId, transaction);
  if (!isHouseholdOwner(owner) || resolveTier(owner, nowMs) !== 'family') {
    throw new ApiError('invalid-invite-code', 'the owner of inviteCode has no family tier');
  }
  if (!isHouseholdOwner(user)) {
    throw new ApiError('conflict', 'caller is already a member of another household');
  }
  if (ownHousehold.memberUserIds.length > 1) {
    throw new ApiError('household-has-members', 'caller owns a household that has other members');
  }
  if (household.memberUserIds.length >= MAX_MEMBER_COUNT) {
    throw new ApiError('household-full', `household already has ${MAX_MEMBER_COUNT} members`);
  }

  addMember(database, { household, owner, userId }, transaction);
  updateHousehold(database, userId, NO_INVITE, transaction);
}

/** The member's own household, plans and settings stay as they are, and return on leaving. */
export const joinHousehold: Controller<typeof joinHouseholdEndpoint> = async (
  context,
  { inviteCode },
) => {
  await enforceHourlyLimit(context, 'joinAttemptsPerUser', context.user.id);
  await enforceCallerLimit(context, 'joinAttemptsPerCaller');
  await context.services.database.runTransaction((transaction) =>
    addCallerToHousehold(context, inviteCode, transaction),
  );
  return reloadProfile(context);
};
