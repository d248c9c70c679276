import {
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
  updateProfileEndpoint,
} from '@sparegryde/domain/api/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { profileResource, useProfile } from '../../stores/profile-store';
import { Sheet } from '../ui/sheet';
import { SingleFieldForm } from './single-field-form';

interface NameSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function NameSheet({ isVisible, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { api } = useServices();
  const profile = useProfile();

  async function saveName(displayName: string): Promise<void> {
    profileResource.setData(await api.call(updateProfileEndpoint, { displayName }));
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t('name.title')} onClose={onClose}>
      <SingleFieldForm
        schema={displayNameSchema}
        initialValue={profile.displayName}
        label={t('name.label')}
        hint={t('name.hint')}
        errorText={t('name.error', { length: MAX_DISPLAY_NAME_LENGTH })}
        autoComplete="given-name"
        autoCapitalize="words"
        submitLabel={t('common:save')}
        onSubmit={saveName}
      />
    </Sheet>
  );
}
