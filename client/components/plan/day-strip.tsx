import type { PlanDay } from '@sparegryde/domain/plan-days';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useDateFormat } from '../../hooks/use-date-format';
import { useDayNames } from '../../hooks/use-day-names';
import { playSelectionHaptic } from '../../services/haptics';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.3;

interface DayStripProps {
  days: PlanDay[];
  activeDay: number;
  todayDate: string;
  onSelect: (day: number) => void;
}

export function DayStrip({ days, activeDay, todayDate, onSelect }: DayStripProps): ReactElement {
  const { t } = useTranslation('plan');
  const { getShortDayLabel } = useDayNames();
  const { formatDateWithWeekday } = useDateFormat();
  return (
    <View className="flex-row bg-background px-[13px] pb-1.5">
      {days.map(({ day, date, state, isCookDay }) => {
        const isActive = day === activeDay;
        const dateText = formatDateWithWeekday(date);
        const idleColor = state === 'planned' ? 'text' : 'text-muted';
        const color = isActive ? 'on-primary' : idleColor;
        return (
          <Pressable
            key={day}
            role="button"
            aria-label={isCookDay ? t('day.cookDay', { date: dateText }) : dateText}
            aria-selected={isActive}
            hitSlop={2}
            onPress={() => {
              playSelectionHaptic();
              onSelect(day);
            }}
            className="flex-1 px-[3px] active:opacity-70"
          >
            <View
              className={twMerge(
                'items-center rounded-xl border py-1',
                date === todayDate ? 'border-primary' : 'border-transparent',
                state === 'planned' ? 'bg-surface' : 'bg-surface-muted',
                isActive && 'bg-primary',
              )}
            >
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {getShortDayLabel(day)}
              </Text>
              <Text
                color={color}
                isTabular
                className="font-bold"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {dayjs(date).date()}
              </Text>
              <View className="h-3.5">
                {isCookDay && (
                  <Icon name="pot-steam" size={13} color={isActive ? 'on-primary' : 'primary'} />
                )}
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
