import { ingredients } from '@sparegryde/catalog/ingredients';
import type { Language } from '@sparegryde/domain/schemas/common';
import type { Ingredient } from '@sparegryde/domain/schemas/ingredient';
import sortBy from 'lodash/sortBy';

const TAP_WATER_ID = 'water';

/** Matches names in both languages. A name that starts with `query` in `language` comes first. */
export function searchIngredients(query: string, language: Language): Ingredient[] {
  const term = query.trim().toLowerCase();
  const matches = ingredients.filter(
    ({ id, name }) => id !== TAP_WATER_ID && `${name.da}\n${name.en}`.toLowerCase().includes(term),
  );
  return sortBy(matches, [
    ({ name }) => !name[language].toLowerCase().startsWith(term),
    ({ name }) => name[language].toLowerCase(),
  ]);
}
