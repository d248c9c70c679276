import { listDaysToFreeze, type PlanMeal } from '@sparegryde/domain/plan-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/badge';

const BADGES = {
  cook: { icon: 'pot-steam', tone: 'solid' },
  leftover: { icon: 'fridge-outline', tone: 'neutral' },
  lunch: { icon: 'bag-personal-outline', tone: 'neutral' },
  madeAhead: { icon: 'fridge-outline', tone: 'neutral' },
  freezer: { icon: 'snowflake', tone: 'neutral' },
  preparedFridge: { icon: 'fridge-outline', tone: 'success' },
  preparedFreezer: { icon: 'snowflake', tone: 'success' },
  reheatFridge: { icon: 'microwave', tone: 'success' },
  reheatFreezer: { icon: 'snowflake', tone: 'success' },
} as const;

/** Where a prep night has put the meal's box; null when no prep night has cooked it. */
export type PreparedStorage = 'fridge' | 'freezer' | null;

interface RoleBadgeProps {
  meal: PlanMeal;
  preparedStorage: PreparedStorage;
}

function getBadgeKind({ meal, preparedStorage }: RoleBadgeProps): keyof typeof BADGES | null {
  const { slot, recipe } = meal;
  const isDinnerRecipe = recipe.mealType === 'dinner';
  if (preparedStorage === 'fridge') return isDinnerRecipe ? 'reheatFridge' : 'preparedFridge';
  if (preparedStorage === 'freezer') return isDinnerRecipe ? 'reheatFreezer' : 'preparedFreezer';
  if (slot.isFromFreezer || listDaysToFreeze(meal).includes(slot.day)) return 'freezer';
  if (slot.role === 'cook') return isDinnerRecipe ? 'cook' : null;
  if (slot.role === 'lunch') return 'lunch';
  if (recipe.servedFrozen) return 'freezer';
  return isDinnerRecipe ? 'leftover' : 'madeAhead';
}

/** Says where a meal comes from. Renders nothing for a small meal that is made on the day. */
export function RoleBadge(props: RoleBadgeProps): ReactElement | null {
  const { t } = useTranslation('plan');
  const kind = getBadgeKind(props);
  return kind && <Badge {...BADGES[kind]} label={t(`roles.${kind}`)} />;
}
