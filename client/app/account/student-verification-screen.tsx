import { requestStudentCodeEndpoint, verifyStudentEndpoint } from '@sparegryde/domain/api/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailCodeSteps } from '../../components/account/email-code-steps';
import { Button } from '../../components/ui/button';
import { EmptyState } from '../../components/ui/empty-state';
import { Screen } from '../../components/ui/screen';
import { useLanguage } from '../../hooks/use-language';
import { playSuccessHaptic } from '../../services/haptics';
import { useServices } from '../../services/services';
import { profileResource, useProfile } from '../../stores/profile-store';
import type { ScreenProps } from '../navigation/root-stack';

export function StudentVerificationScreen({
  navigation,
}: ScreenProps<'StudentVerification'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { api } = useServices();
  const language = useLanguage();
  const { isStudentVerified } = useProfile();

  async function verifyCode(code: string): Promise<void> {
    profileResource.setData(await api.call(verifyStudentEndpoint, { code }));
    playSuccessHaptic();
  }

  if (isStudentVerified) {
    return (
      <Screen
        title={t('student.title')}
        hasBackButton
        footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="check-decagram-outline"
          title={t('student.verified.title')}
          message={t('student.verified.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('student.title')} hasBackButton>
      <EmailCodeSteps
        intro={{
          icon: 'school-outline',
          title: t('student.heading'),
          message: t('student.message'),
        }}
        emailLabel={t('student.emailLabel')}
        emailHint={t('student.emailHint')}
        submitLabel={t('student.submit')}
        requestCode={(email) => api.call(requestStudentCodeEndpoint, { email, language })}
        submitCode={(_email, code) => verifyCode(code)}
      />
    </Screen>
  );
}
