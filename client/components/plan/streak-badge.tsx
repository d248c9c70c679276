import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useResource } from '../../hooks/use-resource';
import { streakResource } from '../../stores/streak-resource';
import { Badge } from '../ui/badge';

/** Opens Me, which explains the streak. */
export function StreakBadge(): ReactElement | null {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { data: streak } = useResource(streakResource);
  if (streak === null) return null;
  const weeks = t('streak', { count: streak.current });
  return (
    <Pressable
      role="button"
      aria-label={t('streakLabel', { weeks })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Me' }, { pop: true })}
      className="min-h-11 min-w-11 justify-center active:opacity-70"
    >
      <Badge
        size="large"
        icon="fire"
        tone={streak.current > 0 ? 'primary' : 'neutral'}
        label={isCompact ? String(streak.current) : weeks}
      />
    </Pressable>
  );
}
