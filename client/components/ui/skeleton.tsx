import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.55;

interface SkeletonProps {
  className?: string;
}

/** A block that stands in for content; `className` gives its size. */
export function Skeleton({ className }: SkeletonProps): ReactElement {
  return <View className={twMerge('h-4 rounded-lg bg-surface-muted', className)} />;
}

/** Pulses the skeletons inside it, and announces them as one loading indicator. */
export function SkeletonGroup({
  className,
  children,
}: PropsWithChildren<SkeletonProps>): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View
        accessible
        role="progressbar"
        aria-label={t('loading')}
        aria-busy
        className={twMerge('gap-3', className)}
      >
        {children}
      </View>
    </Animated.View>
  );
}
