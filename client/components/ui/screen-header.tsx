import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** Shown to the right of the title. */
  actions?: ReactNode;
}

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="chevron-left" label={t('back')} onPress={navigation.goBack} />;
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = false,
  actions,
}: ScreenHeaderProps): ReactElement | null {
  if (title === undefined && !hasBackButton && !actions) return null;
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-4">
      {hasBackButton && <BackButton />}
      <View className="flex-1">
        {title !== undefined && (
          <Text role="heading" variant={hasBackButton ? 'heading' : 'title'} numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="secondary" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions && <View className="flex-row items-center gap-2">{actions}</View>}
    </View>
  );
}
