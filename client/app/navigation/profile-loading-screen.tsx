import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/button';
import { ErrorState } from '../../components/ui/error-state';
import { ListSkeleton } from '../../components/ui/list-skeleton';
import { Screen } from '../../components/ui/screen';
import { useAction } from '../../hooks/use-action';
import { useServices } from '../../services/services';
import { profileResource } from '../../stores/profile-store';

/** Shown after the first sign-in on a device, while no profile is cached. */
export function ProfileLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, auth } = useServices();
  const error = profileResource.useError();
  const signOut = useAction(auth.signOut);
  return (
    <Screen title="Sparegryde">
      {error === null ? (
        <ListSkeleton />
      ) : (
        <ErrorState error={error} onRetry={() => profileResource.refresh(api)}>
          <Button variant="text" label={t('signOut')} onPress={signOut.run} />
        </ErrorState>
      )}
    </Screen>
  );
}
