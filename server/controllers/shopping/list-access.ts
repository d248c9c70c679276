import { ApiError } from '@sparegryde/domain/api/errors';
import type { ListAddress } from '@sparegryde/domain/schemas/shopping-list';
import type { User } from '@sparegryde/domain/schemas/user';

export function assertMembership(user: User, { householdId }: ListAddress): void {
  if (user.householdId !== householdId) {
    throw new ApiError(
      'membership-required',
      `user is not a member of the household (householdId=${householdId})`,
    );
  }
}
