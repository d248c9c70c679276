import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openUrl } from '../../services/open-url';
import { useServices } from '../../services/services';
import { Button } from '../ui/button';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { legalUrls } = useServices();
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button
        variant="text"
        size="small"
        label={t('legal.terms')}
        onPress={() => openUrl(legalUrls.terms)}
      />
      <Button
        variant="text"
        size="small"
        label={t('legal.privacy')}
        onPress={() => openUrl(legalUrls.privacy)}
      />
    </View>
  );
}
