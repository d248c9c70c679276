import { z } from 'zod';
import { languageSchema } from '../schemas/common';
import { emailSchema } from '../schemas/credentials';
import { defineEndpoint } from './endpoint';
import { profileSchema } from './profile';

export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_LIFETIME_MIN = 10;

const verificationCodeSchema = z.string().length(VERIFICATION_CODE_LENGTH).regex(/^\d+$/);
const codeRequestSchema = z.strictObject({ email: emailSchema, language: languageSchema });

/** Mails a code to any address, so the reply is the same whether or not an account exists. */
export const requestSignInCodeEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/sign-in-code',
  access: 'public',
  requestSchema: codeRequestSchema,
  responseSchema: z.object({}),
});

/** Exchanges a mailed code for a custom token, and creates the account if there is none. */
export const issueTokenEndpoint = defineEndpoint({
  functionName: 'issueToken',
  method: 'POST',
  path: '/',
  access: 'public',
  requestSchema: z.strictObject({ email: emailSchema, code: verificationCodeSchema }),
  responseSchema: z.object({
    customToken: z.string(),
    /** True when the address was unverified, so its password and other sessions were revoked. */
    isPasswordRevoked: z.boolean(),
  }),
});

export const requestStudentCodeEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/student/code',
  access: 'user',
  requestSchema: codeRequestSchema,
  responseSchema: z.object({}),
});

export const verifyStudentEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/student/verification',
  access: 'user',
  requestSchema: z.strictObject({ code: verificationCodeSchema }),
  responseSchema: profileSchema,
});

export const exportAccountEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/account/export',
  access: 'user',
  requestSchema: z.strictObject({}),
  responseSchema: z.object({
    exportedAt: z.iso.datetime(),
    email: z.string().nullable(),
    /** The user's documents by collection name. */
    collections: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
  }),
});

/** Requires a sign-in within the last five minutes. Safe to repeat after a failure. */
export const deleteAccountEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/account/deletion',
  access: 'user',
  requestSchema: z.strictObject({}),
  responseSchema: z.object({}),
});
