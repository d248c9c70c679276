import type { Scenario } from '../scenario';

export const captureAuth: Scenario = async ({ openApp, capture, localize }) => {
  const page = await openApp();
  const signInButton = page.getByRole('button', {
    name: localize({ da: 'Log ind', en: 'Sign in' }),
    exact: true,
  });
  await signInButton.waitFor();
  await capture(page, 'sign-in');

  await page.getByRole('textbox', { name: 'E-mail' }).fill('unknown@sparegryde.test');
  await page.locator('input[autocomplete="current-password"]').fill('wrong-password');
  await signInButton.click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'sign-in-refused');

  await page.getByRole('button', { name: localize({ da: 'Opret en', en: 'Create a' }) }).click();
  await capture(page, 'sign-up');

  await page.locator('input[autocomplete="new-password"]').press('Enter');
  await capture(page, 'sign-up-invalid');
};
