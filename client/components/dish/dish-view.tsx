import { findPlanMeal, type PlanMeal } from '@sparegryde/domain/plan-days';
import type { Step } from '@sparegryde/domain/schemas/recipe';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocalizedText } from '../../hooks/use-language';
import { SegmentedControl } from '../ui/segmented-control';
import { Text } from '../ui/text';
import { DishSchedule } from './dish-schedule';
import { DishStats } from './dish-stats';
import { HeroScreen } from './hero-screen';
import { IngredientsTab } from './ingredients-tab';
import { MissingDish } from './missing-dish';
import { NutritionTab } from './nutrition-tab';
import { PriceTab } from './price-tab';
import { StepsTab } from './steps-tab';

const TABS = ['ingredients', 'steps', 'nutrition', 'price'] as const;

/** The parts that only a current plan has. Without them the view is read-only. */
interface DishControls {
  /** Floats over the picture, opposite the back button. */
  heroAction?: ReactNode;
  /** Shown above the tabs. */
  notice?: ReactNode;
  footerActions?: ReactNode;
  renderStepControl?: (step: Step) => ReactNode;
}

interface MealViewProps extends DishControls {
  plan: WeekPlan;
  meal: PlanMeal;
}

export function MealView({ plan, meal, ...controls }: MealViewProps): ReactElement {
  const { t } = useTranslation(['dish', 'common']);
  const localize = useLocalizedText();
  const [activeTab, setActiveTab] = useState<(typeof TABS)[number]>('ingredients');
  const { recipe } = meal;

  return (
    <HeroScreen
      recipe={recipe}
      action={controls.heroAction}
      footer={
        <>
          {controls.footerActions}
          <Text variant="caption" className="text-center" maxFontSizeMultiplier={1.3}>
            {t('common:notMedicalAdvice')}
          </Text>
        </>
      }
    >
      <View className="gap-1">
        <Text role="heading" variant="title" color="primary" className="text-center">
          {localize(recipe.name)}
        </Text>
        <DishSchedule plan={plan} meal={meal} />
      </View>
      <DishStats meal={meal} />
      {controls.notice}
      <SegmentedControl
        label={t('tabs.label')}
        options={TABS.map((tab) => ({ value: tab, label: t(`tabs.${tab}`) }))}
        value={activeTab}
        onChange={setActiveTab}
      />
      {activeTab === 'ingredients' && <IngredientsTab plan={plan} meal={meal} />}
      {activeTab === 'steps' && (
        <StepsTab plan={plan} meal={meal} renderStepControl={controls.renderStepControl} />
      )}
      {activeTab === 'nutrition' && <NutritionTab plan={plan} meal={meal} />}
      {activeTab === 'price' && <PriceTab plan={plan} meal={meal} />}
    </HeroScreen>
  );
}

/** A read-only screen for one dish, with the recipe and prices that `plan` was made with. */
export function DishView({ plan, recipeId }: { plan: WeekPlan; recipeId: string }): ReactElement {
  const meal = findPlanMeal(plan, recipeId);
  return meal === null ? <MissingDish /> : <MealView plan={plan} meal={meal} />;
}
