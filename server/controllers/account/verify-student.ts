import type { verifyStudentEndpoint } from '@sparegryde/domain/api/account';
import { updateUser } from '../../models/users';
import type { Controller } from '../../routes/route';
import { redeemVerificationCode } from '../../verification/verification-code';
import { reloadProfile } from '../profile/get-profile';

export const verifyStudent: Controller<typeof verifyStudentEndpoint> = async (
  context,
  { code },
) => {
  const { services, user, nowMs } = context;
  await redeemVerificationCode(context, { purpose: 'student', subject: user.id }, code);
  await services.database.runTransaction(async (transaction) => {
    updateUser(services.database, user.id, { studentVerifiedAt: nowMs }, transaction);
  });
  return reloadProfile(context);
};
