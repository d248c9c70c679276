import {
  ApiError,
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorResponse,
} from '@sparegryde/domain/api/errors';
import type { NextFunction, Request, Response } from 'express';
import * as logger from 'firebase-functions/logger';

/** Sends an `ApiError` as it is. Any other error is logged, and its details are withheld. */
export function sendError(
  error: unknown,
  request: Request,
  response: Response<ErrorResponse>,
  _next: NextFunction,
): void {
  if (!(error instanceof ApiError)) {
    logger.error(`${request.method} ${request.path} failed`, error);
  }
  const { code, message } =
    error instanceof ApiError ? error : new ApiError('internal', 'internal server error');
  response.status(HTTP_STATUS_BY_ERROR_CODE[code]).json({ error: { code, message } });
}
