import type { Page } from 'playwright-core';
import { onTestFinished } from 'vitest';
import { launchBrowser, openApp, type OpenAppOptions } from './browser';

/** Opens the app in a browser that is closed when the current test ends. */
export async function openScopedApp(options: OpenAppOptions): Promise<Page> {
  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  return openApp(browser, options);
}
