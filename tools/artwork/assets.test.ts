import { existsSync, readFileSync, statSync } from 'node:fs';
import sumBy from 'lodash/sumBy.js';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createAssetIndexes } from './asset-indexes';
import { listAssets, type Asset } from './assets';
import { loadArtworkData } from './data';

const MAX_TOTAL_BYTES = 8_000_000;

const data = loadArtworkData();
const assets = listAssets(data);

function getAsset(id: string): Asset {
  const asset = assets.find((candidate) => candidate.id === id);
  if (!asset) throw new Error(`id must identify an asset, received ${id}`);
  return asset;
}

test('listAssets returns only files that are bundled', () => {
  expect(assets.map((asset) => asset.filePath).filter((filePath) => !existsSync(filePath))).toEqual(
    [],
  );
});

test('listAssets returns files of under 8 MB in total', () => {
  expect(sumBy(assets, (asset) => statSync(asset.filePath).size)).toBeLessThan(MAX_TOTAL_BYTES);
});

test('createAssetIndexes returns the sources of the committed indexes', async () => {
  for (const { filePath, source } of await createAssetIndexes(data)) {
    expect(readFileSync(filePath, 'utf8')).toBe(source);
  }
});

test.each(['fallback-dinner', 'category-pantry', 'logo'])(
  'render returns the same bytes when %s is rendered twice',
  async (id) => {
    const asset = getAsset(id);

    expect((await asset.render()).equals(await asset.render())).toBe(true);
  },
);

test('render returns an app icon without an alpha channel', async () => {
  const metadata = await sharp(await getAsset('icon').render()).metadata();

  expect(metadata.hasAlpha).toBe(false);
});
