import { formatKitchenAmount, scaleRecipeIngredients } from '@sparegryde/domain/kitchen-amount';
import { getCookingPortions } from '@sparegryde/domain/plan-days';
import { createIngredientMap, getIngredient } from '@sparegryde/domain/quantity';
import type { Step } from '@sparegryde/domain/schemas/recipe';
import compact from 'lodash/compact';
import lowerFirst from 'lodash/lowerFirst';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../hooks/use-language';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { MenuGroup } from '../ui/menu-group';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import type { MealProps } from './dish-schedule';
import { useDishFormat } from './use-dish-format';

interface StepsTabProps extends MealProps {
  renderStepControl?: (step: Step) => ReactNode;
}

export function StepsTab({ plan, meal, renderStepControl }: StepsTabProps): ReactElement {
  const { t } = useTranslation('dish');
  const language = useLanguage();
  const { formatDuration } = useDishFormat();
  const { dish, recipe } = meal;
  const ingredientMap = createIngredientMap(plan.ingredients);
  const ingredients = scaleRecipeIngredients(recipe, getCookingPortions(plan, meal));
  const temperature = recipe.steps.find((step) => step.ovenTemperatureC)?.ovenTemperatureC;

  function describeStep({ activeMin, passiveMin, ovenTemperatureC }: Step): string {
    return compact([
      t('steps.active', { duration: formatDuration(activeMin) }),
      passiveMin > 0 && t('steps.passive', { duration: formatDuration(passiveMin) }),
      ovenTemperatureC && t('steps.oven', { temperature: ovenTemperatureC }),
    ]).join(' · ');
  }

  function listStepAmounts({ ingredientIds, ingredientShares }: Step): string[] {
    return ingredients
      .filter(({ ingredientId }) => ingredientIds.includes(ingredientId))
      .map(({ ingredientId, qty, unit }) => {
        const amount = formatKitchenAmount(
          qty * (ingredientShares[ingredientId] ?? 1),
          unit,
          language,
        );
        return `${amount} ${lowerFirst(getIngredient(ingredientMap, ingredientId).name[language])}`;
      });
  }

  return (
    <>
      <Text color="text-muted" className="px-1">
        {recipe.description[language]}
      </Text>
      {temperature !== undefined && (
        <Notice tone="warning" icon="stove" message={t('steps.preheat', { temperature })} />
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
                  {listStepAmounts(step).map((label) => (
                    <Badge key={label} label={label} />
                  ))}
                </View>
              )}
              <Text variant="caption">{describeStep(step)}</Text>
              {renderStepControl?.(step)}
            </View>
          </View>
        ))}
      </MenuGroup>
      <Section title={t('steps.reheating')}>
        <Card className="gap-1">
          <Text>{recipe.reheating[language]}</Text>
          {recipe.preparation === 'batch' && (
            <Text variant="secondary">
              {t('steps.fridge', { count: dish.fridgeLifeDays })}{' '}
              {t(recipe.freezable ? 'steps.freezable' : 'steps.notFreezable')}
            </Text>
          )}
        </Card>
      </Section>
    </>
  );
}
