import { isStudentEmail } from '@sparegryde/catalog/student-domains';
import type { requestStudentCodeEndpoint } from '@sparegryde/domain/api/account';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { Controller } from '../../routes/route';
import { sendVerificationCode } from '../../verification/verification-code';

export const requestStudentCode: Controller<typeof requestStudentCodeEndpoint> = async (
  context,
  request,
) => {
  if (!isStudentEmail(request.email)) {
    throw new ApiError('not-student-address', 'email is not at a listed school or university');
  }
  await sendVerificationCode(context, { purpose: 'student', subject: context.user.id }, request);
  return {};
};
