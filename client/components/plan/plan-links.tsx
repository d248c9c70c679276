import { useNavigation } from '@react-navigation/native';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useHasShopped } from '../../hooks/use-has-shopped';
import { useIsCompact } from '../../hooks/use-is-compact';
import { usePlanChangeGuard } from '../../hooks/use-plan-change-guard';
import { usePlanChanges } from '../../hooks/use-plan-changes';
import { useProfile } from '../../stores/profile-store';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';

const LINK_PROPS = { variant: 'text', size: 'small', className: 'grow gap-1.5 px-2' } as const;

/** The actions on the week as a whole: its reasons, a new plan, and undo when there is one. */
export function PlanLinks({ plan }: { plan: WeekPlan }): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const navigation = useNavigation();
  const { isHouseholdOwner } = useProfile();
  const { guardChange } = usePlanChangeGuard();
  const { regeneratePlan, undoChange } = usePlanChanges(plan.weekId);
  const regenerate = useAction(() => regeneratePlan(plan.revision));
  const undo = useAction(() => undoChange(plan.revision));
  const [isConfirming, setIsConfirming] = useState(false);
  const hasShopped = useHasShopped(plan.weekId);
  const isCompact = useIsCompact();
  const canUndo = plan.undoState !== null && isHouseholdOwner;
  const hasIcons = !(isCompact && canUndo);

  return (
    <View className="flex-row flex-wrap border-t border-surface-muted px-2">
      <Button
        {...LINK_PROPS}
        icon={hasIcons ? 'lightbulb-outline' : undefined}
        label={t('summary.reasons')}
        onPress={() => navigation.navigate('PlanReasons', { weekId: plan.weekId })}
      />
      <Button
        {...LINK_PROPS}
        icon={hasIcons ? 'refresh' : undefined}
        label={t('regenerate.action')}
        isLoading={regenerate.isPending}
        onPress={() => guardChange(() => setIsConfirming(true))}
      />
      {canUndo && (
        <Button
          {...LINK_PROPS}
          icon={hasIcons ? 'undo-variant' : undefined}
          label={t('common:undo')}
          accessibilityLabel={t('summary.undoLabel')}
          isLoading={undo.isPending}
          onPress={undo.run}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('regenerate.title')}
        message={t(hasShopped ? 'regenerate.messageAfterShopping' : 'regenerate.message')}
        confirmLabel={t('regenerate.confirm')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          void regenerate.run();
        }}
      />
    </View>
  );
}
