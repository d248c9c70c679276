import noto from '@iconify-json/noto/icons.json' with { type: 'json' };
import { drawDocument } from '../drawing/context';
import type { Icon } from '../schema';
import { drawFilledVessel } from './dish';
import { drawLayers } from './layers';

/** 44 points on a 3× screen. */
const ICON_SIZE_PX = 132;

/** Layers without a bowl use this radius, so that one piece of about 30 units fills the icon. */
const BARE_ICON_RADIUS = 36;
const BOWL_ICON_RADIUS = 100;

function drawNotoIcon(name: string): string {
  const icons: Record<string, { body: string }> = noto.icons;
  const icon = icons[name];
  if (!icon) throw new Error(`noto must name an icon of @iconify-json/noto, received ${name}`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}" viewBox="0 0 ${noto.width} ${noto.height}">${icon.body}</svg>`;
}

/** Returns the SVG document of an icon, on a transparent background. */
export function drawIcon(icon: Icon, seed: string): string {
  if ('noto' in icon) return drawNotoIcon(icon.noto);
  const { bowl, layers } = icon;
  const width = 2 * (bowl ? BOWL_ICON_RADIUS : BARE_ICON_RADIUS);
  const bounds = { radiusX: BARE_ICON_RADIUS - 6, radiusY: BARE_ICON_RADIUS - 6, exponent: 2 };
  return drawDocument(
    seed,
    { width, height: width, pixelsPerUnit: ICON_SIZE_PX / width },
    (context) =>
      bowl
        ? drawFilledVessel(context, { vessel: 'bowl', glaze: bowl, layers }, seed)
        : drawLayers(context, bounds, layers, seed),
  );
}
