import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/text';

const LOGO = require('../../assets/brand/logo.png');
const LOGO_STYLE = { width: 88, height: 88 };

export function WordMark(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <View className="items-center gap-1">
      <Image aria-hidden source={LOGO} style={LOGO_STYLE} />
      <Text role="heading" variant="display" color="primary" className="pt-2">
        Sparegryde
      </Text>
      <Text color="text-muted" className="text-center">
        {t('tagline')}
      </Text>
    </View>
  );
}
