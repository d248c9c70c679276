import type { Tier, User } from '@sparegryde/domain/schemas/user';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Services } from './services/services';

export interface PublicContext {
  services: Services;
  nowMs: number;
  /** The caller's IP address. */
  callerAddress: string;
}

export interface UserContext extends PublicContext {
  token: DecodedIdToken;
  user: User;
  /** The tier in effect at `nowMs`. */
  tier: Tier;
}
