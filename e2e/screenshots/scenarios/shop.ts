import { getPlansEndpoint } from '@sparegryde/domain/api/plan';
import { MAX_CHANGES_PER_REQUEST } from '@sparegryde/domain/api/shopping';
import { MAX_OWN_ITEM_COUNT } from '@sparegryde/domain/schemas/shopping-list';
import { createTickEdit } from '@sparegryde/domain/testing/sample-list';
import { getTimestamp } from '@sparegryde/domain/week';
import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import type { Page, Route } from 'playwright-core';
import { setOffline, setServerDown, signIn } from '../../support/browser';
import { getDinnerCards, openDish } from '../../support/plan-page';
import { openShop } from '../../support/shop-page';
import { createFamily, getLines, getList, sendEdits } from '../../support/shopping';
import type { Scenario } from '../scenario';

const LIST_URL_PATTERN = /\/shopping-list/;

function pressFirstButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(190, 400);
  // The list measures its rows as they appear, so its end moves.
  for (let stepIndex = 0; stepIndex < 8; stepIndex++) {
    await page.mouse.wheel(0, 1500);
    await page.waitForTimeout(250);
  }
}

export const captureShoppingList: Scenario = async ({ backend, openApp, capture, localize }) => {
  await backend.importFlyers();
  const { owner, member } = await createFamily(backend);
  const lines = await getLines(owner);
  const produceLines = lines.filter(({ product }) => product.aisle === 'produce');
  await sendEdits(member, [
    {
      kind: 'own-item',
      key: 'nappies',
      value: localize({ da: 'Bleer, str. 4', en: 'Nappies, size 4' }),
    },
    ...produceLines.filter((_line, index) => index % 2 === 0).map(createTickEdit),
  ]);
  const page = await openApp(owner.email);
  await openShop(page);
  await page.getByRole('checkbox').first().waitFor();
  await capture(page, 'shop-list');

  await page
    .getByRole('button', { name: /^(More about|Mere om)/ })
    .nth(1)
    .click();
  await capture(page, 'shop-line');
  await pressFirstButton(page, localize({ da: 'Luk', en: 'Close' }));

  await pressFirstButton(page, localize({ da: 'Tilføj en vare', en: 'Add an item' }));
  await page.getByRole('textbox').fill(localize({ da: 'Kaffe', en: 'Coffee' }));
  await page.getByRole('textbox').press('Enter');
  await capture(page, 'shop-add-item');
  await pressFirstButton(page, localize({ da: 'Luk', en: 'Close' }));

  await pressFirstButton(page, /^(Edit|Rediger) /);
  await capture(page, 'shop-edit-item');
  await pressFirstButton(page, localize({ da: 'Luk', en: 'Close' }));

  await pressFirstButton(page, localize({ da: 'Tjek, at du har', en: 'Check that you have' }));
  await page
    .getByRole('checkbox', { name: /^(Buy|Køb) / })
    .first()
    .click();
  await capture(page, 'shop-staples');
  await pressFirstButton(page, localize({ da: 'Færdig', en: 'Done' }));

  await setOffline(page, true);
  await page.getByRole('checkbox').first().click();
  await capture(page, 'shop-offline');
  await setOffline(page, false);
  await setServerDown(page, true);
  await page.getByRole('checkbox').first().click();
  await capture(page, 'shop-pending');
  await setServerDown(page, false);

  const list = await getList(owner);
  await sendEdits(owner, [
    ...(list.basis?.dishes.slice(0, 1) ?? []).map(({ recipeId }) => ({
      kind: 'dinner-club' as const,
      key: recipeId,
      value: 12,
    })),
    ...produceLines
      .slice(1, 2)
      .map(({ product }) => ({ kind: 'at-home' as const, key: product.ingredientId, value: 250 })),
  ]);
  await page.getByText(/^12 (people|personer)$/).waitFor({ state: 'attached' });
  await scrollToEnd(page);
  await capture(page, 'shop-sections');
};

export const captureWeekBoundary: Scenario = async ({ backend, openApp, capture, localize }) => {
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'pro' });
  const ticks = (await getLines(user)).map(createTickEdit);
  for (const edits of chunk(ticks, MAX_CHANGES_PER_REQUEST)) await sendEdits(user, edits);
  backend.setTime(getTimestamp('2027-01-17', 10));
  await backend.importFlyers();
  await user.call(getPlansEndpoint, {});

  const page = await openApp(user.email);
  await openShop(page);
  await page.getByRole('checkbox').first().waitFor();
  await capture(page, 'shop-sunday');
  await page
    .getByRole('radio', { name: localize({ da: 'Denne uge', en: 'This week' }) })
    .last()
    .click();
  await page.getByText(localize({ da: 'Du har det hele', en: 'You have everything' })).waitFor();
  await capture(page, 'shop-all-done');
};

export const captureListWithoutPlan: Scenario = async ({ backend, openApp, capture, localize }) => {
  const user = await backend.createUser({ tier: 'pro' });
  const page = await openApp(user.email);
  await openShop(page);
  await page
    .getByRole('button', { name: localize({ da: 'Åbn madplanen', en: 'Open the plan' }) })
    .waitFor();
  await capture(page, 'shop-no-plan');

  await setOffline(page, true);
  await pressFirstButton(page, localize({ da: 'Tilføj en vare', en: 'Add an item' }));
  await page.getByRole('textbox').fill(localize({ da: 'Kaffe', en: 'Coffee' }));
  await page.getByRole('textbox').press('Enter');
  await pressFirstButton(page, localize({ da: 'Luk', en: 'Close' }));
  const items = times(MAX_OWN_ITEM_COUNT, (index) => ({
    kind: 'own-item' as const,
    key: `item-${index}`,
    value: `${localize({ da: 'Vare', en: 'Item' })} ${index + 1}`,
  }));
  for (const edits of chunk(items, MAX_CHANGES_PER_REQUEST)) await sendEdits(user, edits);
  await setOffline(page, false);
  await page.getByRole('button', { name: 'OK', exact: true }).waitFor();
  await capture(page, 'shop-refused');
};

export const captureSlowServer: Scenario = async ({ backend, openApp, capture, localize }) => {
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'pro' });
  await getLines(user);
  const page = await openApp();
  const heldRoutes: Route[] = [];
  await page.route(LIST_URL_PATTERN, (route) => void heldRoutes.push(route));
  await signIn(page, user.email);
  await openShop(page);
  await capture(page, 'shop-loading');

  await page.route(LIST_URL_PATTERN, (route) => route.abort());
  await Promise.allSettled(heldRoutes.map((route) => route.abort()));
  await page
    .getByRole('button', { name: localize({ da: 'Prøv igen', en: 'Try again' }) })
    .waitFor();
  await capture(page, 'shop-error');

  await page.unroute(LIST_URL_PATTERN);
  await page.route(/\/shopping-list\/changes/, (route) => void heldRoutes.push(route));
  await page.getByRole('checkbox').first().click();
  await page.getByText(localize({ da: 'Synkroniserer', en: 'Syncing' })).waitFor();
  await capture(page, 'shop-syncing');
};

export const captureDinnerClub: Scenario = async ({ backend, openApp, capture, localize }) => {
  await backend.importFlyers();
  const page = await openApp((await backend.createUser({ tier: 'pro' })).email);
  await openDish(getDinnerCards(page).first());
  await pressFirstButton(page, localize({ da: 'Madklub', en: 'Dinner club' }));
  await page.getByRole('textbox').fill('12');
  await page.getByRole('textbox').blur();
  await capture(page, 'dinner-club');
  await pressFirstButton(
    page,
    localize({ da: 'Føj til indkøbslisten', en: 'Add to shopping list' }),
  );
  await capture(page, 'dinner-club-added');
};

export const captureLockedList: Scenario = async ({ backend, openApp, capture }) => {
  await backend.importFlyers();
  const page = await openApp((await backend.createUser()).email);
  await openShop(page);
  await capture(page, 'shop-locked');
};
