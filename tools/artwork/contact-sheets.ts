import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import chunk from 'lodash/chunk.js';
import sharp from 'sharp';
import type { Asset } from './assets';

export const CONTACT_SHEET_DIRECTORY = path.join(import.meta.dirname, '../../screenshots/artwork');

const GAP_PX = 8;
const LABEL_HEIGHT_PX = 16;

interface SheetLayout {
  name: string;
  kind: Asset['kind'];
  cellWidth: number;
  cellHeight: number;
  columnCount: number;
  rowCount: number;
  hasLabels: boolean;
}

const LAYOUTS: SheetLayout[] = [
  {
    name: 'cards',
    kind: 'dishes',
    cellWidth: 312,
    cellHeight: 208,
    columnCount: 6,
    rowCount: 5,
    hasLabels: true,
  },
  {
    name: 'thumbnails',
    kind: 'dishes',
    cellWidth: 88,
    cellHeight: 88,
    columnCount: 20,
    rowCount: 12,
    hasLabels: false,
  },
  {
    name: 'icons',
    kind: 'ingredients',
    cellWidth: 88,
    cellHeight: 88,
    columnCount: 19,
    rowCount: 12,
    hasLabels: true,
  },
];

async function writeSheet(assets: Asset[], layout: SheetLayout, filePath: string): Promise<void> {
  const { cellWidth, cellHeight, columnCount, hasLabels } = layout;
  const columnWidth = cellWidth + GAP_PX;
  const rowHeight = cellHeight + (hasLabels ? LABEL_HEIGHT_PX : GAP_PX);
  const cells = await Promise.all(
    assets.map(async (asset, index) => ({
      id: asset.id,
      input: await sharp(asset.filePath)
        .resize(cellWidth, cellHeight, { fit: 'cover' })
        .png()
        .toBuffer(),
      left: (index % columnCount) * columnWidth,
      top: Math.floor(index / columnCount) * rowHeight,
    })),
  );
  const labels = cells.map(
    ({ id, left, top }) => `<text x="${left}" y="${top + cellHeight + 11}">${id}</text>`,
  );
  const height = Math.ceil(assets.length / columnCount) * rowHeight;
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="${columnCount * columnWidth}" height="${height}" font-family="sans-serif" font-size="11"><rect width="100%" height="100%" fill="#F1E6E4"/>${hasLabels ? labels.join('') : ''}</svg>`;
  await sharp(Buffer.from(background)).composite(cells).png().toFile(filePath);
}

/** Replaces the contact sheets with ones that show the rendered files of `assets`. */
export async function writeContactSheets(assets: Asset[]): Promise<void> {
  await rm(CONTACT_SHEET_DIRECTORY, { recursive: true, force: true });
  await mkdir(CONTACT_SHEET_DIRECTORY, { recursive: true });
  for (const layout of LAYOUTS) {
    const pages = chunk(
      assets.filter((asset) => asset.kind === layout.kind),
      layout.columnCount * layout.rowCount,
    );
    for (const [index, pageAssets] of pages.entries()) {
      await writeSheet(
        pageAssets,
        layout,
        path.join(CONTACT_SHEET_DIRECTORY, `${layout.name}-${index + 1}.png`),
      );
    }
  }
}
