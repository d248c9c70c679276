import { SKIP_COUNT_TO_HIDE } from '@sparegryde/domain/schemas/feedback';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DishPreferenceRow } from '../../components/dish/dish-preference-row';
import { EmptyState } from '../../components/ui/empty-state';
import { ErrorState } from '../../components/ui/error-state';
import { ListSkeleton } from '../../components/ui/list-skeleton';
import { MenuGroup } from '../../components/ui/menu-group';
import { OfflineBanner } from '../../components/ui/offline-banner';
import { Screen } from '../../components/ui/screen';
import { useResource } from '../../hooks/use-resource';
import { feedbackResource } from '../../stores/feedback-resource';

export function DishPreferencesScreen(): ReactElement {
  const { t } = useTranslation('dish');
  const { data, error, isLoading, isRefreshing, refresh } = useResource(feedbackResource);
  const feedback = data ?? [];
  const allGroups = [
    { name: 'liked', kind: 'like', entries: feedback.filter(({ isLiked }) => isLiked) },
    { name: 'skipped', kind: 'skip', entries: feedback.filter(({ skipCount }) => skipCount === 1) },
    {
      name: 'hidden',
      kind: 'skip',
      entries: feedback.filter(({ skipCount }) => skipCount === SKIP_COUNT_TO_HIDE),
    },
  ] as const;
  const groups = allGroups.filter(({ entries }) => entries.length > 0);

  return (
    <Screen
      hasBackButton
      title={t('preferences.title')}
      onRefresh={refresh}
      isRefreshing={isRefreshing}
    >
      {isLoading && <ListSkeleton />}
      {data === null && error !== null && <ErrorState error={error} onRetry={refresh} />}
      {data !== null && <OfflineBanner />}
      {data !== null && groups.length === 0 && (
        <EmptyState
          icon="heart-outline"
          title={t('preferences.emptyTitle')}
          message={t('preferences.emptyMessage')}
        />
      )}
      {groups.map(({ name, kind, entries }) => (
        <MenuGroup
          key={name}
          title={t(`preferences.${name}`)}
          footnote={t(`preferences.${name}Hint`)}
        >
          {entries.map((entry) => (
            <DishPreferenceRow key={entry.recipeId} feedback={entry} kind={kind} />
          ))}
        </MenuGroup>
      ))}
    </Screen>
  );
}
