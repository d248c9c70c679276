import { listDaysToFreeze, listPlanMeals, type PlanMeal } from '@sparegryde/domain/plan-days';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayNames } from '../../hooks/use-day-names';
import { formatList } from '../../locales/list-format';
import { Text } from '../ui/text';

export interface MealProps {
  plan: WeekPlan;
  meal: PlanMeal;
}

/** Says when the dish is cooked and when it is eaten again. */
export function DishSchedule({ plan, meal }: MealProps): ReactElement | null {
  const { t } = useTranslation('dish');
  const { getDayName } = useDayNames();
  const { dish, recipe, session } = meal;
  const eatenDays = listPlanMeals(plan)
    .filter(({ slot }) => slot.position === dish.position && slot.portions > 0)
    .map(({ slot }) => slot.day);
  const formatDays = (days: number[]): string => formatList(uniq(days).map(getDayName));

  function describeSchedule(): string {
    if (session === null) return t('schedule.freezer', { days: formatDays(eatenDays) });
    if (recipe.preparation === 'assemble' && session.slots.length === 1) {
      return t('schedule.make', { day: formatDays(eatenDays) });
    }
    const laterDays = session.slots.map(({ day }) => day).filter((day) => day > session.day);
    const daysToFreeze = listDaysToFreeze(meal);
    return compact([
      t('schedule.cook', { day: getDayName(session.day) }),
      laterDays.length > 0 && t('schedule.again', { days: formatDays(laterDays) }),
      daysToFreeze.length > 0 && t('schedule.freeze', { days: formatDays(daysToFreeze) }),
    ]).join(' · ');
  }

  if (eatenDays.length === 0) return null;
  return (
    <Text variant="secondary" className="text-center">
      {describeSchedule()}
    </Text>
  );
}
