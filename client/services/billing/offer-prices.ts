import { formatPrice, formatWholePrice } from '@sparegryde/domain/money';
import type { BillingOffer } from './billing';

const MONTH_COUNT_PER_YEAR = 12;

/** Omits the decimals of a whole amount, and never rounds an amount that will be billed. */
export function formatBilledPrice(priceOre: number): string {
  return priceOre % 100 === 0 ? formatWholePrice(priceOre) : formatPrice(priceOre);
}

/** Returns how much less a yearly offer costs than twelve months of its tier; 0 for other offers. */
export function calculateYearlySavingOre(offer: BillingOffer, offers: BillingOffer[]): number {
  const monthlyOffer = offers.find(
    ({ tierId, period }) => tierId === offer.tierId && period === 'monthly',
  );
  if (offer.period !== 'yearly' || monthlyOffer === undefined) return 0;
  return Math.max(0, monthlyOffer.priceOre * MONTH_COUNT_PER_YEAR - offer.priceOre);
}
