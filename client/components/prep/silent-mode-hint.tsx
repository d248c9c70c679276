import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Text } from '../ui/text';

/** iOS mutes even time-sensitive notifications in silent mode; Android uses the alarm volume. */
export function SilentModeHint(): ReactElement | null {
  const { t } = useTranslation('prep');
  if (Platform.OS !== 'ios') return null;
  return (
    <Text variant="caption" className="px-1">
      {t('permission.silentMode')}
    </Text>
  );
}
