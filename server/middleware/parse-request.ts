import type { Endpoint, EndpointRequest } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { Request, RequestHandler } from 'express';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
const MAX_REPORTED_ISSUE_COUNT = 5;

/** Cloud Functions parses the body before Express runs, and keeps its bytes in `rawBody`. */
export function limitBodySize({ maxBodyBytes = DEFAULT_MAX_BODY_BYTES }: Endpoint): RequestHandler {
  return (request: Request & { rawBody?: Buffer }, _response, next) => {
    const byteCount = request.rawBody?.length ?? 0;
    if (byteCount > maxBodyBytes) {
      throw new ApiError(
        'payload-too-large',
        `request body must be at most ${maxBodyBytes} bytes, received ${byteCount}`,
      );
    }
    next();
  };
}

export function parseRequest<T extends Endpoint>(
  endpoint: T,
  request: Request,
): EndpointRequest<T> {
  const input: unknown = endpoint.method === 'GET' ? request.query : (request.body ?? {});
  const result = endpoint.requestSchema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(({ path, message }) => `${path.join('.') || 'request'}: ${message}`);
    throw new ApiError('invalid-request', issues.join('; '));
  }
  return result.data as EndpointRequest<T>;
}
