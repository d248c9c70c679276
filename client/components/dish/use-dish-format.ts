import { formatDecimal } from '@sparegryde/domain/kitchen-amount';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/use-language';

const MINUTES_PER_HOUR = 60;

interface DishFormat {
  /** `35 min`, `1 h 10 min` */
  formatDuration: (durationMin: number) => string;
  /** `1 portion`, `6.5 portions` */
  formatPortions: (portions: number) => string;
}

export function useDishFormat(): DishFormat {
  const { t } = useTranslation('dish');
  const language = useLanguage();
  return {
    formatDuration(durationMin) {
      const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
      const minutes = durationMin % MINUTES_PER_HOUR;
      if (hours === 0) return t('minutes', { count: minutes });
      return minutes === 0 ? t('hours', { hours }) : t('hoursAndMinutes', { hours, minutes });
    },
    formatPortions: (portions) =>
      t('portions', { count: Math.ceil(portions), amount: formatDecimal(portions, language) }),
  };
}
