import { getCookingPortions } from '@sparegryde/domain/plan-days';
import type { Step } from '@sparegryde/domain/schemas/recipe';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalizedText } from '../../hooks/use-language';
import { Card } from '../ui/card';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import type { MealProps } from './dish-schedule';
import { RecipeSteps } from './recipe-steps';

interface StepsTabProps extends MealProps {
  renderStepControl?: (step: Step) => ReactNode;
}

export function StepsTab({ plan, meal, renderStepControl }: StepsTabProps): ReactElement {
  const { t } = useTranslation('dish');
  const localize = useLocalizedText();
  const { dish, recipe } = meal;
  return (
    <>
      <Text color="text-muted" className="px-1">
        {localize(recipe.description)}
      </Text>
      <RecipeSteps
        recipe={recipe}
        portions={getCookingPortions(plan, meal)}
        ingredients={plan.ingredients}
        renderStepControl={renderStepControl}
      />
      <Section title={t('steps.reheating')}>
        <Card className="gap-1">
          <Text>{localize(recipe.reheating)}</Text>
          {recipe.preparation === 'batch' && !recipe.servedFrozen && (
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
