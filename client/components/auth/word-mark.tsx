import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/text';

const LOGO = require('../../assets/brand/logo.png');
const LOGO_STYLE = { width: 48, height: 48 };

export function WordMark(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <View className="items-center gap-2">
      <View className="flex-row items-center gap-3">
        <Image aria-hidden source={LOGO} style={LOGO_STYLE} />
        <Text role="heading" variant="display" color="primary" className="pt-1.5">
          Sparegryde
        </Text>
      </View>
      <Text color="text-muted" className="text-center">
        {t('tagline')}
      </Text>
    </View>
  );
}
