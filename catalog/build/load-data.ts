import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ingredientSchema, type Ingredient } from '@sparegryde/domain/schemas/ingredient';
import { recipeSchema, type Recipe } from '@sparegryde/domain/schemas/recipe';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

const DATA_DIRECTORY = path.join(import.meta.dirname, '../data');

const recordSchema = z.record(z.string(), z.unknown());

/** A data file is not valid YAML or does not match its schema. */
export class DataFileError extends Error {
  constructor(filePath: string, detail: string) {
    super(`${filePath}: ${detail}`);
  }
}

function readYamlFile(filePath: string): unknown {
  try {
    return parseYaml(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new DataFileError(filePath, error instanceof Error ? error.message : String(error));
  }
}

function parseWithSchema<T>(schema: z.ZodType<T>, value: unknown, filePath: string): T {
  const result = schema.safeParse(value);
  if (!result.success) {
    const details = result.error.issues.map(
      (issue) => `${z.core.toDotPath(issue.path) || '(root)'}: ${issue.message}`,
    );
    throw new DataFileError(filePath, details.join('; '));
  }
  return result.data;
}

function listDataFiles(pattern: string): string[] {
  return globSync(pattern, { cwd: DATA_DIRECTORY })
    .map((relativePath) => path.join(DATA_DIRECTORY, relativePath))
    .sort();
}

export function listRecipeFiles(): string[] {
  return listDataFiles('recipes/*/*.yaml');
}

/** The file name is the `aisle` of every ingredient in the file. */
export function loadIngredientFile(filePath: string): Ingredient[] {
  const aisle = path.basename(filePath, '.yaml');
  const records = parseWithSchema(z.array(recordSchema), readYamlFile(filePath), filePath);
  const ingredients = records.map((record) => ({ ...record, aisle }));
  return parseWithSchema(z.array(ingredientSchema.strict()), ingredients, filePath);
}

/** The file name is the recipe's `id`, and the directory name is its `mealType`. */
export function loadRecipeFile(filePath: string): Recipe {
  const id = path.basename(filePath, '.yaml');
  const mealType = path.basename(path.dirname(filePath));
  const record = parseWithSchema(recordSchema, readYamlFile(filePath), filePath);
  return parseWithSchema(recipeSchema, { ...record, id, mealType }, filePath);
}

export function loadIngredients(): Ingredient[] {
  return listDataFiles('ingredients/*.yaml').flatMap(loadIngredientFile);
}

export function loadRecipes(): Recipe[] {
  return listRecipeFiles().map(loadRecipeFile);
}
