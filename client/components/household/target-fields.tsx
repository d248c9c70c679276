import {
  getDefaultKcalTarget,
  getPortionFactor,
  STANDARD_DAILY_KCAL,
} from '@sparegryde/domain/portions';
import { personSchema, type Person } from '@sparegryde/domain/schemas/person';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { FormTextField } from '../ui/form-text-field';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { Stepper } from '../ui/stepper';
import { Text } from '../ui/text';
import { convertFormValues, type PersonFieldsProps } from './person-form';

const PORTION_PERCENTAGES = { min: 25, max: 250, step: 5 };

/** Returns the smallest step of the portion size that covers `kcalTarget`. */
function getCoveringPercentage(kcalTarget: number): number {
  const { step } = PORTION_PERCENTAGES;
  return Math.ceil((kcalTarget * 100) / STANDARD_DAILY_KCAL / step) * step;
}

/** Returns null while the age or the calorie target is unfinished. */
function getPortionFactorIfValid(person: Person): number | null {
  const { age, kcalTarget } = personSchema.shape;
  const isValid =
    age.safeParse(person.age).success && kcalTarget.safeParse(person.kcalTarget).success;
  return isValid ? getPortionFactor(person) : null;
}

export function TargetFields({ control }: PersonFieldsProps): ReactElement {
  const { t } = useTranslation(['household', 'common']);
  const person = useWatch({ control, compute: convertFormValues });
  const { field: overrideField } = useController({ control, name: 'portionFactorOverride' });
  const portionFactor = getPortionFactorIfValid(person);
  const percentage = Math.round((portionFactor ?? overrideField.value ?? 1) * 100);
  const dailyKcal = Math.round((portionFactor ?? 1) * STANDARD_DAILY_KCAL);
  const isChildUnderfed = person.isChild && portionFactor !== null && dailyKcal < person.kcalTarget;
  const coveringPercentage = getCoveringPercentage(person.kcalTarget);

  return (
    <Section title={t('targets.title')} footnote={t('common:notMedicalAdvice')}>
      <Card className="gap-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="bodyStrong">{t('targets.portion')}</Text>
          <Stepper
            label={t('targets.portionLabel')}
            value={percentage}
            {...PORTION_PERCENTAGES}
            onChange={(newPercentage) => overrideField.onChange(newPercentage / 100)}
          >
            <Text
              variant="subheading"
              isTabular
              aria-live="polite"
              className="min-w-14 text-center"
            >
              {t('targets.portionValue', { percentage })}
            </Text>
          </Stepper>
        </View>
        {isChildUnderfed && (
          <Notice
            tone="warning"
            message={t('targets.childNote', { dailyKcal, kcalTarget: person.kcalTarget })}
            action={{
              label: t('targets.raise', { percentage: coveringPercentage }),
              onPress: () => overrideField.onChange(coveringPercentage / 100),
            }}
          />
        )}
        {overrideField.value !== null && (
          <Button
            variant="surface"
            size="small"
            label={t('targets.reset')}
            onPress={() => overrideField.onChange(null)}
          />
        )}
        <FormTextField
          control={control}
          name="kcalTarget"
          label={t('targets.kcal')}
          placeholder={String(
            portionFactor === null ? STANDARD_DAILY_KCAL : getDefaultKcalTarget(person.age),
          )}
          errorText={t('targets.kcalError')}
          unit="kcal"
          inputMode="numeric"
          returnKeyType="done"
          maxLength={4}
        />
        <FormTextField
          control={control}
          name="proteinTargetG"
          label={t('targets.protein')}
          hint={t('targets.proteinHint')}
          errorText={t('targets.proteinError')}
          unit="g"
          inputMode="numeric"
          returnKeyType="done"
          maxLength={3}
        />
      </Card>
    </Section>
  );
}
