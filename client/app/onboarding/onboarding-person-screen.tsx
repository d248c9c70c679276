import type { ReactElement } from 'react';
import { PersonEditor } from '../../components/household/person-editor';
import { useOnboardingStore } from '../../stores/onboarding-store';
import type { ScreenProps } from '../navigation/root-stack';

export function OnboardingPersonScreen({ route }: ScreenProps<'OnboardingPerson'>): ReactElement {
  return (
    <PersonEditor
      persons={useOnboardingStore((state) => state.persons)}
      personId={route.params.personId}
      onSave={(persons) => void useOnboardingStore.setState({ persons })}
    />
  );
}
