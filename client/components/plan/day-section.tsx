import { useNavigation } from '@react-navigation/native';
import type { PlanDay } from '@sparegryde/domain/plan-days';
import type { MealType } from '@sparegryde/domain/schemas/recipe';
import capitalize from 'lodash/capitalize';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useDateFormat } from '../../hooks/use-date-format';
import { useDayNames } from '../../hooks/use-day-names';
import { formatList } from '../../locales/list-format';
import { Badge } from '../ui/badge';
import { Icon, type IconName } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

const NOTE_CLASSES = 'min-h-11 flex-row items-center gap-2.5 rounded-xl bg-surface-muted px-3 py-2';
const STATE_ICONS = {
  away: 'bag-suitcase-outline',
  'before-start': 'calendar-arrow-right',
} as const;

function NoteContent({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <>
      <Icon name={icon} size={18} color="text-muted" />
      <Text variant="secondary" className="flex-1">
        {text}
      </Text>
    </>
  );
}

interface DaySectionProps extends PropsWithChildren {
  planDay: PlanDay;
  isToday?: boolean;
  onOpenOptions?: () => void;
  /** Shown at the end of the heading. */
  headerAction?: ReactNode;
  footer?: ReactNode;
}

/** A day's heading, its meal cards (`children`), and one row for the meals that have no card. */
export function DaySection({
  planDay,
  isToday = false,
  onOpenOptions,
  headerAction,
  footer,
  children,
}: DaySectionProps): ReactElement {
  const { t } = useTranslation(['plan', 'labels']);
  const navigation = useNavigation();
  const { getDayLabel, getDayName } = useDayNames();
  const { formatDate } = useDateFormat();
  const { day, date, state, guestCount, externalMealTypes, lockedMealTypes } = planDay;
  const formatMeals = (meals: MealType[]): string =>
    capitalize(formatList(meals.map((meal) => t(`labels:meals.${meal}`))));

  return (
    <View className="pb-2">
      <View className="min-h-11 flex-row items-center pl-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.6}>
            {getDayLabel(day)}
          </Text>
          <Text variant="secondary">{isToday ? t('day.today') : formatDate(date)}</Text>
          {guestCount > 0 && (
            <Badge
              tone="primary"
              icon="account-multiple-outline"
              label={t('day.guests', { count: guestCount })}
              className="self-center"
            />
          )}
          {headerAction}
        </View>
        {onOpenOptions && (
          <IconButton
            variant="plain"
            icon="tune-variant"
            label={t('day.options', { day: getDayName(day) })}
            onPress={onOpenOptions}
          />
        )}
      </View>
      <View className="gap-2">
        {children}
        {state !== 'planned' && (
          <View className={NOTE_CLASSES}>
            <NoteContent icon={STATE_ICONS[state]} text={t(`day.${state}`)} />
          </View>
        )}
        {externalMealTypes.length > 0 && (
          <View className={NOTE_CLASSES}>
            <NoteContent
              icon="home-export-outline"
              text={t('day.external', { meals: formatMeals(externalMealTypes) })}
            />
          </View>
        )}
        {lockedMealTypes.length > 0 && (
          <Pressable
            role="button"
            aria-label={t('day.locked', { meals: formatMeals(lockedMealTypes) })}
            onPress={() => navigation.navigate('Paywall')}
            className={twMerge(NOTE_CLASSES, 'active:opacity-70')}
          >
            <NoteContent icon="lock-outline" text={formatMeals(lockedMealTypes)} />
            <Icon name="chevron-right" size={20} color="text-muted" />
          </Pressable>
        )}
        {footer}
      </View>
    </View>
  );
}
