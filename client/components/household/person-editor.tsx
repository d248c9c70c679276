import { zodResolver } from '@hookform/resolvers/zod';
import { createPerson } from '@sparegryde/domain/portions';
import { ADULT_AGE, type Person } from '@sparegryde/domain/schemas/person';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveAndClose } from '../../hooks/use-save-and-close';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { IconButton } from '../ui/icon-button';
import { MenuGroup } from '../ui/menu-group';
import { Screen } from '../ui/screen';
import { UnsavedChangesSheet } from '../ui/unsaved-changes-sheet';
import { DietFields } from './diet-fields';
import { ExclusionsRow } from './exclusions-row';
import { ExternalMealsRow } from './external-meals-row';
import { PersonBasicFields } from './person-basic-fields';
import { createFormValues, personFormSchema, type PersonFormValues } from './person-form';
import { TargetFields } from './target-fields';

interface PersonEditorProps {
  persons: readonly Person[];
  /** The person to edit; undefined adds one. */
  personId?: string;
  /** Receives the whole list after a person was added, changed or removed. */
  onSave: (persons: Person[]) => Promise<void> | void;
}

function createEmptyFormValues(): PersonFormValues {
  const person = createPerson({ id: randomUUID(), name: '', isChild: false, age: ADULT_AGE });
  return { ...createFormValues(person), age: '' };
}

export function PersonEditor({ persons, personId, onSave }: PersonEditorProps): ReactElement {
  const { t } = useTranslation(['household', 'common']);
  // Both are fixed at mount, so that the screen does not change while it closes after a save.
  const [savedPerson] = useState(() => persons.find(({ id }) => id === personId));
  const [newPersonTitle] = useState(() => t(persons.length === 0 ? 'person.you' : 'person.new'));
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const save = useSaveAndClose(onSave);
  const { control, handleSubmit, formState } = useForm<PersonFormValues, unknown, Person>({
    resolver: zodResolver(personFormSchema),
    defaultValues: savedPerson ? createFormValues(savedPerson) : createEmptyFormValues(),
  });

  function savePerson(person: Person): Promise<void> {
    const index = persons.findIndex(({ id }) => id === person.id);
    if (index === -1) return save.run([...persons, person]);
    return save.run(persons.map((other) => (other.id === person.id ? person : other)));
  }

  function removePerson(): void {
    setIsConfirmingRemoval(false);
    void save.run(persons.filter(({ id }) => id !== personId));
  }

  return (
    <Screen
      title={savedPerson?.name ?? newPersonTitle}
      hasBackButton
      actions={
        savedPerson &&
        persons.length > 1 && (
          <IconButton
            icon="trash-can-outline"
            label={t('person.remove', { name: savedPerson.name })}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )
      }
      contentClassName="gap-4"
      footer={
        <Button
          label={t('common:save')}
          isLoading={save.isPending}
          onPress={handleSubmit(savePerson)}
        />
      }
    >
      <PersonBasicFields control={control} />
      <DietFields control={control} />
      <MenuGroup>
        <ExclusionsRow control={control} />
        <ExternalMealsRow control={control} />
      </MenuGroup>
      <TargetFields control={control} />
      <ConfirmSheet
        isVisible={isConfirmingRemoval}
        title={t('person.removeTitle', { name: savedPerson?.name ?? '' })}
        message={t('person.removeMessage')}
        confirmLabel={t('common:remove')}
        onConfirm={removePerson}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
      <UnsavedChangesSheet hasChanges={formState.isDirty && !save.isSaved} />
    </Screen>
  );
}
