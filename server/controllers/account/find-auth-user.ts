import type { Auth, UserRecord } from 'firebase-admin/auth';

export async function findAuthUser(auth: Auth, email: string): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([{ email }]);
  return users[0];
}
