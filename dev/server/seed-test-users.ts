import { createPerson } from '@sparegryde/domain/portions';
import { DEFAULT_STUDENT_BUDGET_ORE } from '@sparegryde/domain/schemas/planning-settings';
import type { Services } from '@sparegryde/server/services/services';
import { getTestEmail } from '../test-users';
import { createAccount, SAMPLE_ADULTS } from './create-account';
import { seedHistory } from './seed-history';

/** Creates the test logins, unless an earlier run has. */
export async function seedTestUsers(services: Services): Promise<void> {
  const { users } = await services.auth.getUsers([{ email: getTestEmail('operator') }]);
  if (users.length > 0) return;

  await createAccount(services, { email: getTestEmail('free') });
  const proUserId = await createAccount(services, { email: getTestEmail('pro'), tier: 'pro' });
  await createAccount(services, {
    email: getTestEmail('student'),
    tier: 'student',
    settings: { isStudent: true, weeklyBudgetOre: DEFAULT_STUDENT_BUDGET_ORE },
    persons: [createPerson({ id: 'student', name: 'Freja', isChild: false, age: 22 })],
  });
  const ownerUserId = await createAccount(services, {
    email: getTestEmail('family'),
    tier: 'family',
    settings: { weeklyBudgetOre: 130_000 },
    persons: [
      ...SAMPLE_ADULTS,
      createPerson({ id: 'child-1', name: 'Alma', isChild: true, age: 9 }),
      createPerson({ id: 'child-2', name: 'Otto', isChild: true, age: 5 }),
    ],
  });
  await createAccount(services, {
    email: getTestEmail('member'),
    displayName: 'Jonas',
    settings: null,
    ownerUserId,
  });
  await createAccount(services, { email: getTestEmail('operator'), isOperator: true });
  await seedHistory(services, [proUserId, ownerUserId]);
}
