import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@sparegryde/domain/schemas/credentials';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import {
  setPasswordPrompt,
  usePasswordPromptStore,
  type PasswordPromptReason,
} from '../../stores/password-prompt-store';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { showToast } from '../ui/toast';
import { ReauthenticationForm } from './reauthentication-form';
import { SingleFieldForm } from './single-field-form';
import { useRecentSignIn } from './use-recent-sign-in';

function closePrompt(): void {
  setPasswordPrompt(null);
}

function PasswordForm({ reason }: { reason: PasswordPromptReason }): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const { auth } = useServices();
  const { runAction, blockedAction } = useRecentSignIn();

  async function savePassword(password: string): Promise<void> {
    await auth.updatePassword(password);
    closePrompt();
    showToast(t('password.saved'));
  }

  if (blockedAction !== null)
    return <ReauthenticationForm submitLabel={t('password.submit')} onConfirmed={blockedAction} />;
  return (
    <>
      <Text color="text-muted">{t(`password.messages.${reason}`)}</Text>
      <SingleFieldForm
        schema={newPasswordSchema}
        label={t('password.label')}
        hint={t('auth:signUp.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        errorText={t('auth:signUp.passwordError', { length: MIN_PASSWORD_LENGTH })}
        isPassword
        autoComplete="new-password"
        submitLabel={t('password.submit')}
        onSubmit={(password) => runAction(() => savePassword(password))}
      />
      {reason !== 'requested' && (
        <Button variant="text" size="small" label={t('password.skip')} onPress={closePrompt} />
      )}
    </>
  );
}

/** Opens over any screen when `setPasswordPrompt` is given a reason. */
export function PasswordSheet(): ReactElement {
  const { t } = useTranslation('account');
  const reason = usePasswordPromptStore((state) => state.reason);
  return (
    <Sheet isVisible={reason !== null} title={t('password.title')} onClose={closePrompt}>
      {reason !== null && <PasswordForm reason={reason} />}
    </Sheet>
  );
}
