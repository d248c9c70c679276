import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@sparegryde/domain/schemas/credentials';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LegalLinks } from '../../components/account/legal-links';
import { CredentialsFields } from '../../components/auth/credentials-fields';
import { useCredentialsForm } from '../../components/auth/use-credentials-form';
import { BenefitList } from '../../components/ui/benefit-list';
import { Card } from '../../components/ui/card';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { useServices } from '../../services/services';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { auth } = useServices();
  const credentialsForm = useCredentialsForm(newPasswordSchema, auth.signUp);

  return (
    <Screen title={t('signUp.title')} hasBackButton>
      <CredentialsFields
        {...credentialsForm}
        passwordAutoComplete="new-password"
        passwordHint={t('signUp.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        passwordErrorText={t('signUp.passwordError', { length: MIN_PASSWORD_LENGTH })}
        submitLabel={t('signUp.submit')}
      />
      <View>
        <Text variant="caption" className="text-center">
          {t('signUp.consent')}
        </Text>
        <LegalLinks />
      </View>
      <Card>
        <BenefitList
          benefits={[
            t('signUp.benefits.dinners'),
            t('signUp.benefits.prices'),
            t('signUp.benefits.free'),
          ]}
        />
      </Card>
    </Screen>
  );
}
