import type { Streak } from '@sparegryde/domain/streak';
import { getCurrentWeekId } from '@sparegryde/domain/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ResourceState } from '../../hooks/use-resource';
import { useServices } from '../../services/services';
import { useIsPaid } from '../../stores/profile-store';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';
import { Text } from '../ui/text';

interface StreakCountProps {
  streak: Streak;
  /** Spells out the current streak, with the best one beside it instead of under it. */
  isInline: boolean;
}

export function StreakCount({ streak, isInline }: StreakCountProps): ReactElement {
  const { t } = useTranslation('me');
  const currentText = t('streak.label', { count: streak.current });
  const bestText = t('streak.best', { count: streak.best });
  return (
    <View
      accessible
      aria-label={`${currentText}, ${bestText}`}
      className={isInline ? 'flex-row flex-wrap items-center gap-x-3' : 'items-center'}
    >
      <View className="max-w-full flex-row items-center gap-0.5">
        <Icon name="fire" size={26} color={streak.current > 0 ? 'primary' : 'text-muted'} />
        <Text variant={isInline ? 'bodyStrong' : 'heading'} isTabular className="shrink">
          {isInline ? currentText : streak.current}
        </Text>
      </View>
      {streak.best > 0 && <Text variant="caption">{bestText}</Text>}
    </View>
  );
}

/** Says whether this week counts, and otherwise how to make it count. */
export function StreakHint({ streak }: { streak: ResourceState<Streak> }): ReactElement {
  const { t } = useTranslation(['me', 'common']);
  const { clock } = useServices();
  const isPaid = useIsPaid();

  if (streak.isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-11 rounded-xl" />
      </SkeletonGroup>
    );
  }
  if (streak.data === null) {
    const action = { label: t('common:retry'), onPress: streak.refresh };
    return <Notice message={t('streak.failed')} action={action} />;
  }
  if (streak.data.isCurrentWeekCounted) {
    return <Notice tone="success" message={t('streak.counted')} />;
  }
  // On Sunday, a tick on next week's list counts for next week.
  if (streak.data.lastWeekId !== null && streak.data.lastWeekId > getCurrentWeekId(clock.now())) {
    return <Notice icon="pot-steam-outline" message={t('streak.nextCounted')} />;
  }
  const goal = streak.data.current > 0 ? 'keep' : 'start';
  // Only a paid user has a shopping list to tick.
  return <Notice icon="pot-steam-outline" message={t(`streak.${goal}${isPaid ? 'Paid' : ''}`)} />;
}
