import { i18n } from './i18n';

/** Joins `items` as `Netto, Lidl and Meny`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${i18n.t('and')} ${items.at(-1)}`;
}
