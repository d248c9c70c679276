import Slider from '@react-native-community/slider';
import { formatWholePrice, roundOre } from '@sparegryde/domain/money';
import {
  MAX_WEEKLY_BUDGET_ORE,
  MIN_WEEKLY_BUDGET_ORE,
} from '@sparegryde/domain/schemas/planning-settings';
import { DAY_INDEXES } from '@sparegryde/domain/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColors } from '../../hooks/use-theme';
import { Card } from '../ui/card';
import { Stepper } from '../ui/stepper';
import { Text } from '../ui/text';

const BUDGET_STEP_ORE = 2500;
const ORE_PER_KRONE = 100;

interface BudgetSliderProps {
  budgetOre: number;
  personCount: number;
  onChange: (budgetOre: number) => void;
  isDisabled?: boolean;
}

export function BudgetSlider({
  budgetOre,
  personCount,
  onChange,
  isDisabled,
}: BudgetSliderProps): ReactElement {
  const { t } = useTranslation('household');
  const colors = useColors();
  const dailyBudgetOre = roundOre(budgetOre / personCount / DAY_INDEXES.length);

  return (
    <Card className="gap-1">
      <Text variant="label" color="text-muted" className="text-center">
        {t('budget.title')}
      </Text>
      <Stepper
        label={t('budget.label')}
        value={budgetOre}
        min={MIN_WEEKLY_BUDGET_ORE}
        max={MAX_WEEKLY_BUDGET_ORE}
        step={BUDGET_STEP_ORE}
        isDisabled={isDisabled}
        onChange={onChange}
      >
        <Text variant="display" isTabular aria-live="polite" className="flex-1 text-center">
          {formatWholePrice(budgetOre)}
        </Text>
      </Stepper>
      <Text variant="secondary" isTabular className="text-center">
        {t('budget.perPerson', { amount: formatWholePrice(dailyBudgetOre) })}
      </Text>
      {/* The slider works in kroner, because screen readers speak its raw value. */}
      <Slider
        accessibilityLabel={t('budget.title')}
        style={{ height: 44 }}
        value={budgetOre / ORE_PER_KRONE}
        minimumValue={MIN_WEEKLY_BUDGET_ORE / ORE_PER_KRONE}
        maximumValue={MAX_WEEKLY_BUDGET_ORE / ORE_PER_KRONE}
        step={BUDGET_STEP_ORE / ORE_PER_KRONE}
        onValueChange={(budgetKroner) => onChange(roundOre(budgetKroner * ORE_PER_KRONE))}
        disabled={isDisabled}
        tapToSeek
        thumbSize={24}
        thumbTintColor={colors.primary}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
      />
      <View aria-hidden className="-mt-2 flex-row justify-between">
        <Text variant="caption">{formatWholePrice(MIN_WEEKLY_BUDGET_ORE)}</Text>
        <Text variant="caption">{formatWholePrice(MAX_WEEKLY_BUDGET_ORE)}</Text>
      </View>
    </Card>
  );
}
