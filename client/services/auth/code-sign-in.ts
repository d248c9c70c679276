import { issueTokenEndpoint } from '@sparegryde/domain/api/account';
import type { Services } from '../services';

export async function signInWithCode(
  { api, auth }: Pick<Services, 'api' | 'auth'>,
  email: string,
  code: string,
): Promise<{ isPasswordRevoked: boolean }> {
  const { customToken, isPasswordRevoked } = await api.call(issueTokenEndpoint, { email, code });
  await auth.signInWithCustomToken(customToken);
  return { isPasswordRevoked };
}
