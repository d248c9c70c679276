import {
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_LIFETIME_MIN,
} from '@sparegryde/domain/api/account';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmission } from '../../hooks/use-submission';
import { getErrorText } from '../../services/error-text';
import { Button } from '../ui/button';
import { CodeInput } from './code-input';
import { FormIntro } from './form-intro';
import { ResendButton } from './resend-button';

interface MailedCodeFormProps {
  email: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

/** Takes the code that has been mailed to `email`, and submits it when the last digit is entered. */
export function MailedCodeForm({
  email,
  submitLabel,
  onSubmit,
  onResend,
}: MailedCodeFormProps): ReactElement {
  const { t } = useTranslation('account');
  const [code, setCode] = useState('');
  const submission = useSubmission(onSubmit);

  function changeCode(newCode: string): void {
    // A digit typed into a full field changes nothing, and must not use up an attempt.
    if (newCode === code) return;
    setCode(newCode);
    submission.clearError();
    if (newCode.length === VERIFICATION_CODE_LENGTH) void submission.run(newCode);
  }

  async function resendCode(): Promise<void> {
    await onResend();
    changeCode('');
  }

  return (
    <>
      <FormIntro
        icon="email-check-outline"
        title={t('code.title')}
        message={t('code.message', { email, minutes: VERIFICATION_CODE_LIFETIME_MIN })}
      />
      <CodeInput
        label={t('code.label', { length: VERIFICATION_CODE_LENGTH })}
        format="digits"
        length={VERIFICATION_CODE_LENGTH}
        value={code}
        onChange={changeCode}
        error={submission.error === null ? undefined : getErrorText(submission.error)}
        autoFocus
      />
      <Button
        label={submitLabel}
        isLoading={submission.isPending}
        isDisabled={code.length < VERIFICATION_CODE_LENGTH}
        onPress={() => submission.run(code)}
      />
      <ResendButton onResend={resendCode} />
    </>
  );
}
