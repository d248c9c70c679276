import { createHash } from 'node:crypto';

/** Returns the first `length` hexadecimal digits of the SHA-256 of `value` as JSON. */
export function createJsonHash(value: unknown, length = 20): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, length);
}
