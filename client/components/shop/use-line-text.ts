import type { LineProduct } from '@sparegryde/domain/schemas/shopping-change';
import { formatPacks } from '@sparegryde/domain/shopping/format';
import type { ShoppingLine } from '@sparegryde/domain/shopping/lines';
import { countDaysBetween, getLocalDate } from '@sparegryde/domain/week';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/use-date-format';
import { useLanguage } from '../../hooks/use-language';
import { useSyncContext } from '../../hooks/use-list-sync';
import { estimateServerTime } from '../../services/shopping/sync-context';
import { useProfile } from '../../stores/profile-store';

/** Beyond this, a weekday alone is ambiguous. */
const MAX_WEEKDAY_DISTANCE_DAYS = 6;

interface LineText {
  formatAmount(product: LineProduct): string;
  formatDishes(line: ShoppingLine): string;
  /** Null at the regular price. */
  describeDeal(product: LineProduct): { text: string; color: 'success' | 'warning' } | null;
  /** Null in a household of one, and for a user who has left it. */
  formatTickedBy(userId: string | null): string | null;
}

export function useLineText(): LineText {
  const { t } = useTranslation('shop');
  const language = useLanguage();
  const { formatWeekday, formatShortDate } = useDateFormat();
  const profile = useProfile();
  const sync = useSyncContext();

  return {
    formatAmount(product) {
      const amount = formatPacks(product, language);
      return product.soldByWeight ? t('line.byWeight', { amount }) : amount;
    },
    formatDishes: ({ dishNames }) =>
      dishNames.map((name) => name[language]).join(', ') || t('line.notInPlan'),
    describeDeal({ offer, isAboveLimit }) {
      if (offer === null) return null;
      const dayCount = countDaysBetween(getLocalDate(estimateServerTime(sync)), offer.validTo);
      const isNear = Math.abs(dayCount) <= MAX_WEEKDAY_DISTANCE_DAYS;
      const day = isNear ? formatWeekday(offer.validTo) : formatShortDate(offer.validTo);
      if (dayCount < 0) return { text: t('line.dealEnded', { day }), color: 'warning' };
      if (isAboveLimit) return { text: t('line.aboveLimit'), color: 'warning' };
      const text = t(offer.loyaltyOnly ? 'line.appPriceUntil' : 'line.dealUntil', { day });
      return { text, color: 'success' };
    },
    formatTickedBy(userId) {
      const member = profile.members.find((candidate) => candidate.userId === userId);
      if (!member || profile.members.length === 1) return null;
      if (userId === profile.userId) return t('line.tickedByYou');
      return member.displayName ? t('line.tickedBy', { name: member.displayName }) : null;
    },
  };
}
