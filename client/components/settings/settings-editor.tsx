import {
  planningSettingsSchema,
  type PlanningSettings,
} from '@sparegryde/domain/schemas/planning-settings';
import isEqual from 'lodash/isEqual';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHousehold } from '../../hooks/use-household';
import { useSaveAndClose } from '../../hooks/use-save-and-close';
import type { SettingsFieldsProps } from '../household/settings-fields';
import { Button } from '../ui/button';
import { ErrorText } from '../ui/error-text';
import { OfflineBanner } from '../ui/offline-banner';
import { Screen } from '../ui/screen';
import { UnsavedChangesSheet } from '../ui/unsaved-changes-sheet';
import { ReadOnlyNotice } from './read-only-notice';

interface SettingsEditorProps {
  title: string;
  renderFields: (props: SettingsFieldsProps) => ReactNode;
}

/** A screen that edits some of the planning settings, and saves them together. */
export function SettingsEditor({ title, renderFields }: SettingsEditorProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { settings: savedSettings, isReadOnly, saveHousehold } = useHousehold();
  const [changes, setChanges] = useState<Partial<PlanningSettings>>({});
  const save = useSaveAndClose(saveHousehold);
  const settings = { ...savedSettings, ...changes };
  const hasChanges = !isEqual(settings, savedSettings);
  const isValid = planningSettingsSchema.safeParse(settings).success;

  return (
    <Screen
      title={title}
      hasBackButton
      footer={
        !isReadOnly && (
          <>
            {!isValid && (
              <ErrorText
                message={t(settings.storeIds.length === 0 ? 'storeRequired' : 'postcodeRequired')}
                className="text-center"
              />
            )}
            <Button
              label={t('common:save')}
              isDisabled={!hasChanges || !isValid}
              isLoading={save.isPending}
              onPress={() => save.run({ settings })}
            />
          </>
        )
      }
    >
      {!isReadOnly && <OfflineBanner message={t('offline')} />}
      <ReadOnlyNotice />
      {renderFields({
        settings,
        isDisabled: isReadOnly,
        onChange: (newChanges) => setChanges((oldChanges) => ({ ...oldChanges, ...newChanges })),
      })}
      <UnsavedChangesSheet hasChanges={hasChanges && !save.isSaved} />
    </Screen>
  );
}
