import type { Streak } from '@sparegryde/domain/streak';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../hooks/use-is-compact';
import type { ResourceState } from '../../hooks/use-resource';
import { useProfile } from '../../stores/profile-store';
import { Avatar } from '../ui/avatar';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { StreakCount, StreakHint } from './streak-status';

export function ProfileCard({ streak }: { streak: ResourceState<Streak> }): ReactElement {
  const { t } = useTranslation(['me', 'labels']);
  const { displayName, email, tier, persons } = useProfile();
  const isCompact = useIsCompact();
  const name = displayName || (email ?? '');
  const streakCount = streak.data && <StreakCount streak={streak.data} isInline={isCompact} />;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size="large" />
        <View accessible className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary">
            {t(`labels:tiers.${tier}`)} · {t('profile.persons', { count: persons.length })}
          </Text>
        </View>
        {!isCompact && streakCount}
      </View>
      {isCompact && streakCount}
      <StreakHint streak={streak} />
    </Card>
  );
}
