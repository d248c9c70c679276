import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { CredentialsFields } from '../../components/auth/credentials-fields';
import { DishShowcase } from '../../components/auth/dish-showcase';
import { useCredentialsForm } from '../../components/auth/use-credentials-form';
import { WordMark } from '../../components/auth/word-mark';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { useServices } from '../../services/services';
import type { ScreenProps } from '../navigation/root-stack';

const passwordSchema = z.string().min(1);

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { auth } = useServices();
  const credentialsForm = useCredentialsForm(passwordSchema, auth.signIn);
  const getEmailParams = (): { email: string } => ({
    email: credentialsForm.form.getValues('email').trim(),
  });

  return (
    <Screen>
      <View className="grow justify-end pb-4 pt-8">
        <DishShowcase />
        <WordMark />
      </View>
      <CredentialsFields
        {...credentialsForm}
        passwordAutoComplete="current-password"
        passwordErrorText={t('signIn.passwordError')}
        submitLabel={t('signIn.submit')}
      />
      <View className="-mt-1 flex-row flex-wrap justify-around">
        <Button
          variant="text"
          size="small"
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', getEmailParams())}
          className="px-1"
        />
        <Button
          variant="text"
          size="small"
          label={t('signIn.useCode')}
          onPress={() => navigation.navigate('CodeSignIn', getEmailParams())}
          className="px-1"
        />
      </View>
      <View className="grow justify-end gap-2">
        <Text variant="secondary" className="text-center">
          {t('signIn.newUser')}
        </Text>
        <Button
          variant="tonal"
          label={t('signIn.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </Screen>
  );
}
