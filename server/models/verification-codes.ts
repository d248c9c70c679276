import { timestampSchema } from '@sparegryde/domain/schemas/common';
import { z } from 'zod';
import { hashText } from '../hash';
import { defineCollection, deleteAtSchema, type Database } from './collection';

const MAX_CODE_ATTEMPT_COUNT = 5;

const verificationCodeSchema = z.object({
  schemaVersion: z.literal(1),
  salt: z.string(),
  codeHash: z.string(),
  attemptCount: z.int(),
  expiresAt: timestampSchema,
  deleteAt: deleteAtSchema,
});
type VerificationCode = z.infer<typeof verificationCodeSchema>;

/** `subject` is the e-mail address for `sign-in` and the user id for `student`. */
export interface CodeKey {
  purpose: 'sign-in' | 'student';
  subject: string;
}

export const verificationCodeCollection = defineCollection(
  'verificationCodes',
  verificationCodeSchema,
);

function getDocumentId({ purpose, subject }: CodeKey): string {
  return hashText(`${purpose}:${subject}`);
}

/** Replaces any earlier code for `key`. */
export async function saveVerificationCode(
  database: Database,
  key: CodeKey,
  fields: Pick<VerificationCode, 'salt' | 'codeHash' | 'expiresAt'>,
): Promise<void> {
  await verificationCodeCollection
    .getDocumentReference(database, getDocumentId(key))
    .set({ ...fields, schemaVersion: 1, attemptCount: 0, deleteAt: new Date(fields.expiresAt) });
}

/** Uses one attempt and returns the code, or undefined when it is absent, expired or exhausted. */
export function claimCodeAttempt(
  database: Database,
  key: CodeKey,
  nowMs: number,
): Promise<VerificationCode | undefined> {
  const reference = verificationCodeCollection.getDocumentReference(database, getDocumentId(key));
  return database.runTransaction(async (transaction) => {
    const code = (await transaction.get(reference)).data();
    if (!code || nowMs >= code.expiresAt || code.attemptCount >= MAX_CODE_ATTEMPT_COUNT) {
      return undefined;
    }
    transaction.update(reference, { attemptCount: code.attemptCount + 1 });
    return code;
  });
}

/** Deletes the code, and returns false when another request has used or replaced it. */
export function consumeVerificationCode(
  database: Database,
  key: CodeKey,
  codeHash: string,
): Promise<boolean> {
  const reference = verificationCodeCollection.getDocumentReference(database, getDocumentId(key));
  return database.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).data()?.codeHash !== codeHash) return false;
    transaction.delete(reference);
    return true;
  });
}
