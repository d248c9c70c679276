import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './text';

interface AvatarProps {
  name: string;
  size?: 'regular' | 'large';
}

/** A circle with the first letter of `name`. */
export function Avatar({ name, size = 'regular' }: AvatarProps): ReactElement {
  const isLarge = size === 'large';
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      className={twMerge(
        'items-center justify-center rounded-full bg-primary-container',
        isLarge ? 'h-14 w-14' : 'h-10 w-10',
      )}
    >
      <Text
        variant={isLarge ? 'heading' : 'subheading'}
        color="primary"
        maxFontSizeMultiplier={1.2}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
