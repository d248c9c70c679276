import { ingredientMap } from '@sparegryde/catalog/ingredients';
import { getStore } from '@sparegryde/catalog/stores';
import { formatPackSize } from '@sparegryde/domain/kitchen-amount';
import { formatAmount, formatPrice } from '@sparegryde/domain/money';
import { languageSchema, type Language, type PackUnit } from '@sparegryde/domain/schemas/common';
import type { AlertOffer, PriceAlertStatus } from '@sparegryde/domain/schemas/price-alert';
import { createDateFormat } from '../../locales/date-format';
import { i18n } from '../../locales/i18n';

// These read `i18n` directly, because the background task formats them without React.
function getLanguage(): Language {
  return languageSchema.parse(i18n.language);
}

/** The server's catalog can be newer than the app's, so the ingredient may be unknown. */
export function getAlertName({ ingredientId, bestOffer }: PriceAlertStatus): string {
  const name = ingredientMap.get(ingredientId)?.name[getLanguage()];
  return name ?? bestOffer?.productName ?? ingredientId;
}

/** Formats `87,50 kr./kg`. */
export function formatUnitPrice(unitPriceOre: number, unit: PackUnit): string {
  return i18n.t(`unitPrice.${unit}`, { ns: 'deals', amount: formatAmount(unitPriceOre) });
}

/** Formats two lines: `400 g for 35,00 kr.` and `Netto · until 15 Jan`. */
export function formatOffer(offer: AlertOffer, today: string): string {
  const language = getLanguage();
  const { formatShortDate } = createDateFormat(language);
  const t = i18n.getFixedT(language, ['me', 'deals']);
  const size = formatPackSize(offer.packSize, offer.unit, language);
  const terms = [
    getStore(offer.storeId).name,
    offer.loyaltyOnly && t('deals:badges.appPrice'),
    offer.validFrom > today
      ? t('deals:validity.from', { day: formatShortDate(offer.validFrom) })
      : t('deals:validity.until', { day: formatShortDate(offer.validTo) }),
  ];
  const packPrice = t('alerts.packPrice', { size, price: formatPrice(offer.priceOre) });
  return `${packPrice}\n${terms.filter(Boolean).join(' · ')}`;
}
