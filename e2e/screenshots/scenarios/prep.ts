import { MINUTE_MS } from '@sparegryde/domain/clock';
import type { LocalizedText } from '@sparegryde/domain/schemas/common';
import { getTimestamp } from '@sparegryde/domain/week';
import type { Locator, Page } from 'playwright-core';
import { setOffline, setServerDown } from '../../support/browser';
import type { Scenario, ScenarioContext } from '../scenario';

const MAX_WAIT_COUNT = 30;
const COMPLETE_STEP = { da: '^Færdig, ', en: '^Done, ' };
const FINISH_NIGHT = { da: '^Afslut, og', en: '^Finish and' };

interface PrepPage {
  page: Page;
  /** `pattern` is a regular expression. */
  getButton(pattern: LocalizedText): Locator;
  openTab(): Promise<void>;
  advanceClock(minuteCount: number): Promise<void>;
}

async function openPrepPage(context: ScenarioContext, email: string): Promise<PrepPage> {
  const page = await context.openApp(email);
  let offsetMs = 0;
  return {
    page,
    getButton: (pattern) =>
      page.getByRole('button', { name: new RegExp(context.localize(pattern)) }).first(),
    openTab: () => page.getByRole('tab', { name: 'Prep' }).click(),
    async advanceClock(minuteCount) {
      offsetMs += minuteCount * MINUTE_MS;
      await page.clock.setSystemTime(Date.now() + offsetMs);
      await page.waitForTimeout(600);
    },
  };
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((element) => element.scrollIntoView());
}

/** Stores the fake notifier's settings as the dev menu does, and restarts the app. */
async function restartWithDenial(
  { page, openTab }: PrepPage,
  denial: 'isPermissionDenied' | 'areExactAlarmsDenied',
): Promise<void> {
  const state = {
    isPermissionDenied: false,
    areExactAlarmsDenied: false,
    isRealNotifierSelected: false,
    [denial]: true,
  };
  await page.evaluate(
    (value) => localStorage.setItem('device/dev-notifier', value),
    JSON.stringify({ state, version: 1 }),
  );
  await page.reload();
  await openTab();
}

/** Completes steps without letting time pass, until the cook has to wait. */
async function completeAvailableSteps({ getButton }: PrepPage, maxCount = Infinity): Promise<void> {
  for (
    let count = 0;
    count < maxCount && (await getButton(COMPLETE_STEP).isVisible());
    count += 1
  ) {
    await getButton(COMPLETE_STEP).click();
  }
}

export const capturePrepNight: Scenario = async (context) => {
  const { backend, capture, localize } = context;
  await backend.importFlyers();
  backend.setTime(getTimestamp('2027-01-11', 17));
  const user = await backend.createUser({ tier: 'pro' });
  const prepPage = await openPrepPage(context, user.email);
  const { page, getButton, openTab, advanceClock } = prepPage;

  await openTab();
  await getButton({ da: '^Start prep', en: '^Start prep' }).waitFor();
  await capture(page, 'prep-overview');
  await getButton({ da: '^Ingredienser', en: '^Ingredients' }).click();
  await scrollToHeading(page, localize({ da: 'Find frem', en: 'Set out' }));
  await capture(page, 'prep-supplies');
  await scrollToHeading(page, localize({ da: 'Tidsplan', en: 'Timeline' }));
  await capture(page, 'prep-timeline');

  await getButton({ da: '^Start prep', en: '^Start prep' }).click();
  await getButton(COMPLETE_STEP).waitFor();
  await completeAvailableSteps(prepPage, 3);
  await advanceClock(3);
  await capture(page, 'prep-cooking');
  await getButton({ da: '^Forrige trin', en: '^Previous step' }).click();
  await capture(page, 'prep-earlier-step');
  await getButton({ da: '^Til det aktuelle', en: '^To the current' }).click();
  await completeAvailableSteps(prepPage);
  await capture(page, 'prep-waiting');
  await getButton({ da: '^Timer til', en: '^Timer for' }).click();
  await capture(page, 'prep-timer-sheet');
  await getButton({ da: '^Luk$', en: '^Close$' }).click();

  await getButton({ da: '^Sæt på pause', en: '^Pause$' }).click();
  await capture(page, 'prep-paused');
  await getButton({ da: '^Afslut prep', en: '^End prep' }).click();
  await capture(page, 'prep-end-early');
  await getButton({ da: '^Fortsæt madlavningen', en: '^Keep cooking' }).click();
  await getButton({ da: '^Fortsæt$', en: '^Resume$' }).click();
  await advanceClock(13);
  await capture(page, 'prep-alarm');

  await setOffline(page, true);
  for (let waitCount = 0; waitCount < MAX_WAIT_COUNT; waitCount += 1) {
    if (await getButton(FINISH_NIGHT).isVisible()) break;
    await completeAvailableSteps(prepPage);
    await advanceClock(15);
  }
  await capture(page, 'prep-all-cooked');
  await getButton(FINISH_NIGHT).click();
  await capture(page, 'prep-labels');
  await getButton({ da: '^Tilbage', en: '^Back$' }).click();
  await capture(page, 'prep-offline');
  await page.getByRole('radio', { name: /1 ·/ }).click();
  await capture(page, 'prep-done');

  await setOffline(page, false);
  await page.getByRole('tab').first().click();
  await getButton({ da: '^onsdag 13', en: '^Wednesday 13' }).click();
  await capture(page, 'plan-after-prep-night');
};

export const capturePrepPermissions: Scenario = async (context) => {
  const { backend, capture } = context;
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'pro' });
  const prepPage = await openPrepPage(context, user.email);
  const { page, getButton } = prepPage;

  await restartWithDenial(prepPage, 'areExactAlarmsDenied');
  await getButton({ da: '^Start prep', en: '^Start prep' }).waitFor();
  await capture(page, 'prep-exact-alarms-denied');
  await getButton({ da: '^Start prep', en: '^Start prep' }).click();
  await getButton(COMPLETE_STEP).click();
  await restartWithDenial(prepPage, 'isPermissionDenied');
  await getButton({ da: '^Åbn indstillinger', en: '^Open settings' }).waitFor();
  await capture(page, 'prep-permission-denied');
};

export const capturePrepWithoutPlan: Scenario = async (context) => {
  const { backend, capture } = context;
  const freeUser = await backend.createUser();
  const lockedPage = await openPrepPage(context, freeUser.email);
  await lockedPage.openTab();
  await capture(lockedPage.page, 'prep-locked');

  const paidUser = await backend.createUser({ tier: 'pro' });
  const { page, getButton, openTab } = await openPrepPage(context, paidUser.email);
  await openTab();
  await getButton({ da: '^Åbn madplanen', en: '^Open the plan' }).waitFor();
  await capture(page, 'prep-no-plan');

  await page.getByRole('tab').first().click();
  await setServerDown(page, true);
  await openTab();
  await getButton({ da: '^Prøv igen', en: '^Try again' }).waitFor();
  await capture(page, 'prep-error');
};

export const captureDishTimer: Scenario = async (context) => {
  const { backend, capture, localize } = context;
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'pro' });
  const { page, getButton, openTab } = await openPrepPage(context, user.email);

  await openTab();
  await page
    .getByText(localize({ da: 'Aftensmad · ', en: 'Dinner · ' }))
    .locator('visible=true')
    .last()
    .click();
  await page.getByRole('radio', { name: localize({ da: 'Trin', en: 'Steps' }) }).click();
  await getButton({ da: '^Start timer', en: '^Start timer' }).click();
  await page.getByRole('timer').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture(page, 'prep-dish-timer');
};
