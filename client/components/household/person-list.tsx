import { MAX_PERSON_COUNT, type Person } from '@sparegryde/domain/schemas/person';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface PersonCardProps {
  person: Person;
  onPress?: () => void;
}

function PersonCard({ person, onPress }: PersonCardProps): ReactElement {
  const { t } = useTranslation(['household', 'labels']);
  const { name, isChild, age, goals, allergens, excludedIngredientIds } = person;
  const hasBadges = goals.length + allergens.length + excludedIngredientIds.length > 0;

  return (
    <Card onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-primary-container">
          <Text aria-hidden variant="heading" color="primary" maxFontSizeMultiplier={1}>
            {Array.from(name)[0]?.toUpperCase()}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="subheading">{name}</Text>
          <Text variant="secondary">
            {t(isChild ? 'person.child' : 'person.adult')} · {t('person.years', { count: age })}
          </Text>
        </View>
        {onPress && <Icon name="chevron-right" color="text-muted" />}
      </View>
      {hasBadges && (
        <View className="flex-row flex-wrap gap-1.5">
          {goals.map((goal) => (
            <Badge key={goal} tone="success" label={t(`labels:goals.${goal}`)} />
          ))}
          {allergens.map((allergen) => (
            <Badge
              key={allergen}
              tone="warning"
              label={t('person.allergy', { name: t(`labels:allergens.${allergen}`).toLowerCase() })}
            />
          ))}
          {excludedIngredientIds.length > 0 && (
            <Badge label={t('exclusions.count', { count: excludedIngredientIds.length })} />
          )}
        </View>
      )}
    </Card>
  );
}

interface PersonListProps {
  persons: readonly Person[];
  /** Called without `personId` to add a person. The list is read-only without this prop. */
  onEdit?: (personId?: string) => void;
}

export function PersonList({ persons, onEdit }: PersonListProps): ReactElement {
  const { t } = useTranslation('household');
  const isFull = persons.length >= MAX_PERSON_COUNT;
  return (
    <>
      {persons.map((person) => (
        <PersonCard key={person.id} person={person} onPress={onEdit && (() => onEdit(person.id))} />
      ))}
      {onEdit && !isFull && (
        <Button variant="tonal" icon="plus" label={t('person.add')} onPress={onEdit} />
      )}
      <Text variant="caption" className="px-1">
        {isFull ? t('person.limit', { count: MAX_PERSON_COUNT }) : t('person.sharedDishes')}
      </Text>
    </>
  );
}
