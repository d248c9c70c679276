import { globSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { program } from 'commander';
import difference from 'lodash/difference.js';
import sharp from 'sharp';
import { createAssetIndexes } from './asset-indexes';
import { ASSET_DIRECTORY, ASSET_KINDS, listAssets, type Asset } from './assets';
import { CONTACT_SHEET_DIRECTORY, writeContactSheets } from './contact-sheets';
import { loadArtworkData } from './data';

/** Deletes the images of recipes and ingredients that no longer have artwork data. */
async function removeStaleImages(assets: Asset[]): Promise<void> {
  const imagePaths = globSync(path.join(ASSET_DIRECTORY, `{${ASSET_KINDS.join(',')}}`, '*.webp'));
  const stalePaths = difference(
    imagePaths,
    assets.map((asset) => asset.filePath),
  );
  await Promise.all(stalePaths.map((stalePath) => rm(stalePath)));
}

async function renderArtwork(ids: string[], options: { contactSheets?: boolean }): Promise<void> {
  const data = loadArtworkData();
  const assets = listAssets(data);
  const unknownIds = difference(
    ids,
    assets.map((asset) => asset.id),
  );
  if (unknownIds.length > 0) {
    program.error(`ids must have artwork data, received ${unknownIds.join(', ')}`);
  }

  const selectedAssets = assets.filter((asset) => ids.length === 0 || ids.includes(asset.id));
  for (const asset of selectedAssets) await writeFile(asset.filePath, await asset.render());
  for (const index of await createAssetIndexes(data)) await writeFile(index.filePath, index.source);
  await removeStaleImages(assets);
  console.log(`Rendered ${selectedAssets.length} images to ${ASSET_DIRECTORY}`);

  if (options.contactSheets) {
    await writeContactSheets(selectedAssets);
    console.log(`Wrote contact sheets to ${CONTACT_SHEET_DIRECTORY}`);
  }
}

sharp.concurrency(1);

await program
  .name('npm run artwork --')
  .description('Renders the dish images, ingredient icons and brand images that the app bundles.')
  .argument('[ids...]', 'recipe ids, ingredient ids or other image names (default: all)')
  .option('--contact-sheets', 'also write contact sheets of the rendered images')
  .action(renderArtwork)
  .parseAsync();
