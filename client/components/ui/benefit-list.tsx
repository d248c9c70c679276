import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

export function BenefitList({ benefits }: { benefits: readonly string[] }): ReactElement {
  return (
    <View className="gap-3">
      {benefits.map((benefit) => (
        <View key={benefit} className="flex-row gap-2.5">
          <Icon name="check-circle" color="success" />
          <Text className="flex-1">{benefit}</Text>
        </View>
      ))}
    </View>
  );
}
