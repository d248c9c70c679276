import { expect, test } from 'vitest';
import { getDinnerCard } from '../support/plan-page';
import { openScopedApp } from '../support/scoped-app';
import { startScopedBackend } from '../support/scoped-backend';

test('acceptance check 3: Swap opens the paywall with three tiers for a free user', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'free' });
  const page = await openScopedApp({ backend, email: user.email });

  await getDinnerCard(page, 0).getByRole('button', { name: 'Swap:' }).click();

  for (const tierName of [/^Pro/, /^Student/, /^Family/]) {
    await expect.poll(() => page.getByRole('radio', { name: tierName }).isVisible()).toBe(true);
  }
});
