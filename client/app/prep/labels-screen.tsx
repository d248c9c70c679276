import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDishFormat } from '../../components/dish/use-dish-format';
import { DishLabels } from '../../components/prep/dish-labels';
import {
  printLabelSheet,
  renderLabelSheet,
  shareLabelSheet,
} from '../../components/prep/label-sheet';
import { describeLabels } from '../../components/prep/label-texts';
import { Button } from '../../components/ui/button';
import { EmptyState } from '../../components/ui/empty-state';
import { Screen } from '../../components/ui/screen';
import { showInfoToast } from '../../components/ui/toast';
import { useAction } from '../../hooks/use-action';
import { useLanguage } from '../../hooks/use-language';
import { usePrepSession } from '../../stores/prep-session-store';
import type { ScreenProps } from '../navigation/root-stack';

export function LabelsScreen({ route }: ScreenProps<'PrepLabels'>): ReactElement {
  const { weekId, night } = route.params;
  const { t } = useTranslation('prep');
  const language = useLanguage();
  const session = usePrepSession(weekId, night);
  const { formatPortions } = useDishFormat();
  const dishes = session ? describeLabels(session, { language, formatPortions }) : [];
  const showFailure = (): void => showInfoToast(t('label.failed'));
  const print = useAction(() => printLabelSheet(renderLabelSheet(dishes, language)), showFailure);
  const share = useAction(() => shareLabelSheet(renderLabelSheet(dishes, language)), showFailure);

  if (session?.state !== 'done') {
    return (
      <Screen hasBackButton title={t('label.title')}>
        <EmptyState
          icon="label-outline"
          title={t('label.missingTitle')}
          message={t('label.missingMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      hasBackButton
      title={t('label.title')}
      subtitle={`${t('night', { night })} · ${t('boxes', { count: session.labels.length })}`}
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="surface"
            icon="share-variant-outline"
            className="grow"
            label={t('label.share')}
            isLoading={share.isPending}
            onPress={share.run}
          />
          <Button
            icon="printer-outline"
            className="grow"
            label={t('label.print')}
            isLoading={print.isPending}
            onPress={print.run}
          />
        </View>
      }
    >
      {dishes.map((dish) => (
        <DishLabels key={dish.recipe.id} dish={dish} />
      ))}
    </Screen>
  );
}
