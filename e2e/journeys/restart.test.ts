import { randomUUID } from 'node:crypto';
import { PORTS } from '@sparegryde/dev/addresses';
import { TEST_PASSWORD } from '@sparegryde/dev/test-users';
import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchBrowser, openApp } from '../support/browser';
import { startTestBackend, type TestBackend } from '../support/test-backend';

let backend: TestBackend;
let browser: Browser;

beforeAll(async () => {
  backend = await startTestBackend();
  browser = await launchBrowser();
});

afterAll(async () => {
  await browser.close();
  await backend.stop();
});

test('a new account and its onboarding draft outlast a restart', async () => {
  const page = await openApp(browser, { backend });
  await page.getByRole('button', { name: 'Create a free account' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(`${randomUUID()}@sparegryde.test`);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('checkbox', { name: 'Lidl' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('textbox', { name: 'Postcode' }).fill('2100');

  await page.reload();

  expect(await page.getByRole('textbox', { name: 'Postcode' }).inputValue()).toBe('2100');
});

test('a returning user reaches the tabs while no request gets a response', async () => {
  const user = await backend.createUser();
  const page = await openApp(browser, { backend, email: user.email });
  const planTab = page.getByRole('tab', { name: 'Plan', exact: true });
  await planTab.waitFor();
  // A route that is never continued leaves its request pending.
  await page.route(new RegExp(`:(${PORTS.auth}|${PORTS.functions})/`), () => undefined);

  await page.reload();

  await expect.poll(() => planTab.isVisible()).toBe(true);
});
