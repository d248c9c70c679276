import type { Profile } from '@sparegryde/domain/api/profile';
import { MAX_MEMBER_COUNT } from '@sparegryde/domain/schemas/household';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../stores/profile-store';
import { Avatar } from '../ui/avatar';
import { IconButton } from '../ui/icon-button';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';

export type Member = Profile['members'][number];

export function MemberList({ onRemove }: { onRemove: (member: Member) => void }): ReactElement {
  const { t } = useTranslation('account');
  const { userId, members, isHouseholdOwner } = useProfile();
  return (
    <MenuGroup
      title={t('family.memberCount', { memberCount: members.length, maxCount: MAX_MEMBER_COUNT })}
    >
      {members.map((member) => {
        const name = member.displayName || t('family.unnamed');
        return (
          <MenuRow
            key={member.userId}
            leading={<Avatar name={name} />}
            title={member.userId === userId ? t('family.self', { name }) : name}
            subtitle={t(member.isOwner ? 'family.ownerRole' : 'family.memberRole')}
            trailing={
              isHouseholdOwner &&
              !member.isOwner && (
                <IconButton
                  variant="tonal"
                  icon="account-remove-outline"
                  label={t('family.remove.confirm', { name })}
                  onPress={() => onRemove({ ...member, displayName: name })}
                />
              )
            }
          />
        );
      })}
    </MenuGroup>
  );
}
