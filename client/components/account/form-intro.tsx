import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/card';
import type { IconName } from '../ui/icon';
import { IconTile } from '../ui/icon-tile';
import { Text } from '../ui/text';

export interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FormIntro({ icon, title, message }: FormIntroProps): ReactElement {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone="primary" />
        <Text role="heading" variant="subheading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text color="text-muted">{message}</Text>
    </Card>
  );
}
