import { formatKitchenAmount, scaleRecipeIngredients } from '@sparegryde/domain/kitchen-amount';
import { getCookingPortions } from '@sparegryde/domain/plan-days';
import { createIngredientMap, getIngredient } from '@sparegryde/domain/quantity';
import type { RecipeIngredient } from '@sparegryde/domain/schemas/recipe';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/use-language';
import { MenuGroup } from '../ui/menu-group';
import { DealBadges } from './deal-badges';
import type { MealProps } from './dish-schedule';
import { IngredientRow } from './ingredient-row';
import { useDishFormat } from './use-dish-format';

export function IngredientsTab({ plan, meal }: MealProps): ReactElement {
  const { t } = useTranslation('dish');
  const language = useLanguage();
  const { formatPortions } = useDishFormat();
  const { dish, recipe } = meal;
  const ingredientMap = createIngredientMap(plan.ingredients);
  const portions = getCookingPortions(plan, meal);
  const [staples, groceries] = partition(
    scaleRecipeIngredients(recipe, portions),
    ({ ingredientId }) => {
      // Tap water is a staple with no price, and nothing to check for.
      const { isStaple, regularPack } = getIngredient(ingredientMap, ingredientId);
      return isStaple && regularPack.priceOre > 0;
    },
  );
  const title = t(dish.freezerPortions > 0 ? 'ingredients.titleWithFreezer' : 'ingredients.title', {
    portions: formatPortions(portions),
    freezerCount: dish.freezerPortions,
  });

  function renderRow({ ingredientId, qty, unit, note }: RecipeIngredient): ReactElement {
    const cost = dish.ingredientCosts.find((entry) => entry.ingredientId === ingredientId);
    return (
      <IngredientRow
        key={`${ingredientId}-${unit}`}
        ingredientId={ingredientId}
        title={getIngredient(ingredientMap, ingredientId).name[language]}
        subtitle={note?.[language]}
        value={formatKitchenAmount(qty, unit, language)}
      >
        {cost && <DealBadges cost={cost} />}
      </IngredientRow>
    );
  }

  return (
    <>
      <MenuGroup title={title}>{groceries.map(renderRow)}</MenuGroup>
      {staples.length > 0 && (
        <MenuGroup title={t('ingredients.staples')}>{staples.map(renderRow)}</MenuGroup>
      )}
    </>
  );
}
