import { ApiError } from '@sparegryde/domain/api/errors';
import { ipKeyGenerator } from 'express-rate-limit';
import { incrementHourlyCount } from '../models/rate-limits';
import type { PublicContext } from '../request-context';

export const HOURLY_LIMITS = {
  codesPerRecipient: 5,
  codesPerCaller: 30,
  codeAttemptsPerCaller: 100,
  joinAttemptsPerUser: 10,
  joinAttemptsPerCaller: 40,
} as const;

type LimitName = keyof typeof HOURLY_LIMITS;

/** Counts the request against the limit for `subject`, across all instances. */
export async function enforceHourlyLimit(
  { services, nowMs }: PublicContext,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  const count = await incrementHourlyCount(services.database, `${limitName}:${subject}`, nowMs);
  if (count > HOURLY_LIMITS[limitName]) {
    throw new ApiError('rate-limited', `${limitName} is ${HOURLY_LIMITS[limitName]} an hour`);
  }
}

/** An IPv6 caller is identified by its subnet, since it can choose any address within it. */
export function enforceCallerLimit(context: PublicContext, limitName: LimitName): Promise<void> {
  return enforceHourlyLimit(context, limitName, ipKeyGenerator(context.callerAddress));
}
