import { ingredients } from '@sparegryde/catalog/ingredients';
import { SAMPLE_ADULTS, SAMPLE_SETTINGS } from '@sparegryde/dev/server/create-account';
import { setFeedbackEndpoint } from '@sparegryde/domain/api/plan';
import { saveHouseholdEndpoint } from '@sparegryde/domain/api/profile';
import { createPerson } from '@sparegryde/domain/portions';
import { ALLERGENS } from '@sparegryde/domain/schemas/ingredient';
import { getTimestamp } from '@sparegryde/domain/week';
import type { Locator, Page, Route } from 'playwright-core';
import { setOffline, setServerDown, signIn } from '../../support/browser';
import { getDinnerCard, openDish, swipeLeft, waitForPlan } from '../../support/plan-page';
import type { Scenario } from '../scenario';

const TOAST_DURATION_MS = 7500;

function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name }).first();
}

export const capturePaidPlan: Scenario = async ({ backend, openApp, capture, localize }) => {
  await backend.importFlyers();
  const page = await openApp((await backend.createUser({ tier: 'pro' })).email);
  await waitForPlan(page);
  await capture(page, 'plan');

  await getButton(page, localize({ da: 'tirsdag 12', en: 'Tuesday 12' })).click();
  await getButton(
    page.getByTestId('day-1'),
    localize({ da: 'Muligheder for', en: 'Actions for' }),
  ).click();
  await swipeLeft(page, getDinnerCard(page, 1));
  await capture(page, 'plan-actions');

  await getButton(page, localize({ da: 'Tilpas onsdag', en: 'Options for Wednesday' })).click();
  await getButton(page, localize({ da: 'Øg', en: 'Increase' })).click();
  await capture(page, 'plan-day-options');
  await page.getByRole('switch').first().click();
  await getButton(page, localize({ da: 'Gem', en: 'Save' })).click();

  await getButton(getDinnerCard(page, 0), localize({ da: 'Byt:', en: 'Swap:' })).click();
  await page.getByTestId('swap-alternative').first().waitFor();
  await capture(page, 'plan-swap');
  await page.getByTestId('swap-alternative').last().click();

  await getButton(page, localize({ da: 'Billigste uge', en: 'Cheapest week' })).click();
  await page.getByText(localize({ da: 'med den billigste uge', en: 'saves you' })).waitFor();
  await capture(page, 'plan-cheapest');
  await page.waitForTimeout(TOAST_DURATION_MS);

  await getButton(page, localize({ da: 'Ny plan', en: 'New plan' })).click();
  await capture(page, 'plan-regenerate');
  await getButton(page, localize({ da: 'Annuller', en: 'Cancel' })).click();

  await setOffline(page, true);
  await capture(page, 'plan-offline');
};

export const captureDish: Scenario = async ({ backend, openApp, capture, localize }) => {
  await backend.importFlyers(['lidl']);
  const child = createPerson({ id: 'child-1', name: 'Alma', isChild: true, age: 5 });
  const user = await backend.createUser({ tier: 'family', persons: [...SAMPLE_ADULTS, child] });
  const page = await openApp(user.email);
  await waitForPlan(page);
  await capture(page, 'plan-notices');

  await getButton(page, localize({ da: 'Bag om planen', en: 'Why this plan' })).click();
  await page.getByText(localize({ da: 'Én butik færre', en: 'One store fewer' })).waitFor();
  await capture(page, 'plan-reasons');
  await page.mouse.wheel(0, 1000);
  await capture(page, 'plan-reasons-deals');
  await getButton(page, localize({ da: 'Tilbage', en: 'Back' })).click();

  await openDish(getDinnerCard(page, 0));
  await capture(page, 'dish-ingredients');
  const tabs = {
    steps: { da: 'Trin', en: 'Steps' },
    nutrition: { da: 'Næring', en: 'Nutrition' },
    price: { da: 'Pris', en: 'Price' },
  };
  for (const [tabName, label] of Object.entries(tabs)) {
    await page.getByRole('radio', { name: localize(label) }).click();
    await page.mouse.wheel(0, tabName === 'steps' ? 330 : 0);
    await capture(page, `dish-${tabName}`);
  }
};

export const captureDishPreferences: Scenario = async ({ backend, openApp, capture, localize }) => {
  await backend.importFlyers();
  const user = await backend.createUser();
  await user.call(setFeedbackEndpoint, { recipeId: 'danish-meatballs', isLiked: true });
  await user.call(setFeedbackEndpoint, { recipeId: 'apple-overnight-oats', isLiked: true });
  await user.call(setFeedbackEndpoint, { recipeId: 'minestrone', skipCount: 1 });
  await user.call(setFeedbackEndpoint, { recipeId: 'cod-in-mustard-sauce', skipCount: 2 });
  const page = await openApp(user.email);
  await page.getByRole('tab', { name: localize({ da: 'Mig', en: 'Me' }) }).click();
  await getButton(page, localize({ da: 'Dine retter', en: 'Your dishes' })).click();
  await page.getByText('Minestrone').last().waitFor();
  await capture(page, 'dish-preferences');
};

export const captureFreePlan: Scenario = async ({ backend, openApp, capture, localize }) => {
  const page = await openApp((await backend.createUser()).email);
  const retryButton = getButton(page, localize({ da: 'Prøv igen', en: 'Try again' }));
  await retryButton.waitFor();
  await capture(page, 'plan-no-offers');

  await backend.importFlyers();
  await retryButton.click();
  await waitForPlan(page);
  await capture(page, 'plan-free');
  await getButton(page, localize({ da: 'lørdag 16', en: 'Saturday 16' })).click();
  await capture(page, 'plan-free-teaser');
};

export const capturePlanLoading: Scenario = async ({ backend, openApp, capture, localize }) => {
  const user = await backend.createUser();
  const page = await openApp();
  const plansRoute = new Promise<Route>((resolve) => void page.route('**/plans', resolve));
  await signIn(page, user.email);
  const pendingRoute = await plansRoute;
  await capture(page, 'plan-loading');

  await pendingRoute.abort();
  await getButton(page, localize({ da: 'Prøv igen', en: 'Try again' })).waitFor();
  await capture(page, 'plan-error');
};

export const captureStudentPlan: Scenario = async ({ backend, openApp, capture, localize }) => {
  await backend.importFlyers();
  const user = await backend.createUser({
    tier: 'student',
    persons: SAMPLE_ADULTS.slice(0, 1),
    settings: { isStudent: true, weeklyBudgetOre: 15_000 },
  });
  const page = await openApp(user.email);
  await waitForPlan(page);
  await capture(page, 'plan-student');

  await user.call(saveHouseholdEndpoint, { settings: SAMPLE_SETTINGS, persons: SAMPLE_ADULTS });
  await page.reload();
  await getButton(page, localize({ da: 'Ikke nu', en: 'Not now' })).waitFor();
  await capture(page, 'plan-outdated');
};

export const captureMidweekPlan: Scenario = async ({ backend, openApp, capture, localize }) => {
  await backend.importFlyers();
  backend.setTime(getTimestamp('2027-01-13', 9));
  const page = await openApp((await backend.createUser({ tier: 'pro' })).email);
  await waitForPlan(page);
  await capture(page, 'plan-start-day');
  await getButton(page, localize({ da: 'Begynd i dag', en: 'Start from today' })).click();
  await page
    .getByText(localize({ da: 'Før din uge', en: 'Before your week' }))
    .first()
    .waitFor();
  await capture(page, 'plan-midweek');

  backend.setTime(getTimestamp('2027-01-17', 9));
  await backend.importFlyers();
  await page.reload();
  await page.getByRole('radio').last().click();
  await capture(page, 'plan-next-week');
};

export const captureUnavailablePlan: Scenario = async ({ backend, openApp, capture, localize }) => {
  await backend.importFlyers();
  const person = {
    ...createPerson({ id: 'adult-1', name: 'Ida', isChild: false, age: 34 }),
    goals: ['vegetarian' as const],
    allergens: [...ALLERGENS],
    excludedIngredientIds: ingredients
      .filter(({ proteinGroup }) => proteinGroup === 'legume')
      .map(({ id }) => id),
  };
  const page = await openApp((await backend.createUser({ tier: 'pro', persons: [person] })).email);
  await page.getByText(localize({ da: 'Ingen madplan passer', en: 'No plan fits' })).waitFor();
  await capture(page, 'plan-infeasible');

  await setServerDown(page, true);
  await page.reload();
  await getButton(page, localize({ da: 'Prøv igen', en: 'Try again' })).waitFor();
  await capture(page, 'plan-stale');
};
