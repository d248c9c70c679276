import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon, type IconName } from './icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'neutral' }: IconTileProps): ReactElement {
  const { className, color } = TONES[tone];
  return (
    <View className={twMerge('h-10 w-10 items-center justify-center rounded-xl', className)}>
      <Icon name={icon} size={20} color={tone === 'neutral' ? 'text' : color} />
    </View>
  );
}
