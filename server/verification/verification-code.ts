import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import {
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_LIFETIME_MIN,
} from '@sparegryde/domain/api/account';
import { ApiError } from '@sparegryde/domain/api/errors';
import { MINUTE_MS } from '@sparegryde/domain/clock';
import type { Language } from '@sparegryde/domain/schemas/common';
import * as logger from 'firebase-functions/logger';
import { enforceCallerLimit, enforceHourlyLimit } from '../middleware/enforce-hourly-limit';
import {
  claimCodeAttempt,
  consumeVerificationCode,
  saveVerificationCode,
  type CodeKey,
} from '../models/verification-codes';
import type { PublicContext } from '../request-context';
import { composeCodeMail } from './code-mail';

const HASH_BYTE_COUNT = 32;
const SALT_BYTE_COUNT = 16;

/** There are only a million codes, so the hash must be slow to compute. */
function hashCode(code: string, salt: string): Promise<Buffer> {
  return promisify<string, string, number, Buffer>(scrypt)(code, salt, HASH_BYTE_COUNT);
}

export async function sendVerificationCode(
  context: PublicContext,
  key: CodeKey,
  { email, language }: { email: string; language: Language },
): Promise<void> {
  const { database, mailer } = context.services;
  await enforceCallerLimit(context, 'codesPerCaller');
  await enforceHourlyLimit(context, 'codesPerRecipient', email);

  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
    VERIFICATION_CODE_LENGTH,
    '0',
  );
  const salt = randomBytes(SALT_BYTE_COUNT).toString('hex');
  await saveVerificationCode(database, key, {
    salt,
    codeHash: (await hashCode(code, salt)).toString('hex'),
    expiresAt: context.nowMs + VERIFICATION_CODE_LIFETIME_MIN * MINUTE_MS,
  });

  try {
    await mailer.send({ to: email, ...composeCodeMail(key.purpose, code, language) });
  } catch (error) {
    logger.error(`sending a ${key.purpose} code failed`, error);
    throw new ApiError('mail-unavailable', 'the SMTP server did not accept the message');
  }
}

/** Uses up the code, or throws one error for a wrong, expired, exhausted or absent code alike. */
export async function redeemVerificationCode(
  context: PublicContext,
  key: CodeKey,
  code: string,
): Promise<void> {
  const { database } = context.services;
  await enforceCallerLimit(context, 'codeAttemptsPerCaller');

  const storedCode = await claimCodeAttempt(database, key, context.nowMs);
  const isRedeemed =
    storedCode !== undefined &&
    timingSafeEqual(
      await hashCode(code, storedCode.salt),
      Buffer.from(storedCode.codeHash, 'hex'),
    ) &&
    (await consumeVerificationCode(database, key, storedCode.codeHash));
  if (!isRedeemed) {
    throw new ApiError('invalid-code', 'code is wrong, expired or used up');
  }
}
