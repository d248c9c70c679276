import { getPlansEndpoint } from '@sparegryde/domain/api/plan';
import { MAX_CHANGES_PER_REQUEST } from '@sparegryde/domain/api/shopping';
import { MAX_OWN_ITEM_COUNT } from '@sparegryde/domain/schemas/shopping-list';
import { createTickEdit } from '@sparegryde/domain/testing/sample-list';
import { getTimestamp } from '@sparegryde/domain/week';
import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import type { Page } from 'playwright-core';
import { setOffline, setServerDown } from '../../support/browser';
import { createFamily, getLines, getList, sendEdits } from '../../support/shopping';
import type { Scenario, ScenarioContext } from '../scenario';

function openShop(page: Page, { localize }: ScenarioContext): Promise<void> {
  return page.getByRole('tab', { name: localize({ da: 'Indkøb', en: 'Shop' }) }).click();
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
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

export const captureShoppingList: Scenario = async (context) => {
  const { backend, openApp, capture, localize } = context;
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
  await openShop(page, context);
  await page.getByRole('checkbox').first().waitFor();
  await capture(page, 'shop-list');

  await page
    .getByRole('button', { name: /^(More about|Mere om)/ })
    .nth(1)
    .click();
  await capture(page, 'shop-line');
  await pressButton(page, localize({ da: 'Luk', en: 'Close' }));

  await pressButton(page, localize({ da: 'Tilføj en vare', en: 'Add an item' }));
  await page.getByRole('textbox').fill(localize({ da: 'Kaffe', en: 'Coffee' }));
  await page.getByRole('textbox').press('Enter');
  await capture(page, 'shop-add-item');
  await pressButton(page, localize({ da: 'Luk', en: 'Close' }));

  await pressButton(page, /^(Edit|Rediger) /);
  await capture(page, 'shop-edit-item');
  await pressButton(page, localize({ da: 'Luk', en: 'Close' }));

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

export const captureWeekBoundary: Scenario = async (context) => {
  const { backend, openApp, capture, localize } = context;
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'pro' });
  const ticks = (await getLines(user)).map(createTickEdit);
  for (const edits of chunk(ticks, MAX_CHANGES_PER_REQUEST)) await sendEdits(user, edits);
  backend.setTime(getTimestamp('2027-01-17', 10));
  await backend.importFlyers();
  await user.call(getPlansEndpoint, {});

  const page = await openApp(user.email);
  await openShop(page, context);
  await page.getByRole('checkbox').first().waitFor();
  await capture(page, 'shop-sunday');
  await page
    .getByRole('radio', { name: localize({ da: 'Denne uge', en: 'This week' }) })
    .last()
    .click();
  await page.getByText(localize({ da: 'Du har det hele', en: 'You have everything' })).waitFor();
  await capture(page, 'shop-all-done');
};

export const captureListWithoutPlan: Scenario = async (context) => {
  const { backend, openApp, capture, localize } = context;
  const user = await backend.createUser({ tier: 'pro' });
  const page = await openApp(user.email);
  await openShop(page, context);
  await page
    .getByRole('button', { name: localize({ da: 'Åbn madplanen', en: 'Open the plan' }) })
    .waitFor();
  await capture(page, 'shop-no-plan');

  await setOffline(page, true);
  await pressButton(page, localize({ da: 'Tilføj en vare', en: 'Add an item' }));
  await page.getByRole('textbox').fill(localize({ da: 'Kaffe', en: 'Coffee' }));
  await page.getByRole('textbox').press('Enter');
  await pressButton(page, localize({ da: 'Luk', en: 'Close' }));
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

export const captureLockedList: Scenario = async (context) => {
  const { backend, openApp, capture } = context;
  await backend.importFlyers();
  const page = await openApp((await backend.createUser()).email);
  await openShop(page, context);
  await capture(page, 'shop-locked');
};
