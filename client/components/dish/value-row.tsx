import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextColor } from '../ui/text';

interface ValueRowProps {
  label: string;
  value: string;
  description?: string;
  valueColor?: TextColor;
}

export function ValueRow({ label, value, description, valueColor }: ValueRowProps): ReactElement {
  return (
    <View accessible className="min-h-11 flex-row items-center gap-3 px-4 py-2.5">
      <View className="flex-1">
        <Text>{label}</Text>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
      </View>
      <Text variant="bodyStrong" color={valueColor} isTabular maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
    </View>
  );
}
