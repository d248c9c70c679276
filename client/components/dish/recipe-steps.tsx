import { formatKitchenAmount } from '@sparegryde/domain/kitchen-amount';
import {
  getIngredientKey,
  listStepAmounts,
  type NamedAmount,
} from '@sparegryde/domain/prep/supplies';
import type { Ingredient } from '@sparegryde/domain/schemas/ingredient';
import type { Recipe, Step } from '@sparegryde/domain/schemas/recipe';
import compact from 'lodash/compact';
import lowerFirst from 'lodash/lowerFirst';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../hooks/use-language';
import { Badge } from '../ui/badge';
import { MenuGroup } from '../ui/menu-group';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { useDishFormat } from './use-dish-format';

interface RecipeStepsProps {
  recipe: Recipe;
  portions: number;
  /** Contains at least the recipe's ingredients. */
  ingredients: readonly Ingredient[];
  renderStepControl?: (step: Step) => ReactNode;
}

/** The oven temperature and the numbered steps, each with its amounts for `portions`. */
export function RecipeSteps({
  recipe,
  portions,
  ingredients,
  renderStepControl,
}: RecipeStepsProps): ReactElement {
  const { t } = useTranslation('dish');
  const language = useLanguage();
  const { formatDuration } = useDishFormat();
  const scaledDish = { recipe, portions, ingredients: [...ingredients] };
  const temperature = recipe.steps.find((step) => step.ovenTemperatureC)?.ovenTemperatureC;

  function describeStep({ activeMin, passiveMin, ovenTemperatureC }: Step): string {
    return compact([
      t('steps.active', { duration: formatDuration(activeMin) }),
      passiveMin > 0 && t('steps.passive', { duration: formatDuration(passiveMin) }),
      ovenTemperatureC && t('steps.oven', { temperature: ovenTemperatureC }),
    ]).join(' · ');
  }

  function describeAmount({ qty, unit, name }: NamedAmount): string {
    return `${formatKitchenAmount(qty, unit, language)} ${lowerFirst(name[language])}`;
  }

  return (
    <>
      {temperature !== undefined && (
        <Notice tone="warning" icon="toaster-oven" message={t('steps.preheat', { temperature })} />
      )}
      <MenuGroup>
        {recipe.steps.map((step, stepIndex) => (
          <View key={step.id} className="flex-row items-start gap-3 p-4">
            <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary-container px-1">
              <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
                {stepIndex + 1}
              </Text>
            </View>
            <View className="flex-1 gap-2 pt-0.5">
              <Text>{step.text[language]}</Text>
              {step.ingredientIds.length > 0 && (
                <View className="flex-row flex-wrap gap-1">
                  {listStepAmounts(scaledDish, step).map((amount) => (
                    <Badge key={getIngredientKey(amount)} label={describeAmount(amount)} />
                  ))}
                </View>
              )}
              <Text variant="caption">{describeStep(step)}</Text>
              {renderStepControl?.(step)}
            </View>
          </View>
        ))}
      </MenuGroup>
    </>
  );
}
