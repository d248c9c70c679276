import { useNavigation } from '@react-navigation/native';
import { generatePlanEndpoint } from '@sparegryde/domain/api/plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/use-action';
import { useServices } from '../../services/services';
import { updatePlanWeek, usePlanWeeks } from '../../stores/plan-store';
import { useProfile } from '../../stores/profile-store';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

/** Offers the owner a new plan while a plan predates the saved household. */
export function NewPlanNotice(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { api } = useServices();
  const navigation = useNavigation();
  const { isHouseholdOwner } = useProfile();
  const outdatedWeeks = usePlanWeeks()?.filter((week) => week.isOutdated) ?? [];

  const regenerate = useAction(async () => {
    for (const { weekId } of outdatedWeeks) {
      const { week } = await api.call(generatePlanEndpoint, { weekId });
      updatePlanWeek(weekId, week);
    }
    navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
  });

  if (!isHouseholdOwner || outdatedWeeks.length === 0) return null;
  return (
    <Card aria-live="polite" className="gap-1 bg-primary-container">
      <Text variant="bodyStrong">{t('newPlan.title')}</Text>
      <Text variant="secondary">{t('newPlan.message')}</Text>
      <Button
        size="small"
        icon="refresh"
        label={t('newPlan.action')}
        isLoading={regenerate.isPending}
        onPress={regenerate.run}
        className="mt-2"
      />
    </Card>
  );
}
