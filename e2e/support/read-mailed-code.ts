import type { TestBackend } from './test-backend';

/** Returns the code in the newest message to `recipient`. */
export function readMailedCode(backend: TestBackend, recipient: string): string {
  const code = backend.getMailMessages(recipient)[0]?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`no code was mailed to recipient=${recipient}`);
  return code;
}
