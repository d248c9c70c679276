import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import omit from 'lodash/omit.js';
import { CommandError } from './command-line';

/** Sets or removes the `operator` custom claim, and keeps the account's other claims. */
export async function setOperatorRole(
  auth: Auth,
  email: string,
  isOperator: boolean,
): Promise<void> {
  try {
    const { uid, customClaims, emailVerified } = await auth.getUserByEmail(email);
    // Anyone can register an address that is not theirs.
    if (isOperator && !emailVerified) {
      throw new CommandError(
        `${email} is not verified; sign in to the app once with a mailed code`,
      );
    }
    const otherClaims = omit(customClaims, 'operator');
    await auth.setCustomUserClaims(
      uid,
      isOperator ? { ...otherClaims, operator: true } : otherClaims,
    );
  } catch (error) {
    throw error instanceof FirebaseAuthError
      ? new CommandError(`${email}: ${error.message}`)
      : error;
  }
}
