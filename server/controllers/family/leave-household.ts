import type { leaveHouseholdEndpoint } from '@sparegryde/domain/api/family';
import { getHousehold } from '../../models/households';
import { removeMembers } from '../../models/memberships';
import type { Controller } from '../../routes/route';
import { reloadProfile } from '../profile/get-profile';

export const leaveHousehold: Controller<typeof leaveHouseholdEndpoint> = async (context) => {
  const { database } = context.services;
  await database.runTransaction(async (transaction) => {
    const household = await getHousehold(database, context.user.householdId, transaction);
    removeMembers(database, household, [context.user.id], transaction);
  });
  return reloadProfile(context);
};
