import { getRemainingMs } from '@sparegryde/domain/prep/timer';
import type { Timer } from '@sparegryde/domain/schemas/prep-timer';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useColors } from '../../hooks/use-theme';
import { Icon } from '../ui/icon';

interface TimerRingProps extends PropsWithChildren {
  timer: Timer;
  nowMs: number;
  size: number;
}

/** A ring that empties as the timer runs, around `children`. */
export function TimerRing({ timer, nowMs, size, children }: TimerRingProps): ReactElement {
  const colors = useColors();
  const isPaused = timer.pausedAt !== null;
  const strokeWidth = Math.round(size / 10);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const remainingShare = getRemainingMs(timer, nowMs) / timer.durationMs;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute inset-0">
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors['surface-muted']} />
          <G transform={`rotate(-90 ${center} ${center})`}>
            <Circle
              {...circle}
              stroke={isPaused ? colors['text-muted'] : colors.primary}
              strokeLinecap="round"
              strokeDasharray={[circumference * remainingShare, circumference]}
            />
          </G>
        </Svg>
      </View>
      {isPaused ? <Icon name="pause" size={size / 2} color="text-muted" /> : children}
    </View>
  );
}
