import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/screen';

export function TemporaryScreen(): ReactElement {
  return <Screen title={useRoute().name} hasBackButton />;
}
