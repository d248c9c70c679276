import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { PHONE_VIEWPORT } from '../support/browser';

const SMALL_VIEWPORT = { width: 320, height: 640 };
/** A browser reports no font scale, so this width selects the layout that large text gets. */
const LARGE_TEXT_VIEWPORT = { width: 349, height: 844 };
const LAYOUT_DELAY_MS = 350;
const SHEET_GAP_PX = 12;

const VARIANTS = [
  { name: '390-light', viewport: PHONE_VIEWPORT, colorScheme: 'light', textScale: 1 },
  { name: '390-dark', viewport: PHONE_VIEWPORT, colorScheme: 'dark', textScale: 1 },
  { name: '320-dark', viewport: SMALL_VIEWPORT, colorScheme: 'dark', textScale: 1 },
  { name: '320-light', viewport: SMALL_VIEWPORT, colorScheme: 'light', textScale: 1 },
  { name: 'large-text', viewport: LARGE_TEXT_VIEWPORT, colorScheme: 'light', textScale: 2 },
] as const;

/** A browser has no system text size, so this scales every Roboto text as a phone would. */
async function scaleText(page: Page, textScale: number): Promise<void> {
  await page.evaluate((scale) => {
    document.getElementById('text-scale')?.remove();
    if (scale === 1) return;
    // The limits that the app's Text component sets, which a browser ignores.
    const maxScales: Record<string, number> = { '22px': 1.6, '26px': 1.4, '32px': 1.4 };
    const elements = [...document.querySelectorAll<HTMLElement>('[dir], input, textarea')].filter(
      (element) => getComputedStyle(element).fontFamily.includes('Roboto'),
    );
    const rules = elements.map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const maxScale = maxScales[fontSize] ?? scale;
      const elementScale = element.closest('[role=tab]') ? 1 : Math.min(scale, maxScale);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${elementScale}) !important;
        line-height: calc(${lineHeight} * ${elementScale}) !important; }`;
    });
    const style = Object.assign(document.createElement('style'), { id: 'text-scale' });
    style.textContent = rules.join('\n');
    document.head.append(style);
  }, textScale);
}

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await scaleText(page, variant.textScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Writes each variant to `directory/variants`, and all side by side to `directory/name.png`. */
export async function captureVariants(page: Page, directory: string, name: string): Promise<void> {
  await mkdir(path.join(directory, 'variants'), { recursive: true });
  const images: Buffer[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const image = await page.screenshot();
    await writeFile(path.join(directory, 'variants', `${name}.${variant.name}.png`), image);
    images.push(image);
  }
  await applyVariant(page, VARIANTS[0]);
  await sharp(images, {
    join: { across: images.length, shim: SHEET_GAP_PX, background: '#808080' },
  })
    .flatten({ background: '#808080' })
    .toFile(path.join(directory, `${name}.png`));
}
