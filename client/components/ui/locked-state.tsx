import { useNavigation } from '@react-navigation/native';
import type { PaidTier } from '@sparegryde/domain/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from './badge';
import { BenefitList } from './benefit-list';
import { Button } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface LockedStateProps {
  icon: IconName;
  title: string;
  message?: string;
  benefits: readonly string[];
  /** The tier that the paywall selects, for a feature that only one tier has. */
  tierId?: PaidTier;
}

/** Shows what a paid feature gives, and opens the paywall. */
export function LockedState({
  icon,
  title,
  message,
  benefits,
  tierId,
}: LockedStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="p-0">
      <View className="items-center gap-3 bg-primary-container px-4 py-6">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-surface">
          <Icon name={icon} size={40} color="primary" />
        </View>
        <Badge tone="solid" icon="lock-outline" label={t('locked.badge')} className="self-center" />
      </View>
      <View className="gap-4 p-4">
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="text-muted">{message}</Text>}
        </View>
        <BenefitList benefits={benefits} />
        <Button
          label={t('locked.action')}
          onPress={() => navigation.navigate('Paywall', tierId && { tierId })}
        />
      </View>
    </Card>
  );
}
