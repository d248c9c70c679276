import { isHouseholdOwner, resolveTier } from '@sparegryde/domain/access';
import type { Profile } from '@sparegryde/domain/api/profile';
import { findPlanningSettings } from '@sparegryde/domain/schemas/planning-settings';
import type { User } from '@sparegryde/domain/schemas/user';
import { getHousehold } from '../../models/households';
import { getUser } from '../../models/users';
import type { UserContext } from '../../request-context';

function describeSubscription(user: User): Profile['subscription'] {
  if (user.tierExpiresAt === null) return null;
  return {
    tier: user.tier,
    period: user.billingPeriod,
    expiresAt: user.tierExpiresAt,
    trialEndsAt: user.trialEndsAt,
  };
}

export async function getProfile({ services, user, token, nowMs }: UserContext): Promise<Profile> {
  const { database } = services;
  const household = await getHousehold(database, user.householdId);
  const members = await Promise.all(
    household.memberUserIds.map((userId) =>
      userId === user.id ? user : getUser(database, userId),
    ),
  );
  const owner = members.find((member) => member.id === household.ownerUserId);

  return {
    userId: user.id,
    email: token.email ?? null,
    displayName: user.displayName,
    tier: resolveTier(user, nowMs),
    subscription: describeSubscription(user),
    isStudentVerified: user.studentVerifiedAt !== null,
    householdId: household.id,
    isHouseholdOwner: isHouseholdOwner(user),
    members: members.map((member) => ({
      userId: member.id,
      displayName: member.displayName,
      isOwner: member === owner,
    })),
    settings: owner ? findPlanningSettings(owner) : null,
    persons: household.persons,
  };
}

/** Returns the profile after a write, when `context.user` is out of date. */
export async function reloadProfile(context: UserContext): Promise<Profile> {
  const user = await getUser(context.services.database, context.user.id);
  return getProfile({ ...context, user });
}
