import { createHash } from 'node:crypto';

/** Returns the SHA-256 of `text` as hexadecimal digits. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Returns the first `length` digits of the hash of `value` as JSON. */
export function createJsonHash(value: unknown, length = 20): string {
  return hashText(JSON.stringify(value)).slice(0, length);
}
