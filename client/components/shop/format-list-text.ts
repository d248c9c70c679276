import { formatPrice } from '@sparegryde/domain/money';
import type { Language } from '@sparegryde/domain/schemas/common';
import { formatPacks } from '@sparegryde/domain/shopping/format';
import type { ShoppingLine } from '@sparegryde/domain/shopping/lines';
import type { ListView } from '@sparegryde/domain/shopping/list-view';
import { i18n } from '../../locales/i18n';

function formatItem(isTicked: boolean, text: string): string {
  return `${isTicked ? '☑' : '☐'} ${text}`;
}

function formatLine({ product, isTicked }: ShoppingLine, language: Language): string {
  const productName = product.offer ? ` (${product.offer.productName})` : '';
  const name = `${product.name[language]}${productName}`;
  return formatItem(
    isTicked,
    `${name}, ${formatPacks(product, language)}, ${formatPrice(product.lineOre)}`,
  );
}

/** Returns the list as plain text, in the order of the screen. */
export function formatListText(view: ListView, language: Language): string {
  const t = i18n.getFixedT(language, 'shop');
  const sections = [
    {
      title: t('ownItem.title'),
      items: view.ownItems.map(({ name, isTicked }) => formatItem(isTicked, name)),
    },
    ...view.storeGroups.map(({ store, aisles }) => ({
      title: store.name,
      items: aisles.flatMap(({ lines }) => lines.map((line) => formatLine(line, language))),
    })),
    {
      title: t('staples.title'),
      items: view.staples
        .filter(({ isListed }) => !isListed)
        .map(({ ingredient }) => `• ${ingredient.name[language]}`),
    },
  ];
  return [
    t('title'),
    ...sections
      .filter(({ items }) => items.length > 0)
      .map(({ title, items }) => [title, ...items].join('\n')),
    `${t('totals.total')} ${formatPrice(view.totals.totalOre)}`,
  ].join('\n\n');
}
