import { z } from 'zod';

/** The HTTP status of each error code. The client maps a code to text, never a message. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  'invalid-request': 400,
  'invalid-code': 400,
  'invalid-file': 400,
  'invalid-invite-code': 400,
  'invalid-receipt': 400,
  'not-student-address': 400,
  unauthenticated: 401,
  'paid-tier-required': 403,
  'family-tier-required': 403,
  'owner-required': 403,
  'membership-required': 403,
  'operator-required': 403,
  'recent-sign-in-required': 403,
  'student-verification-required': 403,
  'not-found': 404,
  conflict: 409,
  'onboarding-required': 409,
  'household-full': 409,
  'household-has-members': 409,
  'receipt-in-use': 409,
  'trial-already-used': 409,
  'no-offers': 409,
  'no-feasible-plan': 409,
  'limit-exceeded': 409,
  'payload-too-large': 413,
  'rate-limited': 429,
  internal: 500,
  'mail-unavailable': 503,
} as const;

export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const API_ERROR_CODES = Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ApiErrorCode[];

export const errorResponseSchema = z.object({
  error: z.object({ code: z.enum(API_ERROR_CODES), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refusal that the server reports to its caller as `{ error: { code, message } }`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}
