import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';
import { useVoiceOverAnnouncement } from '../../hooks/use-voice-over-announcement';
import { Text } from './text';

interface ErrorTextProps {
  message: string;
  className?: string;
}

/** A validation error, which screen readers announce when it appears. */
export function ErrorText({ message, className }: ErrorTextProps): ReactElement {
  useVoiceOverAnnouncement(message);
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="secondary"
      color="primary"
      className={twMerge('px-1', className)}
    >
      {message}
    </Text>
  );
}
