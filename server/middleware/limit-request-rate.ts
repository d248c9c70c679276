import { ApiError } from '@sparegryde/domain/api/errors';
import { MINUTE_MS } from '@sparegryde/domain/clock';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { hashText } from '../hash';

export const MAX_REQUESTS_PER_MINUTE = 600;

function getCallerKey(request: Request): string {
  const authorization = request.get('Authorization');
  return authorization ? hashText(authorization) : ipKeyGenerator(request.ip ?? '');
}

/**
 * Refuses excess requests from one session or address before it costs a Firestore read. The count is kept
 * per instance; limits that protect codes and mail are counted in Firestore instead.
 */
export function limitRequestRate(): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: MAX_REQUESTS_PER_MINUTE,
    legacyHeaders: false,
    standardHeaders: true,
    keyGenerator: getCallerKey,
    handler: (_request, _response, next) =>
      next(new ApiError('rate-limited', `more than ${MAX_REQUESTS_PER_MINUTE} requests a minute`)),
  });
}
