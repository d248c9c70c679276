import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useVoiceOverAnnouncement } from '../../hooks/use-voice-over-announcement';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES } from './tones';

const NOTICE_TONES = {
  info: { ...TONES.neutral, icon: 'information-outline' },
  success: { ...TONES.success, icon: 'check-circle-outline' },
  warning: { ...TONES.warning, icon: 'alert-outline' },
  error: { ...TONES.primary, icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof NOTICE_TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  className,
}: NoticeProps): ReactElement {
  const { color, className: toneClassName, icon: toneIcon } = NOTICE_TONES[tone];
  useVoiceOverAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      aria-live="polite"
      className={twMerge('flex-row gap-2.5 rounded-xl p-3', toneClassName, className)}
    >
      <Icon name={icon ?? toneIcon} size={20} color={color} />
      <View className="flex-1">
        {title !== undefined && (
          <Text variant="label" color={color} className="font-bold">
            {title}
          </Text>
        )}
        <Text role={tone === 'error' ? 'alert' : undefined} variant="secondary" color={color}>
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={() => action.onPress()}
            className="-mb-3 -mt-1 min-h-11 min-w-11 justify-center self-start active:opacity-60"
          >
            <Text variant="label" color={color} className="font-bold underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
