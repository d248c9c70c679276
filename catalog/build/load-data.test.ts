import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { loadIngredientFile, loadRecipeFile } from './load-data';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'catalog-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function writeDataFile(relativePath: string, content: string): string {
  const filePath = path.join(temporaryDirectory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  return filePath;
}

test('loadRecipeFile names the file and the field when a value is invalid', () => {
  const filePath = writeDataFile('dinner/soup.yaml', 'ingredients: [{ qty: -1 }]');
  expect(() => loadRecipeFile(filePath)).toThrow(/soup\.yaml: .*ingredients\[0\]\.qty/);
});

test('loadRecipeFile names the file and the line when the YAML is malformed', () => {
  const filePath = writeDataFile('dinner/stew.yaml', 'name: Stew: mild');
  expect(() => loadRecipeFile(filePath)).toThrow(/stew\.yaml: .*line 1/);
});

test('loadIngredientFile rejects a misspelled field', () => {
  const filePath = writeDataFile('dairy.yaml', '- { id: milk, alergens: [milk] }');
  expect(() => loadIngredientFile(filePath)).toThrow('alergens');
});
