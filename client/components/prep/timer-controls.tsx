import { isTimerExpired, type TimerChange } from '@sparegryde/domain/prep/timer';
import type { Timer } from '@sparegryde/domain/schemas/prep-timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';

interface TimerControlsProps {
  timer: Timer;
  nowMs: number;
  onChange: (change: TimerChange) => void;
}

/** Add a minute, and either pause and end or, once the timer has expired, dismiss. */
export function TimerControls({ timer, nowMs, onChange }: TimerControlsProps): ReactElement {
  const { t } = useTranslation('prep');
  const isExpired = isTimerExpired(timer, nowMs);
  const toggle = timer.pausedAt === null ? 'pause' : 'resume';
  return (
    <View className="grow flex-row items-center gap-2">
      <Button
        variant="surface"
        size="small"
        className="grow"
        label={t('timer.extend')}
        accessibilityLabel={t('timer.extendLabel')}
        onPress={() => onChange('extend')}
      />
      {isExpired ? (
        <Button
          size="small"
          className="grow px-6"
          label={t('timer.dismiss')}
          onPress={() => onChange('end')}
        />
      ) : (
        <>
          <IconButton
            variant="tonal"
            icon={toggle === 'pause' ? 'pause' : 'play'}
            label={t(`timer.${toggle}`)}
            onPress={() => onChange(toggle)}
          />
          <IconButton
            variant="tonal"
            icon="stop"
            label={t('timer.end')}
            onPress={() => onChange('end')}
          />
        </>
      )}
    </View>
  );
}
