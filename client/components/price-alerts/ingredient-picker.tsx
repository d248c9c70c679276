import { FlashList } from '@shopify/flash-list';
import { ingredientMap } from '@sparegryde/catalog/ingredients';
import type { Ingredient } from '@sparegryde/domain/schemas/ingredient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useLanguage } from '../../hooks/use-language';
import { useResource } from '../../hooks/use-resource';
import { alertSuggestionsResource } from '../../stores/price-alert-resources';
import { IngredientTile } from '../artwork/ingredient-tile';
import { searchIngredients } from '../household/search-ingredients';
import { Chip, ChipGroup } from '../ui/chip';
import { Divider } from '../ui/divider';
import { EmptyState } from '../ui/empty-state';
import { MenuRow } from '../ui/menu-row';
import { Screen } from '../ui/screen';
import { SearchField } from '../ui/search-field';
import { Section } from '../ui/section';

const MAX_SUGGESTION_COUNT = 8;
const LIST_PADDING = { paddingHorizontal: 16, paddingBottom: 24 };

interface IngredientPickerProps {
  /** The ingredients that already have an alert. */
  followedIds: readonly string[];
  onSelect: (ingredientId: string) => void;
}

export function IngredientPicker({ followedIds, onSelect }: IngredientPickerProps): ReactElement {
  const { t } = useTranslation('me');
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const suggestedIds = useResource(alertSuggestionsResource).data?.ingredientIds ?? [];
  const suggestions = suggestedIds
    .filter((id) => !followedIds.includes(id))
    .flatMap((id) => ingredientMap.get(id) ?? [])
    .slice(0, MAX_SUGGESTION_COUNT);
  const matches = searchIngredients(query, language);

  function renderRow({ item, index }: { item: Ingredient; index: number }): ReactElement {
    return (
      <View
        className={twMerge(
          'overflow-hidden bg-surface',
          index === 0 && 'rounded-t-2xl',
          index === matches.length - 1 && 'rounded-b-2xl',
        )}
      >
        {index > 0 && <Divider />}
        <MenuRow
          leading={<IngredientTile ingredientId={item.id} />}
          title={item.name[language]}
          subtitle={followedIds.includes(item.id) ? t('editor.followed') : undefined}
          onPress={() => onSelect(item.id)}
        />
      </View>
    );
  }

  const suggestionHeader = (
    <View className="gap-3 pb-2">
      <Section title={t('editor.suggestions')}>
        <ChipGroup>
          {suggestions.map(({ id, name }) => (
            <Chip key={id} icon="plus" label={name[language]} onPress={() => onSelect(id)} />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('editor.allItems')} />
    </View>
  );

  return (
    <Screen
      title={t('alerts.add')}
      hasBackButton
      isScrollable={false}
      toolbar={<SearchField label={t('editor.search')} value={query} onChangeText={setQuery} />}
    >
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={matches}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        contentContainerStyle={LIST_PADDING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={query === '' && suggestions.length > 0 ? suggestionHeader : null}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('editor.noMatchTitle')}
            message={t('editor.noMatchMessage')}
          />
        }
      />
    </Screen>
  );
}
