import { formatKitchenAmount } from '@sparegryde/domain/kitchen-amount';
import type { PrepStep } from '@sparegryde/domain/prep/prep-steps';
import { getIngredientKey, listStepAmounts } from '@sparegryde/domain/prep/supplies';
import type { PrepDish } from '@sparegryde/domain/schemas/prep-session';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLanguage } from '../../hooks/use-language';
import { useDishFormat } from '../dish/use-dish-format';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { usePrepTexts } from './prep-texts';
import { StepImage } from './step-image';

/** A longer text is set one size smaller, so that its amounts stay on the screen. */
const MAX_LARGE_TEXT_LENGTH = 90;

interface StepCardProps extends PropsWithChildren {
  step: PrepStep;
  dishes: readonly PrepDish[];
}

/** A step in type that can be read from across the worktop, with its scaled amounts. */
export function StepCard({ step, dishes, children }: StepCardProps): ReactElement {
  const { t } = useTranslation('prep');
  const language = useLanguage();
  const isCompact = useIsCompact();
  const texts = usePrepTexts();
  const { formatDuration } = useDishFormat();
  const stepText = texts.getStepText(step);
  const dish = dishes.find(({ recipe }) => recipe.id === step.source?.recipe.id);
  const amounts = dish && step.source ? listStepAmounts(dish, step.source.step) : [];
  const handsOnText = t('cooking.handsOn', { duration: formatDuration(step.activeMin) });
  const isLarge = stepText.length <= MAX_LARGE_TEXT_LENGTH && !isCompact;

  return (
    <Card className={twMerge('gap-4', isCompact ? 'p-4' : 'p-5')}>
      <View className="flex-row items-center gap-3">
        <StepImage step={step} size={48} />
        <View className="flex-1">
          <Text variant="bodyStrong" color="primary">
            {texts.getDishName(step)}
          </Text>
          <Text variant="secondary">
            {step.equipment === 'none'
              ? handsOnText
              : `${texts.getEquipmentName(step)} · ${handsOnText}`}
          </Text>
        </View>
      </View>
      <Text aria-live="polite" variant={isLarge ? 'title' : 'heading'} className="font-medium">
        {stepText}
      </Text>
      {amounts.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {amounts.map((amount) => (
            <View
              key={getIngredientKey(amount)}
              className="max-w-full rounded-lg bg-surface-muted px-2.5 py-1"
            >
              <Text>
                <Text className="font-bold">
                  {formatKitchenAmount(amount.qty, amount.unit, language)}
                </Text>
                {` ${texts.getIngredientName(amount).toLowerCase()}`}
              </Text>
            </View>
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}
