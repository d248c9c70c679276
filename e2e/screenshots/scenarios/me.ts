import { seedHistory } from '@sparegryde/dev/server/seed-history';
import type { LocalizedText } from '@sparegryde/domain/schemas/common';
import type { Locator, Page } from 'playwright-core';
import { setOffline, setServerDown } from '../../support/browser';
import { getDinnerCards, openDish } from '../../support/plan-page';
import { loadPlan } from '../../support/plans';
import { TEST_START_MS } from '../../support/test-backend';
import type { Scenario, ScenarioContext } from '../scenario';

const HISTORY = { da: 'Tidligere madplaner', en: 'Plan history' };
const ALERTS = { da: 'Prisalarmer', en: 'Price alerts' };
const ADD_ITEM = { da: 'Tilføj en vare', en: 'Add an item' };
const BACK = { da: 'Tilbage', en: 'Back' };
const RETRY = { da: 'Prøv igen', en: 'Try again' };

interface MePage {
  page: Page;
  getButton(name: LocalizedText): Locator;
  waitForText(text: LocalizedText): Promise<void>;
}

async function openMe({ openApp, localize }: ScenarioContext, email: string): Promise<MePage> {
  const page = await openApp(email);
  await page.getByRole('tab', { name: localize({ da: 'Mig', en: 'Me' }) }).click();
  return {
    page,
    getButton: (name) => page.getByRole('button', { name: localize(name), exact: true }).last(),
    waitForText: (text) =>
      page.getByText(localize(text)).filter({ visible: true }).first().waitFor(),
  };
}

export const captureSeededMe: Scenario = async (context) => {
  const { backend, capture, localize } = context;
  const user = await backend.createUser({ tier: 'family' });
  await backend.importFlyers();
  await seedHistory(backend.services, [user.userId]);
  await loadPlan(user);
  const { page, getButton, waitForText } = await openMe(context, user.email);
  await waitForText({ da: 'Sparet på tilbud', en: 'Saved with deals' });
  await capture(page, 'me');
  await getButton({ da: 'Studiepris', en: 'Student price' }).scrollIntoViewIfNeeded();
  await capture(page, 'me-menu');

  await getButton(HISTORY).click();
  await capture(page, 'history');
  await page.getByText(localize({ da: 'Uge 53', en: 'Week 53' })).click();
  await waitForText({ da: 'som de var', en: 'as they were' });
  await capture(page, 'history-week');
  await openDish(getDinnerCards(page).filter({ visible: true }).first());
  await capture(page, 'history-dish');
  await getButton(BACK).click();
  await getButton(BACK).click();
  await getButton(BACK).click();

  await getButton(ALERTS).click();
  await capture(page, 'alerts');
  await page.getByRole('button', { name: localize({ da: 'Laks', en: 'Salmon' }) }).click();
  await capture(page, 'alert-editor');
  await getButton(BACK).click();
  await getButton(ADD_ITEM).click();
  await waitForText({ da: 'Ofte på din liste', en: 'Often on your list' });
  await capture(page, 'alert-picker');
  await page.getByRole('textbox').fill('gule');
  await getButton({ da: 'Gulerødder', en: 'Carrots' }).click();
  await page.getByRole('textbox').fill('12,505');
  await setOffline(page, true);
  await getButton({ da: 'Gem prisalarm', en: 'Save alert' }).click();
  await capture(page, 'alert-editor-invalid-offline');

  await setOffline(page, false);
  await page.getByRole('textbox').fill('4 kr');
  await getButton({ da: 'Gem prisalarm', en: 'Save alert' }).click();
  await waitForText({ da: 'Over dine 4,00', en: 'Above your 4,00' });
  await setOffline(page, true);
  await capture(page, 'alerts-offline');
};

export const captureEmptyMe: Scenario = async (context) => {
  const { backend, capture } = context;
  const user = await backend.createUser({
    tier: 'pro',
    displayName: 'Anne-Katrine Vestergaard Christoffersen',
  });
  const { page, getButton, waitForText } = await openMe(context, user.email);
  await waitForText({ da: 'starter her', en: 'start here' });
  await capture(page, 'me-empty');
  await getButton(HISTORY).click();
  await capture(page, 'history-empty');
  await getButton(BACK).click();
  await getButton(ALERTS).click();
  await capture(page, 'alerts-empty');
};

export const captureUnavailableMe: Scenario = async ({ backend, openApp, capture, localize }) => {
  const page = await openApp((await backend.createUser({ tier: 'pro' })).email);
  const meTab = page.getByRole('tab', { name: localize({ da: 'Mig', en: 'Me' }) });
  await meTab.waitFor();
  // A route without a response keeps the request pending.
  await page.route('**/history', () => undefined);
  await meTab.click();
  await capture(page, 'me-loading');
  await page.getByRole('button', { name: localize(HISTORY) }).click();
  await capture(page, 'history-loading');

  await setServerDown(page, true);
  await page.reload();
  await meTab.click();
  await page
    .getByRole('button', { name: localize(RETRY) })
    .last()
    .waitFor();
  await capture(page, 'me-error');
  await page.getByRole('button', { name: localize(HISTORY) }).click();
  await capture(page, 'history-error');
};

export const captureLapsedMe: Scenario = async (context) => {
  const { backend, capture } = context;
  const user = await backend.createUser({ tier: 'pro', tierExpiresAt: TEST_START_MS - 1 });
  const { page, getButton } = await openMe(context, user.email);
  await capture(page, 'me-locked');
  await getButton(HISTORY).click();
  await capture(page, 'history-locked');
  await getButton(BACK).click();
  await getButton(ALERTS).click();
  await capture(page, 'alerts-locked');
};
