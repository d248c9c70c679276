import {
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  renewInviteEndpoint,
  type Invite,
} from '@sparegryde/domain/api/family';
import { getLocalDate } from '@sparegryde/domain/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useDateFormat } from '../../hooks/use-date-format';
import { useResource } from '../../hooks/use-resource';
import { getErrorText } from '../../services/error-text';
import { useServices } from '../../services/services';
import { inviteResource } from '../../stores/invite-resource';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Notice } from '../ui/notice';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';
import { Text } from '../ui/text';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

function InviteCode({ code, expiresAt }: Invite): ReactElement {
  const { t } = useTranslation('account');
  const date = useDateFormat().formatDate(getLocalDate(expiresAt));
  const share = useAction(() => Share.share({ message: t('invite.shareMessage', { code, date }) }));
  return (
    <>
      <View className="items-center gap-1 rounded-xl bg-primary-container px-2 py-4">
        <Text
          selectable
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          color="primary"
          aria-label={[...code].join(' ')}
          className="text-center tracking-[3px]"
        >
          {code.slice(0, GROUP_LENGTH)} {code.slice(GROUP_LENGTH)}
        </Text>
        <Text variant="secondary">{t('invite.expiry', { date })}</Text>
      </View>
      <Button icon="share-variant-outline" label={t('invite.share')} onPress={share.run} />
    </>
  );
}

export function InviteCard(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { api, clock } = useServices();
  const { data, error, isLoading, refresh } = useResource(inviteResource);
  const renew = useAction(async () =>
    inviteResource.setData(await api.call(renewInviteEndpoint, {})),
  );

  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-56 rounded-2xl" />
      </SkeletonGroup>
    );
  }
  if (data === null) {
    return (
      <Notice
        tone="error"
        message={getErrorText(error)}
        action={{ label: t('common:retry'), onPress: refresh }}
      />
    );
  }
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text role="heading" variant="subheading">
          {t('invite.title')}
        </Text>
        <Text variant="secondary">{t('invite.message', { count: INVITE_LIFETIME_DAYS })}</Text>
      </View>
      {data.invite !== null && clock.now() < data.invite.expiresAt ? (
        <>
          <InviteCode {...data.invite} />
          <Button
            variant="text"
            size="small"
            icon="refresh"
            label={t('invite.renew')}
            isLoading={renew.isPending}
            onPress={renew.run}
            className="-mb-2 -mt-1"
          />
        </>
      ) : (
        <Button
          icon="account-plus-outline"
          label={t('invite.create')}
          isLoading={renew.isPending}
          onPress={renew.run}
        />
      )}
    </Card>
  );
}
