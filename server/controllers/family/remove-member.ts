import type { removeMemberEndpoint } from '@sparegryde/domain/api/family';
import { getHousehold, NO_INVITE, updateHousehold } from '../../models/households';
import { removeMembers } from '../../models/memberships';
import type { Controller } from '../../routes/route';
import { getProfile } from '../profile/get-profile';

export const removeMember: Controller<typeof removeMemberEndpoint> = async (
  context,
  { userId },
) => {
  const { database } = context.services;
  await database.runTransaction(async (transaction) => {
    const household = await getHousehold(database, context.user.id, transaction);
    if (!household.memberUserIds.includes(userId)) return;
    removeMembers(database, household, [userId], transaction);
    updateHousehold(database, household.id, NO_INVITE, transaction);
  });
  return getProfile(context);
};
