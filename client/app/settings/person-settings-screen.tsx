import type { ReactElement } from 'react';
import { PersonEditor } from '../../components/household/person-editor';
import { useHousehold } from '../../hooks/use-household';
import type { ScreenProps } from '../navigation/root-stack';

export function PersonSettingsScreen({ route }: ScreenProps<'PersonSettings'>): ReactElement {
  const household = useHousehold();
  return (
    <PersonEditor
      persons={household.persons}
      personId={route.params.personId}
      onSave={(persons) => household.saveHousehold({ persons })}
    />
  );
}
