import type { Page } from 'playwright-core';
import { setOffline, setServerDown, signIn } from '../../support/browser';
import type { Scenario, ScenarioContext } from '../scenario';

async function openDeals(page: Page, localize: ScenarioContext['localize']): Promise<void> {
  await page.getByRole('tab', { name: localize({ da: 'Tilbud', en: 'Deals' }) }).click();
}

export const capturePaidDeals: Scenario = async ({ backend, openApp, capture, localize }) => {
  await backend.importFlyers();
  const page = await openApp((await backend.createUser({ tier: 'pro' })).email);
  await openDeals(page, localize);
  const plannedDeal = page.getByRole('button', {
    name: localize({ da: 'I din madplan', en: 'In your plan' }),
  });
  await plannedDeal.first().waitFor();
  await capture(page, 'deals');

  await plannedDeal.first().click();
  const otherDish = page
    .getByRole('heading', { name: localize({ da: 'Flere retter', en: 'More dishes' }) })
    .locator('..')
    .getByRole('button');
  await otherDish.first().waitFor();
  await capture(page, 'deal-detail');

  await otherDish.first().click();
  await page
    .getByRole('heading', { name: localize({ da: 'Ingredienser', en: 'Ingredients' }) })
    .waitFor();
  await capture(page, 'deal-recipe');

  const backButton = page.getByRole('button', {
    name: localize({ da: 'Tilbage', en: 'Back' }),
    exact: true,
  });
  await backButton.last().click();
  await backButton.last().click();
  const searchField = page.getByPlaceholder(localize({ da: 'Søg i tilbud', en: 'Search deals' }));
  await searchField.fill('app-pris');
  await capture(page, 'deals-search');

  await page
    .getByRole('button', { name: localize({ da: 'App-pris', en: 'App price' }) })
    .first()
    .click();
  await capture(page, 'deal-detail-loyalty');
};

export const captureFreeDeals: Scenario = async ({ backend, openApp, capture, localize }) => {
  const page = await openApp((await backend.createUser()).email);
  await openDeals(page, localize);
  const checkAgainButton = page
    .getByRole('button', { name: localize({ da: 'Tjek igen', en: 'Check again' }) })
    .last();
  await checkAgainButton.waitFor();
  await capture(page, 'deals-empty');

  await setServerDown(page, true);
  await checkAgainButton.click();
  const retryButton = page
    .getByRole('button', { name: localize({ da: 'Prøv igen', en: 'Try again' }) })
    .last();
  await retryButton.waitFor();
  await capture(page, 'deals-error');

  await setServerDown(page, false);
  await backend.importFlyers(['lidl']);
  await retryButton.click();
  const searchField = page.getByPlaceholder(localize({ da: 'Søg i tilbud', en: 'Search deals' }));
  await searchField.waitFor();
  await capture(page, 'deals-free');

  await searchField.fill('hummer');
  await capture(page, 'deals-no-results');

  await searchField.fill('');
  await setOffline(page, true);
  await capture(page, 'deals-offline');
};

export const captureDealsLoading: Scenario = async ({ backend, openApp, capture, localize }) => {
  await backend.importFlyers();
  const user = await backend.createUser();
  const page = await openApp();
  // The request stays pending.
  await page.route(/\/handleApiRequest\/deals(\?|$)/, () => undefined);
  await signIn(page, user.email);
  await openDeals(page, localize);
  await capture(page, 'deals-loading');
};
