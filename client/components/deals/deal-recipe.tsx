import { ingredientMap } from '@sparegryde/catalog/ingredients';
import type { getDealRecipeEndpoint } from '@sparegryde/domain/api/deals';
import type { EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { formatKitchenAmount, scaleRecipeIngredients } from '@sparegryde/domain/kitchen-amount';
import { getPortionFactor } from '@sparegryde/domain/portions';
import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../hooks/use-language';
import { useProfile } from '../../stores/profile-store';
import { DishImage } from '../artwork/dish-image';
import { IngredientIcon } from '../artwork/ingredient-icon';
import { Badge } from '../ui/badge';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';
import { Stepper } from '../ui/stepper';
import { Text } from '../ui/text';

const MAX_PORTION_COUNT = 20;

export function DealRecipe(props: EndpointResponse<typeof getDealRecipeEndpoint>): ReactElement {
  const { recipe, nutrition, allergens } = props;
  const { t } = useTranslation(['deals', 'common', 'labels']);
  const language = useLanguage();
  const householdPortions = Math.ceil(sumBy(useProfile().persons, getPortionFactor));
  const [portions, setPortions] = useState(Math.max(1, householdPortions));
  const allergenNames = allergens.map((allergen) => t(`labels:allergens.${allergen}`)).join(', ');
  const allergenText = allergenNames
    ? t('recipe.allergens', { allergens: allergenNames })
    : t('recipe.noAllergens');

  return (
    <>
      <DishImage
        recipeId={recipe.id}
        mealType={recipe.mealType}
        className="aspect-[1.7] w-full rounded-2xl"
      />
      <View className="gap-1 px-1">
        <Text>{recipe.description[language]}</Text>
        <Text variant="secondary">
          {t('recipe.nutrition', {
            kcal: Math.round(nutrition.kcal),
            protein: Math.round(nutrition.protein),
          })}
        </Text>
      </View>
      <MenuGroup
        title={t('recipe.ingredients')}
        footnote={`${allergenText} ${t('common:checkThePack')}.`}
      >
        <MenuRow
          title={t('recipe.portions')}
          trailing={
            <Stepper
              label={t('recipe.portions')}
              value={portions}
              min={1}
              max={MAX_PORTION_COUNT}
              onChange={setPortions}
            />
          }
        />
        {scaleRecipeIngredients(recipe, portions).map(({ ingredientId, qty, unit, note }) => (
          <MenuRow
            key={ingredientId}
            leading={<IngredientIcon ingredientId={ingredientId} size={28} />}
            title={ingredientMap.get(ingredientId)?.name[language] ?? ingredientId}
            subtitle={note?.[language]}
            trailing={
              <Text color="text-muted" isTabular>
                {formatKitchenAmount(qty, unit, language)}
              </Text>
            }
          />
        ))}
      </MenuGroup>
      <MenuGroup title={t('recipe.steps')} footnote={t('common:notMedicalAdvice')}>
        {recipe.steps.map(({ id, text, ovenTemperatureC }, index) => (
          <View key={id} className="flex-row gap-3 px-4 py-3">
            <Badge label={String(index + 1)} tone="primary" size="large" />
            <View className="flex-1 gap-1">
              <Text>{text[language]}</Text>
              {ovenTemperatureC !== undefined && (
                <Text variant="secondary">
                  {t('recipe.oven', { temperature: ovenTemperatureC })}
                </Text>
              )}
            </View>
          </View>
        ))}
      </MenuGroup>
    </>
  );
}
