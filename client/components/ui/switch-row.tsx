import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useColors } from '../../hooks/use-theme';
import { ROW_CLASSES, RowContent, type RowContentProps } from './row-content';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...content
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <View className={ROW_CLASSES}>
      <RowContent {...content} />
      <Switch
        aria-label={content.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={12}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={value ? colors['on-primary'] : colors['text-muted']}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}
