import { SECOND_MS } from '@sparegryde/domain/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/use-now';
import { useSubmission } from '../../hooks/use-submission';
import { Button } from '../ui/button';
import { ErrorNotice } from '../ui/error-notice';
import { Text } from '../ui/text';

/** A new code replaces the last one and counts toward an hourly limit, so the mail gets time to arrive. */
const RESEND_DELAY_MS = 30_000;

export function ResendButton({ onResend }: { onResend: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation('account');
  const nowMs = useNow();
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const resend = useSubmission(async () => {
    await onResend();
    setSentAtMs(nowMs);
  });

  const remainingSeconds = Math.ceil((sentAtMs + RESEND_DELAY_MS - nowMs) / SECOND_MS);
  if (remainingSeconds > 0) {
    return (
      <Text variant="secondary" isTabular className="py-3 text-center">
        {t('code.resendDelay', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <>
      <ErrorNotice error={resend.error} />
      <Button
        variant="text"
        size="small"
        label={t('code.resend')}
        isLoading={resend.isPending}
        onPress={resend.run}
      />
    </>
  );
}
