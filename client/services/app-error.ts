import type { ApiErrorCode } from '@sparegryde/domain/api/errors';

const CONNECTION_ERROR_CODES = ['offline', 'timeout', 'unreachable'] as const;

type ConnectionErrorCode = (typeof CONNECTION_ERROR_CODES)[number];
type AuthErrorCode = 'invalid-credentials' | 'email-in-use' | 'weak-password' | 'account-disabled';
type BillingErrorCode = 'cancelled' | 'unavailable';

export type AppErrorCode =
  ApiErrorCode | ConnectionErrorCode | AuthErrorCode | BillingErrorCode | 'invalid-response';

/** The error that every service rejects with. Callers branch on `code`, never on `message`. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}

/** Returns true when the request got no response, so that it can be sent again unchanged. */
export function isConnectionError(error: unknown): boolean {
  return CONNECTION_ERROR_CODES.some((code) => code === getErrorCode(error));
}
