import { randomUUID } from 'node:crypto';
import { getAuthEmulatorUrl, LOOPBACK_HOST } from '@sparegryde/dev/addresses';
import axios from 'axios';

const ACCOUNTS_URL = `${getAuthEmulatorUrl(LOOPBACK_HOST)}/identitytoolkit.googleapis.com/v1/accounts`;

async function requestIdToken(method: string, body: object): Promise<string> {
  const response = await axios.post<{ idToken: string }>(`${ACCOUNTS_URL}:${method}?key=emulator`, {
    ...body,
    returnSecureToken: true,
  });
  return response.data.idToken;
}

export function signUpWithPassword(email: string, password: string): Promise<string> {
  return requestIdToken('signUp', { email, password });
}

export function signInWithPassword(email: string, password: string): Promise<string> {
  return requestIdToken('signInWithPassword', { email, password });
}

export function signInWithCustomToken(token: string): Promise<string> {
  return requestIdToken('signInWithCustomToken', { token });
}

/** The Auth emulator is shared by all test files, so every account needs its own address. */
export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@sparegryde.test`;
}
