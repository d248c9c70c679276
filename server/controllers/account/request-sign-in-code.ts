import type { requestSignInCodeEndpoint } from '@sparegryde/domain/api/account';
import type { Controller } from '../../routes/route';
import { sendVerificationCode } from '../../verification/verification-code';

export const requestSignInCode: Controller<typeof requestSignInCodeEndpoint> = async (
  context,
  request,
) => {
  await sendVerificationCode(context, { purpose: 'sign-in', subject: request.email }, request);
  return {};
};
