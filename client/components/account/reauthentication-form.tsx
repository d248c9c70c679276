import { requestSignInCodeEndpoint } from '@sparegryde/domain/api/account';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useLanguage } from '../../hooks/use-language';
import { useSubmission } from '../../hooks/use-submission';
import { signInWithCode } from '../../services/auth/code-sign-in';
import { useServices } from '../../services/services';
import { useProfile } from '../../stores/profile-store';
import { Button } from '../ui/button';
import { ErrorNotice } from '../ui/error-notice';
import { FormIntro } from './form-intro';
import { MailedCodeForm } from './mailed-code-form';
import { SingleFieldForm } from './single-field-form';

const passwordSchema = z.string().min(1);

interface ReauthenticationFormProps {
  submitLabel: string;
  /** Repeats the action that required a recent sign-in. */
  onConfirmed: () => Promise<void>;
}

export function ReauthenticationForm({
  submitLabel,
  onConfirmed,
}: ReauthenticationFormProps): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const services = useServices();
  const language = useLanguage();
  const email = useProfile().email ?? '';
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(): Promise<void> {
    await services.api.call(requestSignInCodeEndpoint, { email, language });
    setIsCodeSent(true);
  }

  async function confirmWithCode(code: string): Promise<void> {
    await signInWithCode(services, email, code);
    await onConfirmed();
  }

  async function confirmWithPassword(password: string): Promise<void> {
    await services.auth.reauthenticate(password);
    await onConfirmed();
  }

  const codeRequest = useSubmission(sendCode);

  if (isCodeSent) {
    return (
      <MailedCodeForm
        email={email}
        submitLabel={submitLabel}
        onSubmit={confirmWithCode}
        onResend={sendCode}
      />
    );
  }
  return (
    <>
      <FormIntro
        icon="shield-lock-outline"
        title={t('reauthentication.title')}
        message={t('reauthentication.message', { email })}
      />
      <SingleFieldForm
        schema={passwordSchema}
        label={t('reauthentication.password')}
        errorText={t('auth:signIn.passwordError')}
        isPassword
        autoComplete="current-password"
        submitLabel={submitLabel}
        onSubmit={confirmWithPassword}
      />
      <ErrorNotice error={codeRequest.error} />
      <Button
        variant="text"
        size="small"
        label={t('reauthentication.useCode')}
        isLoading={codeRequest.isPending}
        onPress={codeRequest.run}
      />
    </>
  );
}
