import { deleteAccountEndpoint } from '@sparegryde/domain/api/account';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormIntro } from '../../components/account/form-intro';
import { ReauthenticationForm } from '../../components/account/reauthentication-form';
import { useRecentSignIn } from '../../components/account/use-recent-sign-in';
import { useAppStore } from '../../components/paywall/use-app-store';
import { Button } from '../../components/ui/button';
import { CheckboxRow } from '../../components/ui/checkbox';
import { ErrorNotice } from '../../components/ui/error-notice';
import { MenuGroup } from '../../components/ui/menu-group';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { showToast } from '../../components/ui/toast';
import { useSubmission } from '../../hooks/use-submission';
import { useServices } from '../../services/services';
import { useProfile } from '../../stores/profile-store';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { api, auth } = useServices();
  const { subscription, members, isHouseholdOwner } = useProfile();
  const { storeName } = useAppStore();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const { runAction, blockedAction } = useRecentSignIn();

  async function deleteAccount(): Promise<void> {
    await api.call(deleteAccountEndpoint, {});
    await auth.signOut();
    showToast(t('deletion.done'));
  }

  const deletion = useSubmission(() => runAction(deleteAccount));

  if (blockedAction !== null) {
    return (
      <Screen title={t('deletion.title')} hasBackButton>
        <ReauthenticationForm submitLabel={t('deletion.submit')} onConfirmed={blockedAction} />
      </Screen>
    );
  }
  return (
    <Screen title={t('deletion.title')} hasBackButton>
      <FormIntro
        icon="trash-can-outline"
        title={t('deletion.heading')}
        message={t('deletion.message')}
      />
      {isHouseholdOwner && members.length > 1 && (
        <Notice icon="account-group-outline" message={t('deletion.members')} />
      )}
      <Notice
        tone={subscription?.period ? 'warning' : 'info'}
        icon="credit-card-outline"
        message={t('deletion.subscription', { storeName })}
      />
      <MenuGroup>
        <CheckboxRow
          title={t('deletion.confirmation')}
          isChecked={isConfirmed}
          onChange={setIsConfirmed}
        />
      </MenuGroup>
      <ErrorNotice error={deletion.error} />
      <Button
        label={t('deletion.submit')}
        isDisabled={!isConfirmed}
        isLoading={deletion.isPending}
        onPress={deletion.run}
      />
    </Screen>
  );
}
