import type { Language } from '@sparegryde/domain/schemas/common';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import escape from 'lodash/escape';
import get from 'lodash/get';
import type { DishLabelTexts, LabelTexts } from './label-texts';

/** A4 in points. expo-print defaults to US Letter. */
const PAGE_SIZE = { width: 595, height: 842 };

/** Android takes its margins from `@page`, and iOS from this option. */
const PAGE_MARGINS = { top: 28, right: 28, bottom: 28, left: 28 };

/** Black on white. Labels are inline blocks, which WebKit does not split across pages. */
const STYLES = `
  @page { size: A4; margin: 10mm; }
  * { box-sizing: border-box; margin: 0; }
  body { font-family: -apple-system, Roboto, sans-serif; font-size: 0; color: #000; }
  article { display: inline-block; vertical-align: top; width: 50%; min-height: 44mm; padding: 4mm;
    border: 0.2mm dashed #888; font-size: 9.5pt; line-height: 1.3; overflow-wrap: anywhere;
    break-inside: avoid; }
  h2 { font-size: 13pt; line-height: 1.2; margin-bottom: 1mm; }
  .storage { float: right; margin-left: 2mm; padding: 0.5mm 2mm; border: 0.4mm solid #000;
    border-radius: 1.5mm; font-weight: bold; text-transform: uppercase; }
  .freezer { border-width: 0.9mm; border-style: double; }
  .meal { font-size: 11pt; font-weight: bold; }
  .reheating { margin-top: 1.5mm; font-size: 8pt; }
`;

function renderLabel(dish: DishLabelTexts, texts: LabelTexts): string {
  return `<article>
    <p class="storage ${texts.label.storage}">${escape(texts.storage)}</p>
    <h2>${escape(dish.name)}</h2>
    <p class="meal">${escape(texts.meal)}</p>
    <p>${escape(texts.portion)}</p>
    <p>${escape(dish.cooked)} · <b>${escape(texts.eatBy)}</b></p>
    ${texts.warning === null ? '' : `<p><b>${escape(texts.warning)}</b></p>`}
    <p class="reheating">${escape(dish.reheating)}</p>
  </article>`;
}

export function renderLabelSheet(dishes: readonly DishLabelTexts[], language: Language): string {
  const labels = dishes.flatMap((dish) => dish.labels.map((texts) => renderLabel(dish, texts)));
  return `<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8"><title>Sparegryde</title><style>${STYLES}</style></head>
<body>${labels.join('')}</body>
</html>`;
}

export async function printLabelSheet(html: string): Promise<void> {
  try {
    await Print.printAsync({ html, ...PAGE_SIZE, margins: PAGE_MARGINS });
  } catch (error) {
    // iOS rejects when the user closes the print dialog.
    const isCancelled = get(error, 'code') === 'ERR_PRINT_INCOMPLETE';
    if (!isCancelled) throw error;
  }
}

export async function shareLabelSheet(html: string): Promise<void> {
  const { uri } = await Print.printToFileAsync({ html, ...PAGE_SIZE, margins: PAGE_MARGINS });
  await Sharing.shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
