import type { Locator, Page } from 'playwright-core';

export function getDinnerCards(page: Page): Locator {
  return page.getByTestId('dinner-card');
}

export function getDinnerCard(page: Page, day: number): Locator {
  return page.getByTestId(`day-${day}`).getByTestId('dinner-card');
}

export async function waitForPlan(page: Page): Promise<void> {
  await getDinnerCards(page).first().waitFor();
}

export function readDishName(card: Locator): Promise<string> {
  return card.getByTestId('dish-name').innerText();
}

export async function openDish(card: Locator): Promise<void> {
  await card.getByTestId('dish-name').click();
}

/** Drags a finger across `card`. Playwright's own touchscreen can only tap. */
export async function swipeLeft(page: Page, card: Locator): Promise<void> {
  const box = await card.boundingBox();
  if (box === null) throw new Error('card has no bounding box, so it is not visible');
  const session = await page.context().newCDPSession(page);
  const y = box.y + box.height / 4;
  for (const [index, widthShare] of [0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + box.width * widthShare, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
