import { PORTS, PROJECT_ID } from '@sparegryde/dev/addresses';
import { getChromiumPath } from '@sparegryde/dev/stack/prerequisites';
import { TEST_PASSWORD } from '@sparegryde/dev/test-users';
import type { Language } from '@sparegryde/domain/schemas/common';
import { REGION } from '@sparegryde/server/region';
import { chromium, type Browser, type Page } from 'playwright-core';
import type { TestBackend } from './test-backend';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const FUNCTIONS_URL_PATTERN = new RegExp(`^http://[^/]+/${PROJECT_ID}/${REGION}`);
const ACTION_TIMEOUT_MS = 45_000;
const LOAD_TIMEOUT_MS = 180_000;

export interface OpenAppOptions {
  /** Receives the app's requests. Without it, they go to the Functions emulator. */
  backend?: TestBackend;
  /** Signs in with this address and `TEST_PASSWORD`. */
  email?: string;
  language?: Language;
  previewUrl?: string;
  deviceScaleFactor?: number;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: getChromiumPath(),
    // The caller closes the browser after it has stopped everything else.
    handleSIGINT: false,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
    ],
  });
}

export async function signIn(page: Page, email: string): Promise<void> {
  const passwordField = page.locator('input[autocomplete="current-password"]');
  await page.locator('input[autocomplete="email"]').fill(email);
  await passwordField.fill(TEST_PASSWORD);
  await passwordField.press('Enter');
  await passwordField.waitFor({ state: 'detached' });
}

/** Opens the preview as a new phone: each call has its own storage and session. */
export async function openApp(browser: Browser, options: OpenAppOptions = {}): Promise<Page> {
  const {
    backend,
    email,
    language = 'en',
    previewUrl = process.env.PREVIEW_URL ?? `http://localhost:${PORTS.expo}`,
  } = options;
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: options.deviceScaleFactor,
    hasTouch: true,
    locale: language === 'da' ? 'da-DK' : 'en-GB',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Metro's hot reloading would restart the app in the middle of a run.
  await context.routeWebSocket(/./, () => undefined);
  if (backend) {
    await context.route(FUNCTIONS_URL_PATTERN, (route) =>
      route.continue({
        url: route.request().url().replace(FUNCTIONS_URL_PATTERN, backend.baseUrl),
      }),
    );
  }

  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`uncaught error in the app: ${error.stack}`));
  await page.goto(previewUrl, { timeout: LOAD_TIMEOUT_MS });
  if (email) await signIn(page, email);
  return page;
}

/** Makes the functions unreachable for `page` while the device stays online. */
export async function setServerDown(page: Page, isDown: boolean): Promise<void> {
  await (isDown
    ? page.route(FUNCTIONS_URL_PATTERN, (route) => route.abort())
    : page.unroute(FUNCTIONS_URL_PATTERN));
}

/** Switches airplane mode. NetInfo listens for the Network Information API's change event. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await setServerDown(page, isOffline);
  await page.context().setOffline(isOffline);
  await page.evaluate('navigator.connection.dispatchEvent(new Event("change"))');
}

/** Presses the last button named `name`, which is the one in the topmost screen or sheet. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}
