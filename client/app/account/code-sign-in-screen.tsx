import { requestSignInCodeEndpoint } from '@sparegryde/domain/api/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmailCodeSteps } from '../../components/account/email-code-steps';
import { LegalLinks } from '../../components/account/legal-links';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { useLanguage } from '../../hooks/use-language';
import { signInWithCode } from '../../services/auth/code-sign-in';
import { useServices } from '../../services/services';
import { setPasswordPrompt } from '../../stores/password-prompt-store';
import type { ScreenProps } from '../navigation/root-stack';

/** A forgotten password is a code sign-in that is followed by the prompt for a new password. */
export function CodeSignInScreen({
  route,
}: ScreenProps<'CodeSignIn' | 'ForgotPassword'>): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const services = useServices();
  const language = useLanguage();
  const isPasswordForgotten = route.name === 'ForgotPassword';
  const textKey = isPasswordForgotten ? 'forgotPassword' : 'codeSignIn';

  async function signIn(email: string, code: string): Promise<void> {
    const { isPasswordRevoked } = await signInWithCode(services, email, code);
    if (isPasswordForgotten) setPasswordPrompt('forgotten');
    else if (isPasswordRevoked) setPasswordPrompt('revoked');
  }

  return (
    <Screen title={t(`${textKey}.title`)} hasBackButton>
      <EmailCodeSteps
        intro={{
          icon: isPasswordForgotten ? 'lock-reset' : 'email-fast-outline',
          title: t(`${textKey}.heading`),
          message: t(`${textKey}.message`),
        }}
        emailLabel={t('auth:email')}
        initialEmail={route.params?.email}
        submitLabel={t('auth:signIn.submit')}
        requestCode={(email) => services.api.call(requestSignInCodeEndpoint, { email, language })}
        submitCode={signIn}
      />
      <View className="grow justify-end">
        <Text variant="caption" className="text-center">
          {t('codeSignIn.consent')}
        </Text>
        <LegalLinks />
      </View>
    </Screen>
  );
}
