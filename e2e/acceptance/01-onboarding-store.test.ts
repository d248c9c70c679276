import { expect, onTestFinished, test } from 'vitest';
import { launchBrowser, openApp } from '../support/browser';
import { startTestBackend } from '../support/test-backend';

test('acceptance check 1: Next stays disabled until a store is selected', async () => {
  const backend = await startTestBackend();
  onTestFinished(() => backend.stop());
  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  const user = await backend.createUser({ settings: null });
  const page = await openApp(browser, { backend, email: user.email });
  const nextButton = page.getByRole('button', { name: 'Next' });

  await nextButton.click({ force: true });
  expect(await nextButton.isDisabled()).toBe(true);
  expect(await page.getByRole('heading', { name: 'Where do you shop?' }).isVisible()).toBe(true);

  await page.getByRole('checkbox', { name: 'Netto' }).click();
  await nextButton.click();
  await page.getByRole('textbox', { name: 'Postcode' }).waitFor();
});
