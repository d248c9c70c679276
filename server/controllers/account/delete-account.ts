import type { deleteAccountEndpoint } from '@sparegryde/domain/api/account';
import { ApiError } from '@sparegryde/domain/api/errors';
import { MINUTE_MS, SECOND_MS } from '@sparegryde/domain/clock';
import { getHousehold, NO_INVITE, updateHousehold } from '../../models/households';
import { removeMembers } from '../../models/memberships';
import { removeUserFromShoppingLists } from '../../models/shopping-lists';
import { deleteUserDocuments } from '../../models/user-documents';
import { getUser } from '../../models/users';
import type { UserContext } from '../../request-context';
import type { Controller } from '../../routes/route';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** A member leaves the owner's household; an owner's members return to their own. */
function endMemberships({ services: { database }, user }: UserContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { householdId } = await getUser(database, user.id, transaction);
    const household = await getHousehold(database, householdId, transaction);
    const leavingUserIds = householdId === user.id ? household.memberUserIds : [user.id];
    removeMembers(database, household, leavingUserIds, transaction);
    updateHousehold(database, user.id, NO_INVITE, transaction);
  });
}

export const deleteAccount: Controller<typeof deleteAccountEndpoint> = async (context) => {
  const { services, token, user } = context;
  if (services.authClock.now() - token.auth_time * SECOND_MS > MAX_SIGN_IN_AGE_MS) {
    throw new ApiError('recent-sign-in-required', `sign-in is older than ${MAX_SIGN_IN_AGE_MS} ms`);
  }

  await endMemberships(context);
  await removeUserFromShoppingLists(services.database, user.id);
  await deleteUserDocuments(services.database, user.id);
  // The Auth user goes after the documents, so that the caller can repeat a failed deletion.
  await services.auth.deleteUser(user.id);
  // A request from another of the user's phones may have written documents in the meantime.
  await deleteUserDocuments(services.database, user.id);
  return {};
};
