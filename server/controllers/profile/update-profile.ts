import type { Profile } from '@sparegryde/domain/api/profile';
import { updateUser } from '../../models/users';
import type { UserContext } from '../../request-context';
import { reloadProfile } from './get-profile';

export async function updateProfile(
  context: UserContext,
  { displayName }: { displayName: string },
): Promise<Profile> {
  const { database } = context.services;
  await database.runTransaction(async (transaction) => {
    updateUser(database, context.user.id, { displayName }, transaction);
  });
  return reloadProfile(context);
}
