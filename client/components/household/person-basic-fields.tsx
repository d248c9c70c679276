import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '../ui/form-text-field';
import { SegmentedControl } from '../ui/segmented-control';
import type { PersonFieldsProps } from './person-form';

export function PersonBasicFields({ control }: PersonFieldsProps): ReactElement {
  const { t } = useTranslation('household');
  const { field: isChildField } = useController({ control, name: 'isChild' });
  return (
    <>
      <SegmentedControl
        label={t('person.type')}
        options={[
          { value: 'adult', label: t('person.adult') },
          { value: 'child', label: t('person.child') },
        ]}
        value={isChildField.value ? 'child' : 'adult'}
        onChange={(type) => isChildField.onChange(type === 'child')}
      />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="name"
          label={t('person.name')}
          errorText={t('person.nameError')}
          autoComplete="given-name"
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={40}
          className="flex-[2]"
        />
        <FormTextField
          control={control}
          name="age"
          label={t('person.age')}
          errorText={t(isChildField.value ? 'person.childAgeError' : 'person.ageError')}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={3}
          className="flex-1"
        />
      </View>
    </>
  );
}
