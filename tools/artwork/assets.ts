import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { drawBrandImages } from './brand';
import type { ArtworkData } from './data';
import { drawDish } from './scene/dish';
import { drawIcon } from './scene/icon';

export const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../client/assets');
export const ASSET_KINDS = ['brand', 'dishes', 'ingredients'] as const;
export const FALLBACK_PREFIX = 'fallback-';
export const CATEGORY_PREFIX = 'category-';

const DISH_QUALITY = 52;
const ICON_QUALITY = 70;

export interface Asset {
  /** The directory under client/assets. */
  kind: (typeof ASSET_KINDS)[number];
  id: string;
  filePath: string;
  render: () => Promise<Buffer>;
}

function rasterizeSvg(svg: string): Sharp {
  return sharp(Buffer.from(svg));
}

function createAsset(
  kind: Asset['kind'],
  id: string,
  extension: string,
  render: Asset['render'],
): Asset {
  return { kind, id, filePath: path.join(ASSET_DIRECTORY, kind, `${id}.${extension}`), render };
}

function listDishAssets(dishes: ArtworkData['dishes'], prefix = ''): Asset[] {
  return Object.entries(dishes).map(([id, artwork]) =>
    createAsset('dishes', prefix + id, 'webp', () =>
      rasterizeSvg(drawDish(artwork, id))
        .removeAlpha()
        .webp({ quality: DISH_QUALITY, effort: 6, preset: 'photo' })
        .toBuffer(),
    ),
  );
}

function listIconAssets(icons: ArtworkData['ingredientIcons'], prefix = ''): Asset[] {
  return Object.entries(icons).map(([id, icon]) =>
    createAsset('ingredients', prefix + id, 'webp', () =>
      rasterizeSvg(drawIcon(icon, id))
        .webp({ quality: ICON_QUALITY, alphaQuality: 50, effort: 5 })
        .toBuffer(),
    ),
  );
}

function listBrandAssets(): Asset[] {
  return drawBrandImages().map(({ name, svg, isOpaque }) =>
    createAsset('brand', name, 'png', () => {
      const image = isOpaque ? rasterizeSvg(svg).removeAlpha() : rasterizeSvg(svg);
      return image.png({ compressionLevel: 9 }).toBuffer();
    }),
  );
}

/** Lists every image that the app bundles. Nothing is drawn until an asset's `render` is called. */
export function listAssets(data: ArtworkData): Asset[] {
  return [
    ...listBrandAssets(),
    ...listDishAssets(data.dishes),
    ...listDishAssets(data.fallbacks, FALLBACK_PREFIX),
    ...listIconAssets(data.ingredientIcons),
    ...listIconAssets(data.categoryIcons, CATEGORY_PREFIX),
  ];
}
