import type { PlanWeek } from '@sparegryde/domain/api/plan';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { getDayIndex, getWeekId } from '@sparegryde/domain/week';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { usePlanChanges } from '../../hooks/use-plan-changes';
import { useProfile } from '../../stores/profile-store';
import { FOOTER_SHADOW } from '../../theme';
import { Button, type ButtonProps } from '../ui/button';
import { Text } from '../ui/text';

interface PromptBarProps {
  title: string;
  message: string;
  confirmButton: ButtonProps;
  declineButton: ButtonProps;
}

function PromptBar({ title, message, confirmButton, declineButton }: PromptBarProps): ReactElement {
  return (
    <View
      aria-live="polite"
      className="gap-2.5 rounded-t-2xl bg-surface px-4 py-3"
      style={FOOTER_SHADOW}
    >
      <View>
        <Text role="heading" variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button size="small" variant="surface" className="grow" {...declineButton} />
        <Button size="small" className="grow" {...confirmButton} />
      </View>
    </View>
  );
}

interface PlanPromptProps {
  week: PlanWeek;
  plan: WeekPlan;
  todayDate: string;
}

/** Asks the owner one open question about the plan. It stays in view at any scroll position. */
export function PlanPrompt({ week, plan, todayDate }: PlanPromptProps): ReactElement | null {
  const { t } = useTranslation('plan');
  const { isHouseholdOwner, settings, persons } = useProfile();
  const { regeneratePlan, adjustWeek } = usePlanChanges(week.weekId);
  const regenerate = useAction(() => regeneratePlan());
  const startToday = useAction(() =>
    adjustWeek({ ...plan.adjustments, startDay: getDayIndex(todayDate) }),
  );
  const startMonday = useAction(() => adjustWeek({ ...plan.adjustments, startDay: 0 }));
  // A declined offer returns when the household changes again.
  const householdKey = JSON.stringify([week.weekId, settings, persons]);
  const [declinedHouseholdKey, setDeclinedHouseholdKey] = useState<string | null>(null);

  if (!isHouseholdOwner) return null;
  if (week.shouldAskStartDay && getWeekId(todayDate) === week.weekId) {
    return (
      <PromptBar
        title={t('startDay.title')}
        message={t('startDay.message')}
        confirmButton={{
          label: t('startDay.today'),
          onPress: startToday.run,
          isLoading: startToday.isPending,
        }}
        declineButton={{
          label: t('startDay.wholeWeek'),
          onPress: startMonday.run,
          isLoading: startMonday.isPending,
        }}
      />
    );
  }
  if (!week.isOutdated || declinedHouseholdKey === householdKey) return null;
  return (
    <PromptBar
      title={t('outdated.title')}
      message={t('outdated.message')}
      confirmButton={{
        label: t('regenerate.confirm'),
        onPress: regenerate.run,
        isLoading: regenerate.isPending,
      }}
      declineButton={{
        label: t('outdated.dismiss'),
        onPress: () => setDeclinedHouseholdKey(householdKey),
      }}
    />
  );
}
