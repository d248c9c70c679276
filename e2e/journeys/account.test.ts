import { TEST_PASSWORD } from '@sparegryde/dev/test-users';
import { expect, test } from 'vitest';
import { enterMailedCode, openMeRow, showDevMenu } from '../support/account-page';
import { createUniqueEmail, signInWithPassword } from '../support/auth-emulator';
import { pressButton, signIn } from '../support/browser';
import { getDinnerCard, getDinnerCards, waitForPlan } from '../support/plan-page';
import { readMailedCode } from '../support/read-mailed-code';
import { openScopedApp } from '../support/scoped-app';
import { startScopedBackend } from '../support/scoped-backend';

const FREE_DINNER_COUNT = 3;

test('a purchase gives the full plan at once, and a lapse locks it again', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const page = await openScopedApp({ backend, email: (await backend.createUser()).email });
  await showDevMenu(page);

  await getDinnerCard(page, 0).getByRole('button', { name: 'Swap:' }).click();
  await pressButton(page, 'Start 7-day free trial');
  await expect.poll(() => getDinnerCards(page).count()).toBeGreaterThan(FREE_DINNER_COUNT);

  await pressButton(page, 'Dev menu');
  await pressButton(page, 'Lapse');
  await page.getByText('Tier: free').waitFor();
  await pressButton(page, 'Close');
  await expect.poll(() => getDinnerCards(page).count()).toBe(FREE_DINNER_COUNT);

  await page.getByRole('tab', { name: 'Shop' }).click();
  await pressButton(page, 'See subscriptions');
  await page.getByRole('button', { name: 'Subscribe to Pro' }).waitFor();
});

test('a forgotten password is replaced after a code sign-in, which ends the other session', async () => {
  const backend = await startScopedBackend();
  const email = createUniqueEmail();
  await backend.services.auth.createUser({ email, password: TEST_PASSWORD });
  const otherPage = await openScopedApp({ backend, email });
  const page = await openScopedApp({ backend });

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await page.getByText('Check your e-mail').waitFor();
  await enterMailedCode(page, readMailedCode(backend, email));
  await page.locator('input[autocomplete="new-password"]').fill('another-password');
  await pressButton(page, 'Save password');
  await page.getByText('Your password is saved').waitFor();

  await expect(signInWithPassword(email, 'another-password')).resolves.toBeTypeOf('string');
  await otherPage.reload();
  await otherPage.getByRole('button', { name: 'Create a free account' }).waitFor();
});

test("the next user of a phone gets none of the first user's data", async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const firstUser = await backend.createUser({ tier: 'pro', displayName: 'Gertrud' });
  const secondUser = await backend.createUser();
  const page = await openScopedApp({ backend, email: firstUser.email });
  const readStorage = (): Promise<string> => page.evaluate('JSON.stringify(localStorage)');
  await waitForPlan(page);
  expect(await readStorage()).toContain('Gertrud');

  await openMeRow(page, 'Account');
  await pressButton(page, 'Sign out');
  await signIn(page, secondUser.email);
  await waitForPlan(page);

  expect(await getDinnerCards(page).count()).toBe(FREE_DINNER_COUNT);
  expect(await readStorage()).not.toMatch(new RegExp(`Gertrud|${firstUser.userId}`));
});
