import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

export function MissingDish(): ReactElement {
  const { t } = useTranslation('dish');
  const navigation = useNavigation();
  return (
    <Screen hasBackButton>
      <EmptyState
        icon="silverware-fork-knife"
        title={t('missing.title')}
        action={{ label: t('missing.action'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
