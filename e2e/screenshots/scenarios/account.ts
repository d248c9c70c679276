import { renewInviteEndpoint } from '@sparegryde/domain/api/family';
import { DAY_MS } from '@sparegryde/domain/clock';
import { createUniqueEmail } from '../../support/auth-emulator';
import { enterMailedCode, openMeRow, showDevMenu } from '../../support/account-page';
import { pressButton, setServerDown } from '../../support/browser';
import { readMailedCode } from '../../support/read-mailed-code';
import type { Scenario } from '../scenario';

const BACK_BUTTON_NAME = /^(Back|Tilbage)$/;
const SUBSCRIPTION_ROW_NAME = /^(Subscription|Abonnement)$/;
const FAMILY_ROW_NAME = /^(Family invites|Familie og invitationer)$/;

export const capturePaywall: Scenario = async ({ backend, openApp, capture, localize }) => {
  const page = await openApp((await backend.createUser()).email);
  await openMeRow(page, FAMILY_ROW_NAME);
  await capture(page, 'family-locked');

  await pressButton(page, localize({ da: 'Se abonnementer', en: 'See subscriptions' }));
  await capture(page, 'paywall');

  await page.getByRole('radio', { name: localize({ da: 'Årligt', en: 'Yearly' }) }).click();
  await page.getByRole('radio', { name: /^(Student|Studie),/ }).click();
  await capture(page, 'paywall-student-yearly');

  await pressButton(page, /^(Verify that|Bekræft, at)/);
  await capture(page, 'student-email');
  const studentEmail = 'abc123@alumni.ku.dk';
  await page.getByRole('textbox').last().fill(studentEmail);
  await pressButton(page, localize({ da: 'Send kode', en: 'Send code' }));
  await page.getByText(/^(Check your|Tjek din) e-mail$/).waitFor();
  await enterMailedCode(page, readMailedCode(backend, studentEmail));
  await page.getByRole('button', { name: /^(Done|Færdig)$/ }).waitFor();
  await capture(page, 'student-verified');
  await pressButton(page, /^(Done|Færdig)$/);

  await setServerDown(page, true);
  await pressButton(page, /^(Start 7|Prøv gratis)/);
  await page.getByRole('button', { name: /^(Restore|Gendan)/ }).scrollIntoViewIfNeeded();
  await capture(page, 'paywall-unconfirmed');

  await setServerDown(page, false);
  await pressButton(page, /^(Activate|Aktivér)/);
  await page.getByText(/^(Welcome|Velkommen)/).waitFor();
  await pressButton(page, BACK_BUTTON_NAME);
  await pressButton(page, SUBSCRIPTION_ROW_NAME);
  await capture(page, 'subscription-trial');

  backend.setTime(backend.services.clock.now() + 8 * DAY_MS);
  await page.reload();
  await openMeRow(page, SUBSCRIPTION_ROW_NAME);
  await capture(page, 'subscription-lapsed');
};

export const captureOwner: Scenario = async ({ backend, openApp, capture, localize }) => {
  const owner = await backend.createUser({ tier: 'family' });
  await backend.createUser({ displayName: 'Jonas', ownerUserId: owner.userId });
  const page = await openApp(owner.email);
  await openMeRow(page, FAMILY_ROW_NAME);
  await pressButton(page, localize({ da: 'Opret invitationskode', en: 'Create invite code' }));
  await page.getByRole('button', { name: /^(Share code|Del koden)$/ }).waitFor();
  await capture(page, 'family-owner');

  await pressButton(page, BACK_BUTTON_NAME);
  await pressButton(page, localize({ da: 'Konto', en: 'Account' }));
  await capture(page, 'account');

  await pressButton(page, localize({ da: 'Slet konto', en: 'Delete account' }));
  await capture(page, 'account-deletion');

  await page.route(/account\/deletion/, (route) =>
    route.fulfill({
      status: 403,
      json: { error: { code: 'recent-sign-in-required', message: 'sign-in is too old' } },
    }),
  );
  await page.getByRole('checkbox').last().click();
  await pressButton(page, localize({ da: 'Slet min konto', en: 'Delete my account' }));
  await page.locator('input[autocomplete="current-password"]').waitFor();
  await capture(page, 'account-reauthentication');
};

export const captureCodeSignIn: Scenario = async ({ backend, openApp, capture, localize }) => {
  const owner = await backend.createUser({ tier: 'family' });
  const { invite } = await owner.call(renewInviteEndpoint, {});
  const email = createUniqueEmail();
  const page = await openApp();
  await pressButton(page, /^(Forgot|Glemt)/);
  await capture(page, 'forgot-password');

  await page.getByRole('textbox').last().fill(email);
  await pressButton(page, localize({ da: 'Send kode', en: 'Send code' }));
  await enterMailedCode(page, '000000');
  await page.getByRole('alert').waitFor();
  await capture(page, 'code-refused');

  await enterMailedCode(page, readMailedCode(backend, email));
  await page.locator('input[autocomplete="new-password"]').waitFor();
  await capture(page, 'new-password');

  await pressButton(page, localize({ da: 'Ikke nu', en: 'Not now' }));
  await pressButton(page, /invite code|invitationskode/);
  await page.getByRole('textbox', { name: /^Invit/ }).fill(invite.code);
  await capture(page, 'join-household');

  await page.getByRole('textbox').last().fill('Jonas');
  await page.keyboard.press('Enter');
  await openMeRow(page, FAMILY_ROW_NAME);
  await pressButton(page, localize({ da: 'Forlad husstanden', en: 'Leave household' }));
  await capture(page, 'family-member-leaving');
};

export const captureDevMenu: Scenario = async ({ backend, openApp, capture }) => {
  const page = await openApp((await backend.createUser()).email);
  await showDevMenu(page);
  await pressButton(page, 'Dev menu');
  await capture(page, 'dev-menu-account');

  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  await capture(page, 'dev-menu-week');
};
