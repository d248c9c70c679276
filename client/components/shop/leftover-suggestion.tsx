import { formatWeight } from '@sparegryde/domain/shopping/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../hooks/use-language';
import { formatList } from '../../locales/list-format';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { RowContent } from '../ui/row-content';
import { useListView, useOpenList } from './list-context';

export function LeftoverSuggestion(): ReactElement | null {
  const { t } = useTranslation('shop');
  const language = useLanguage();
  const { editList } = useOpenList();
  const leftovers = useListView(({ suggestedLeftovers }) => suggestedLeftovers);
  if (leftovers.length === 0) return null;

  function answerSuggestion(isAccepted: boolean): void {
    editList(
      ...leftovers.map(({ ingredient, grams }) => ({
        kind: 'at-home' as const,
        key: ingredient.id,
        value: isAccepted ? grams : null,
      })),
    );
  }

  const names = leftovers.map(
    (leftover) =>
      `${leftover.ingredient.name[language]} (${formatWeight(leftover, language).replace(' ', '\u00a0')})`,
  );
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <RowContent icon="home-outline" title={t('leftovers.title')} subtitle={formatList(names)} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="surface"
          size="small"
          className="grow"
          label={t('leftovers.decline')}
          onPress={() => answerSuggestion(false)}
        />
        <Button
          variant="tonal"
          size="small"
          className="grow"
          label={t('leftovers.accept')}
          onPress={() => answerSuggestion(true)}
        />
      </View>
    </Card>
  );
}
