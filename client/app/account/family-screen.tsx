import { MAX_MEMBER_COUNT } from '@sparegryde/domain/schemas/household';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteCard } from '../../components/family/invite-card';
import { LeaveButton } from '../../components/family/leave-button';
import { MemberList, type Member } from '../../components/family/member-list';
import { RemoveMemberSheet } from '../../components/family/remove-member-sheet';
import { LockedState } from '../../components/ui/locked-state';
import { MenuGroup } from '../../components/ui/menu-group';
import { MenuRow } from '../../components/ui/menu-row';
import { Notice } from '../../components/ui/notice';
import { OfflineBanner } from '../../components/ui/offline-banner';
import { Screen } from '../../components/ui/screen';
import { useResource } from '../../hooks/use-resource';
import { getOwnerName } from '../../services/billing/subscription-status';
import { profileResource, useProfile } from '../../stores/profile-store';
import type { ScreenProps } from '../navigation/root-stack';

function OwnerSection(): ReactElement {
  const { t } = useTranslation('account');
  const { tier, members } = useProfile();
  if (tier !== 'family') {
    return (
      <LockedState
        icon="account-group-outline"
        tierId="family"
        title={t('family.locked.title')}
        benefits={[
          t('family.locked.phones', { count: MAX_MEMBER_COUNT }),
          t('family.locked.list'),
          t('family.locked.plan'),
        ]}
      />
    );
  }
  if (members.length >= MAX_MEMBER_COUNT) return <Notice message={t('family.full')} />;
  return <InviteCard />;
}

export function FamilyScreen({ navigation }: ScreenProps<'Family'>): ReactElement {
  const { t } = useTranslation('account');
  const profile = useProfile();
  const { refresh, isRefreshing } = useResource(profileResource);
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);
  const isShared = profile.members.length > 1;
  const hasFamilyTier = profile.tier === 'family';

  return (
    <Screen title={t('family.title')} hasBackButton onRefresh={refresh} isRefreshing={isRefreshing}>
      <OfflineBanner />
      {isShared && !hasFamilyTier && (
        <Notice
          tone="warning"
          message={t(profile.isHouseholdOwner ? 'family.ownerLapsed' : 'family.memberLapsed', {
            name: getOwnerName(profile),
          })}
        />
      )}
      {(isShared || hasFamilyTier) && <MemberList onRemove={setMemberToRemove} />}
      {profile.isHouseholdOwner ? <OwnerSection /> : <LeaveButton />}
      {!isShared && (
        <MenuGroup>
          <MenuRow
            icon="home-import-outline"
            title={t('join.title')}
            subtitle={t('join.rowSubtitle')}
            onPress={() => navigation.navigate('JoinHousehold')}
          />
        </MenuGroup>
      )}
      {memberToRemove !== null && (
        <RemoveMemberSheet member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </Screen>
  );
}
