import { ingredientMap, ingredients } from '@sparegryde/catalog/ingredients';
import type { getDealRecipeEndpoint } from '@sparegryde/domain/api/deals';
import type { EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { formatKitchenAmount, scaleRecipeIngredients } from '@sparegryde/domain/kitchen-amount';
import { getPortionFactor } from '@sparegryde/domain/portions';
import { calculateRecipeDurationMin } from '@sparegryde/domain/recipe-duration';
import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../hooks/use-language';
import { useProfile } from '../../stores/profile-store';
import { HeroScreen } from '../dish/hero-screen';
import { IngredientRow } from '../dish/ingredient-row';
import { RecipeSteps } from '../dish/recipe-steps';
import { useDishFormat } from '../dish/use-dish-format';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';
import { Section } from '../ui/section';
import { Stepper } from '../ui/stepper';
import { Text } from '../ui/text';

const MAX_PORTION_COUNT = 20;

export function DealRecipe(props: EndpointResponse<typeof getDealRecipeEndpoint>): ReactElement {
  const { recipe, nutrition, allergens } = props;
  const { t } = useTranslation(['deals', 'common', 'dish', 'labels']);
  const language = useLanguage();
  const { formatDuration } = useDishFormat();
  const householdPortions = Math.ceil(sumBy(useProfile().persons, getPortionFactor));
  const [portions, setPortions] = useState(Math.max(1, householdPortions));
  const allergenNames = allergens.map((allergen) => t(`labels:allergens.${allergen}`)).join(', ');
  const allergenText = allergenNames
    ? t('recipe.allergens', { allergens: allergenNames })
    : t('recipe.noAllergens');

  return (
    <HeroScreen
      recipe={recipe}
      footer={
        <Text variant="caption" className="text-center" maxFontSizeMultiplier={1.3}>
          {t('common:notMedicalAdvice')}
        </Text>
      }
    >
      <View className="gap-1">
        <Text role="heading" variant="title" color="primary" className="text-center">
          {recipe.name[language]}
        </Text>
        <Text variant="label" className="text-center">
          {t('recipe.summary', {
            kcal: Math.round(nutrition.kcal),
            protein: Math.round(nutrition.protein),
            duration: formatDuration(calculateRecipeDurationMin(recipe)),
          })}
        </Text>
        <Text variant="secondary" className="text-center">
          {recipe.description[language]}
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
          <IngredientRow
            key={ingredientId}
            ingredientId={ingredientId}
            title={ingredientMap.get(ingredientId)?.name[language] ?? ingredientId}
            subtitle={note?.[language]}
            value={formatKitchenAmount(qty, unit, language)}
          />
        ))}
      </MenuGroup>
      <Section title={t('recipe.steps')}>
        <RecipeSteps recipe={recipe} portions={portions} ingredients={ingredients} />
      </Section>
    </HeroScreen>
  );
}
