import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DataFileError, loadIngredients, loadRecipes } from './load-data';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../generated');

/** Renames a complete temporary file, so that a running bundler never reads a partial one. */
function writeJsonFile(fileName: string, value: unknown): void {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, JSON.stringify(value));
  renameSync(temporaryPath, filePath);
}

function buildCatalog(): void {
  const ingredients = loadIngredients();
  const recipes = loadRecipes();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeJsonFile('ingredients.json', ingredients);
  writeJsonFile('recipes.json', recipes);
  console.log(`Built ${ingredients.length} ingredients and ${recipes.length} recipes`);
}

try {
  buildCatalog();
} catch (error) {
  if (!(error instanceof DataFileError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
