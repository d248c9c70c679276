import type { getInviteEndpoint, Invite } from '@sparegryde/domain/api/family';
import type { Household } from '@sparegryde/domain/schemas/household';
import { getHousehold } from '../../models/households';
import type { Controller } from '../../routes/route';

export function findValidInvite(
  { inviteCode, inviteExpiresAt }: Household,
  nowMs: number,
): Invite | null {
  if (inviteCode === null || inviteExpiresAt === null || nowMs >= inviteExpiresAt) return null;
  return { code: inviteCode, expiresAt: inviteExpiresAt };
}

export const getInvite: Controller<typeof getInviteEndpoint> = async ({
  services,
  user,
  nowMs,
}) => ({
  invite: findValidInvite(await getHousehold(services.database, user.id), nowMs),
});
