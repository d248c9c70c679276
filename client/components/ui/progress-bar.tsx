import clamp from 'lodash/clamp';
import times from 'lodash/times';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

const FILL_CLASSES = { primary: 'bg-primary', success: 'bg-success', warning: 'bg-warning' };

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: keyof typeof FILL_CLASSES;
  className?: string;
}

export function ProgressBar({
  label,
  progress,
  color = 'primary',
  className,
}: ProgressBarProps): ReactElement {
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={twMerge('h-2 overflow-hidden rounded-full bg-surface-muted', className)}
    >
      <View
        className={twMerge('h-full rounded-full', FILL_CLASSES[color])}
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}

interface ProgressSegmentsProps {
  label: string;
  segmentCount: number;
  filledCount: number;
}

export function ProgressSegments({
  label,
  segmentCount,
  filledCount,
}: ProgressSegmentsProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} className="flex-row gap-1.5">
      {times(segmentCount, (index) => (
        <View
          key={index}
          className={twMerge(
            'h-1.5 flex-1 rounded-full',
            index < filledCount ? 'bg-primary' : 'bg-outline',
          )}
        />
      ))}
    </View>
  );
}
