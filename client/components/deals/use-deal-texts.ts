import { getStore } from '@sparegryde/catalog/stores';
import {
  calculateDealUnitPriceOre,
  calculateDiscountPercent,
} from '@sparegryde/domain/deals/deal-prices';
import { formatPackSize } from '@sparegryde/domain/kitchen-amount';
import { formatAmount } from '@sparegryde/domain/money';
import type { Deal } from '@sparegryde/domain/schemas/deal';
import { countDaysBetween } from '@sparegryde/domain/week';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/use-date-format';
import { useLanguage } from '../../hooks/use-language';
import type { Tone } from '../ui/tones';

const DAYS_PER_WEEK = 7;

export interface DealTexts {
  /** Such as `Netto · 900 g · until Fri`. */
  summary: string;
  unitPrice: string | undefined;
  badges: { label: string; tone: Tone }[];
}

export function useDealTexts(deal: Deal, today: string, isPlanned: boolean): DealTexts {
  const { t } = useTranslation('deals');
  const language = useLanguage();
  const { formatShortDate, formatShortWeekday } = useDateFormat();
  const { pack, validFrom, validTo, referencePrice } = deal;
  const hasEnded = validTo < today;

  function formatDay(date: string): string {
    const isWithinWeek = Math.abs(countDaysBetween(today, date)) < DAYS_PER_WEEK;
    return isWithinWeek ? formatShortWeekday(date) : formatShortDate(date);
  }

  function formatValidity(): string {
    if (hasEnded) return t('validity.ended', { day: formatDay(validTo) });
    if (validFrom > today) return t('validity.from', { day: formatDay(validFrom) });
    return validTo === today
      ? t('validity.lastDay')
      : t('validity.until', { day: formatDay(validTo) });
  }

  function listBadges(): DealTexts['badges'] {
    const percent = calculateDiscountPercent(deal);
    const discountKey = referencePrice?.isEstimate ? 'badges.estimatedDiscount' : 'badges.discount';
    const badges: DealTexts['badges'] = [];
    if (isPlanned) badges.push({ label: t('badges.inPlan'), tone: 'primary' });
    if (hasEnded) badges.push({ label: t('badges.ended'), tone: 'neutral' });
    if (deal.loyaltyOnly) badges.push({ label: t('badges.appPrice'), tone: 'warning' });
    if (deal.isConditional) badges.push({ label: t('badges.conditional'), tone: 'neutral' });
    if (percent > 0 && !hasEnded)
      badges.push({ label: t(discountKey, { percent }), tone: 'success' });
    return badges;
  }

  const size = pack && formatPackSize(pack.packSize, pack.unit, language);
  const sizeText = size && deal.soldByWeight ? t('byWeight', { size }) : size;
  const unitPriceOre = calculateDealUnitPriceOre(deal);
  return {
    summary: [getStore(deal.storeId).name, sizeText, formatValidity()].filter(Boolean).join(' · '),
    unitPrice:
      pack && unitPriceOre !== null
        ? t(`unitPrice.${pack.unit}`, { amount: formatAmount(unitPriceOre) })
        : undefined,
    badges: listBadges(),
  };
}
