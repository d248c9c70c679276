import { planningSettingsSchema } from '@sparegryde/domain/schemas/planning-settings';
import { STORE_IDS } from '@sparegryde/domain/schemas/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/card';
import { Section } from '../ui/section';
import { SegmentedControl } from '../ui/segmented-control';
import { Stepper } from '../ui/stepper';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import type { SettingsFieldsProps } from './settings-fields';

const POSTCODE_LENGTH = 4;

export function isValidPostcode(postcode: string): boolean {
  return planningSettingsSchema.shape.postcode.safeParse(postcode).success;
}

export function ShoppingFields({
  settings,
  onChange,
  isDisabled = false,
}: SettingsFieldsProps): ReactElement {
  const { t } = useTranslation('household');
  const { postcode, shoppingDay, maxStoreCount } = settings;
  const [isTyping, setIsTyping] = useState(false);
  const isPostcodeFinished = isTyping ? postcode.length === POSTCODE_LENGTH : postcode !== '';

  return (
    <>
      <TextField
        label={t('postcode.label')}
        icon="map-marker-outline"
        error={isPostcodeFinished && !isValidPostcode(postcode) ? t('postcode.error') : undefined}
        value={postcode}
        onChangeText={(text) => onChange({ postcode: text.replace(/\D/g, '') })}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        readOnly={isDisabled}
        inputMode="numeric"
        autoComplete="postal-code"
        returnKeyType="done"
        maxLength={POSTCODE_LENGTH}
      />
      <Section title={t('shoppingDay.title')} footnote={t('shoppingDay.hint')}>
        <SegmentedControl
          label={t('shoppingDay.title')}
          options={planningSettingsSchema.shape.shoppingDay.options.map((day) => ({
            value: day,
            label: t(`shoppingDay.${day}`),
          }))}
          value={shoppingDay}
          isDisabled={isDisabled}
          onChange={(day) => onChange({ shoppingDay: day })}
        />
      </Section>
      <Section title={t('storeCap.title')} footnote={t('storeCap.hint')}>
        <Card className="flex-row items-center gap-3 py-3">
          <Text variant="bodyStrong" className="flex-1">
            {t('storeCap.value', { count: maxStoreCount })}
          </Text>
          <Stepper
            label={t('storeCap.label')}
            value={maxStoreCount}
            min={1}
            max={STORE_IDS.length}
            isDisabled={isDisabled}
            onChange={(count) => onChange({ maxStoreCount: count })}
          />
        </Card>
      </Section>
    </>
  );
}
