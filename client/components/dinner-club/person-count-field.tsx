import { clampPersonCount } from '@sparegryde/domain/dinner-club';
import {
  MAX_DINNER_CLUB_SIZE,
  MIN_DINNER_CLUB_SIZE,
} from '@sparegryde/domain/schemas/shopping-change';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { playSelectionHaptic } from '../../services/haptics';
import { Stepper } from '../ui/stepper';

interface PersonCountFieldProps {
  personCount: number;
  onChange: (personCount: number) => void;
}

export function PersonCountField({ personCount, onChange }: PersonCountFieldProps): ReactElement {
  const { t } = useTranslation('shop');
  // Text below the minimum stays until the field loses focus, as `1` may be the start of `12`.
  const [partialText, setPartialText] = useState<string | null>(null);

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    const typedCount = Number(digits);
    setPartialText(typedCount < MIN_DINNER_CLUB_SIZE ? digits : null);
    if (typedCount > MAX_DINNER_CLUB_SIZE) playSelectionHaptic();
    onChange(clampPersonCount(typedCount));
  }

  function handleCountStep(steppedCount: number): void {
    setPartialText(null);
    onChange(steppedCount);
  }

  return (
    <Stepper
      label={t('club.peopleLabel')}
      value={personCount}
      min={MIN_DINNER_CLUB_SIZE}
      max={MAX_DINNER_CLUB_SIZE}
      onChange={handleCountStep}
    >
      <TextInput
        aria-label={t('club.people')}
        value={partialText ?? String(personCount)}
        onChangeText={changeText}
        onBlur={() => setPartialText(null)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.4}
        className="mx-1 min-h-[52px] w-[68px] rounded-xl border border-outline bg-surface py-0 font-bold text-[26px] text-text"
        style={{ textAlign: 'center' }}
      />
    </Stepper>
  );
}
