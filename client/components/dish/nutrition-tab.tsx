import { scaleNutrition } from '@sparegryde/domain/nutrition';
import { getPortionFactor } from '@sparegryde/domain/portions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { MenuGroup } from '../ui/menu-group';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import type { MealProps } from './dish-schedule';
import { useDishFormat } from './use-dish-format';
import { ValueRow } from './value-row';

const NUTRIENTS = ['kcal', 'protein', 'carb', 'addedSugar', 'fibre', 'fat'] as const;

export function NutritionTab({ plan, meal: { dish } }: MealProps): ReactElement {
  const { t } = useTranslation(['dish', 'common', 'labels']);
  const { formatPortions } = useDishFormat();
  return (
    <>
      <MenuGroup title={t('nutrition.perPortion')} footnote={t('nutrition.source')}>
        {NUTRIENTS.map((nutrient) => (
          <ValueRow
            key={nutrient}
            label={t(`nutrition.${nutrient}`)}
            value={`${Math.round(dish.nutrition[nutrient])} ${nutrient === 'kcal' ? 'kcal' : 'g'}`}
          />
        ))}
      </MenuGroup>
      <MenuGroup title={t('nutrition.perMember')}>
        {plan.persons.map((person) => {
          const portionFactor = getPortionFactor(person);
          const { kcal, protein, fibre } = scaleNutrition(dish.nutrition, portionFactor);
          return (
            <ValueRow
              key={person.id}
              label={person.name}
              description={t('nutrition.member', {
                portions: formatPortions(portionFactor),
                protein: Math.round(protein),
                fibre: Math.round(fibre),
              })}
              value={`${Math.round(kcal)} kcal`}
            />
          );
        })}
      </MenuGroup>
      <Section title={t('nutrition.allergens')}>
        <Card className="gap-2">
          <View className="flex-row flex-wrap gap-2">
            {dish.allergens.length === 0 && <Text>{t('nutrition.noAllergens')}</Text>}
            {dish.allergens.map((allergen) => (
              <Badge
                key={allergen}
                tone="warning"
                size="large"
                label={t(`labels:allergens.${allergen}`)}
              />
            ))}
          </View>
          <Text variant="secondary">{t('common:checkThePack')}</Text>
        </Card>
      </Section>
    </>
  );
}
