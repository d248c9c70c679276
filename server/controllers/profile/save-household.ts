import { ingredientMap } from '@sparegryde/catalog/ingredients';
import type { EndpointRequest } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { Profile, saveHouseholdEndpoint } from '@sparegryde/domain/api/profile';
import type { Person } from '@sparegryde/domain/schemas/person';
import { updateHousehold } from '../../models/households';
import { updateUser } from '../../models/users';
import type { UserContext } from '../../request-context';
import { enforceHardGoals } from '../plans/enforce-hard-goals';
import { reloadProfile } from './get-profile';

function assertKnownIngredients(persons: readonly Person[]): void {
  const unknownId = persons
    .flatMap((person) => person.excludedIngredientIds)
    .find((ingredientId) => !ingredientMap.has(ingredientId));
  if (unknownId) {
    throw new ApiError('invalid-request', `excludedIngredientIds has unknown id ${unknownId}`);
  }
}

export async function saveHousehold(
  context: UserContext,
  { settings, persons }: EndpointRequest<typeof saveHouseholdEndpoint>,
): Promise<Profile> {
  const { user, services } = context;
  assertKnownIngredients(persons);

  // Onboarding has no name field for the account: its first person is the user.
  const displayName = user.displayName || (persons[0]?.name ?? '');
  await services.database.runTransaction(async (transaction) => {
    updateUser(services.database, user.id, { ...settings, displayName }, transaction);
    updateHousehold(services.database, user.id, { persons }, transaction);
  });
  await enforceHardGoals(context, persons);
  return reloadProfile(context);
}
