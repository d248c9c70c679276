import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DataFileError } from '@sparegryde/catalog/build/load-data';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import {
  categoryIconsSchema,
  dishArtworkSchema,
  ingredientIconsSchema,
  type DishArtwork,
  type Icon,
} from './schema';

const ARTWORK_DIRECTORY = path.join(import.meta.dirname, '../../catalog/data/artwork');

function loadFile<Value>(relativePath: string, schema: z.ZodType<Value>): Value {
  const filePath = path.join(ARTWORK_DIRECTORY, relativePath);
  const result = schema.safeParse(parseYaml(readFileSync(filePath, 'utf8')));
  if (!result.success) throw new DataFileError(filePath, z.prettifyError(result.error));
  return result.data;
}

function loadDishFiles(pattern: string): Record<string, DishArtwork> {
  const relativePaths = globSync(pattern, { cwd: ARTWORK_DIRECTORY }).sort();
  return Object.fromEntries(
    relativePaths.map((relativePath) => [
      path.basename(relativePath, '.yaml'),
      loadFile(relativePath, dishArtworkSchema),
    ]),
  );
}

export interface ArtworkData {
  /** By recipe id. */
  dishes: Record<string, DishArtwork>;
  /** By meal type. */
  fallbacks: Record<string, DishArtwork>;
  /** By ingredient id. */
  ingredientIcons: Record<string, Icon>;
  /** By offer category. */
  categoryIcons: Record<string, Icon>;
}

export function loadArtworkData(): ArtworkData {
  return {
    dishes: loadDishFiles('*.yaml'),
    fallbacks: loadDishFiles('fallbacks/*.yaml'),
    ingredientIcons: loadFile('icons/ingredients.yaml', ingredientIconsSchema),
    categoryIcons: loadFile('icons/categories.yaml', categoryIconsSchema),
  };
}
