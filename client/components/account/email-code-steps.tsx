import { emailSchema } from '@sparegryde/domain/schemas/credentials';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { FormIntro, type FormIntroProps } from './form-intro';
import { MailedCodeForm } from './mailed-code-form';
import { SingleFieldForm } from './single-field-form';

interface EmailCodeStepsProps {
  intro: FormIntroProps;
  emailLabel: string;
  emailHint?: string;
  initialEmail?: string;
  submitLabel: string;
  requestCode: (email: string) => Promise<unknown>;
  submitCode: (email: string, code: string) => Promise<unknown>;
}

/** Asks for an address, then for the code that was mailed to it. */
export function EmailCodeSteps({
  intro,
  emailLabel,
  emailHint,
  initialEmail = '',
  submitLabel,
  requestCode,
  submitCode,
}: EmailCodeStepsProps): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const [email, setEmail] = useState(initialEmail);
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(recipient: string): Promise<void> {
    await requestCode(recipient);
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (isCodeSent) {
    return (
      <>
        <MailedCodeForm
          email={email}
          submitLabel={submitLabel}
          onSubmit={(code) => submitCode(email, code)}
          onResend={() => requestCode(email)}
        />
        <Button
          variant="text"
          size="small"
          label={t('code.changeEmail')}
          onPress={() => setIsCodeSent(false)}
          className="-mt-3"
        />
      </>
    );
  }
  return (
    <>
      <FormIntro {...intro} />
      <SingleFieldForm
        schema={emailSchema}
        initialValue={email}
        label={emailLabel}
        hint={emailHint}
        errorText={t('auth:emailError')}
        inputMode="email"
        autoComplete="email"
        submitLabel={t('code.send')}
        onSubmit={sendCode}
      />
    </>
  );
}
