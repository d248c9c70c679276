import { ingredientMap } from '@sparegryde/catalog/ingredients';
import compact from 'lodash/compact';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/use-language';
import { IngredientIcon } from '../artwork/ingredient-icon';
import { Button } from '../ui/button';
import { CheckboxRow } from '../ui/checkbox';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';
import { SearchField } from '../ui/search-field';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import type { PersonFieldsProps } from './person-form';
import { searchIngredients } from './search-ingredients';

const MAX_RESULT_COUNT = 20;
const SUGGESTED_INGREDIENT_IDS = ['mushroom', 'olives', 'fresh-coriander', 'aubergine', 'chili'];

export function ExclusionsRow({ control }: PersonFieldsProps): ReactElement {
  const { t } = useTranslation(['household', 'common']);
  const language = useLanguage();
  const { field } = useController({ control, name: 'excludedIngredientIds' });
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');

  const excludedNames = compact(field.value.map((id) => ingredientMap.get(id)?.name[language]));
  const listedIngredients =
    query.trim() === ''
      ? compact(union(SUGGESTED_INGREDIENT_IDS, field.value).map((id) => ingredientMap.get(id)))
      : searchIngredients(query, language).slice(0, MAX_RESULT_COUNT);

  function closeSheet(): void {
    setIsOpen(false);
    setQuery('');
  }

  return (
    <>
      <MenuRow
        icon="food-off-outline"
        title={t('exclusions.title')}
        subtitle={excludedNames.join(', ') || t('exclusions.none')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        isFullHeight
        onClose={closeSheet}
        title={t('exclusions.title')}
        subtitle={t('exclusions.hint')}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <SearchField label={t('exclusions.search')} value={query} onChangeText={setQuery} />
        {listedIngredients.length === 0 ? (
          <Text color="text-muted" className="py-6 text-center">
            {t('exclusions.noMatch', { query: query.trim() })}
          </Text>
        ) : (
          <MenuGroup>
            {listedIngredients.map(({ id, name }) => (
              <CheckboxRow
                key={id}
                title={name[language]}
                leading={<IngredientIcon ingredientId={id} size={32} />}
                isChecked={field.value.includes(id)}
                onChange={() => field.onChange(xor(field.value, [id]))}
              />
            ))}
          </MenuGroup>
        )}
      </Sheet>
    </>
  );
}
