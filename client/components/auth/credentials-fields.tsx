import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { FormTextField } from '../ui/form-text-field';
import { Notice } from '../ui/notice';
import type { CredentialsForm } from './use-credentials-form';

interface CredentialsFieldsProps extends CredentialsForm {
  passwordAutoComplete: 'current-password' | 'new-password';
  passwordHint?: string;
  passwordErrorText: string;
  submitLabel: string;
}

export function CredentialsFields({
  form,
  submit,
  passwordAutoComplete,
  passwordHint,
  passwordErrorText,
  submitLabel,
}: CredentialsFieldsProps): ReactElement {
  const { t } = useTranslation('auth');
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        errorText={t('emailError')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('password')}
        hint={passwordHint}
        errorText={passwordErrorText}
        isPassword
        autoComplete={passwordAutoComplete}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {errors.root?.message !== undefined && <Notice tone="error" message={errors.root.message} />}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} className="mt-1" />
    </>
  );
}
