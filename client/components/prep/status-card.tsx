import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Card } from '../ui/card';
import { Icon, type IconName } from '../ui/icon';
import { Text } from '../ui/text';
import { TONES, type Tone } from '../ui/tones';

interface StatusCardProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function StatusCard({
  icon,
  tone,
  title,
  message,
  children,
}: StatusCardProps): ReactElement {
  const { className, color } = TONES[tone];
  return (
    <Card className="items-center gap-2 p-5">
      <View
        className={twMerge('mb-1 h-16 w-16 items-center justify-center rounded-full', className)}
      >
        <Icon name={icon} size={32} color={color} />
      </View>
      <Text role="heading" aria-live="polite" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="text-muted" className="text-center">
        {message}
      </Text>
      {children}
    </Card>
  );
}
