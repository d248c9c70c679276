import type { LocalizedText } from '@sparegryde/domain/schemas/common';
import type { Page } from 'playwright-core';
import { setOffline } from '../../support/browser';
import type { Scenario, ScenarioContext } from '../scenario';

const BACK = { da: 'Tilbage', en: 'Back' };
const HOUSEHOLD = { da: 'Husstand', en: 'Household' };
const STORES = { da: 'Butikker', en: 'Stores' };

interface SettingsPage {
  page: Page;
  pressLocalizedButton: (name: LocalizedText) => Promise<void>;
}

async function openSettings(
  { openApp, localize }: ScenarioContext,
  email: string,
): Promise<SettingsPage> {
  const page = await openApp(email);
  const pressLocalizedButton = (name: LocalizedText): Promise<void> =>
    page.getByRole('button', { name: localize(name), exact: true }).click();
  await page.getByRole('tab', { name: localize({ da: 'Mig', en: 'Me' }), exact: true }).click();
  await pressLocalizedButton({ da: 'Indstillinger', en: 'Settings' });
  return { page, pressLocalizedButton };
}

export const captureSettings: Scenario = async (context) => {
  const { backend, capture } = context;
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'pro' });
  const { page, pressLocalizedButton } = await openSettings(context, user.email);
  await capture(page, 'settings');

  await pressLocalizedButton({ da: 'Notifikationer', en: 'Notifications' });
  await capture(page, 'settings-notifications');
  await pressLocalizedButton(BACK);

  await pressLocalizedButton({ da: 'Om Sparegryde', en: 'About Sparegryde' });
  await capture(page, 'about');
  await pressLocalizedButton({ da: 'Licenser', en: 'Licences' });
  await capture(page, 'about-licences');
  await pressLocalizedButton(BACK);
  await pressLocalizedButton(BACK);

  await pressLocalizedButton(HOUSEHOLD);
  await page.getByRole('button', { name: 'Jonas' }).click();
  await pressLocalizedButton({ da: 'Fjern Jonas', en: 'Remove Jonas' });
  await capture(page, 'settings-remove-person');
  await pressLocalizedButton({ da: 'Fjern', en: 'Remove' });
  await page.getByRole('heading', { name: context.localize(HOUSEHOLD) }).waitFor();
  await capture(page, 'settings-household');

  await pressLocalizedButton(STORES);
  await page.getByRole('checkbox', { name: 'Bilka' }).click();
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await capture(page, 'settings-stores');
  await setOffline(page, true);
  await page.getByRole('checkbox', { name: 'Netto' }).scrollIntoViewIfNeeded();
  await pressLocalizedButton(BACK);
  await capture(page, 'settings-unsaved-offline');
};

export const captureMemberSettings: Scenario = async (context) => {
  const { backend, capture } = context;
  const owner = await backend.createUser({ tier: 'family' });
  const member = await backend.createUser({ ownerUserId: owner.userId, displayName: 'Jonas' });
  const { page, pressLocalizedButton } = await openSettings(context, member.email);
  await pressLocalizedButton(HOUSEHOLD);
  await capture(page, 'settings-household-member');
  await pressLocalizedButton({ da: 'Budget', en: 'Budget' });
  await capture(page, 'settings-budget-member');
};
