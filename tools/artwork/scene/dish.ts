import { drawAt, drawDocument, sampleNumber, type DrawContext } from '../drawing/context';
import { drawFill } from '../drawing/primitives';
import { createRectangle } from '../drawing/shapes';
import { getPiece, PARTS } from '../parts/library';
import type { DishArtwork, Layer } from '../schema';
import { drawLayers } from './layers';
import { GLAZES, TINTS } from './palette';
import { PROP_POSITIONS } from './regions';
import { CUTLERY, drawNapkin } from './tableware';
import { VESSELS } from './vessels';

/** 2.2:1, so that `contentFit="cover"` crops only the sides for every narrower frame. */
const DISH_IMAGE_SIZE = { width: 440, height: 200, pixelsPerUnit: 3.8 };

const SIDE_BOWL_SCALE = 0.33;
const MIN_SINGLE_PROP_RADIUS = 13;

export function drawFilledVessel(
  context: DrawContext,
  food: Pick<DishArtwork, 'vessel' | 'glaze' | 'layers'>,
  seed: string,
): string {
  const vessel = VESSELS[food.vessel];
  return (
    vessel.draw(context, GLAZES[food.glaze]) + drawLayers(context, vessel.bounds, food.layers, seed)
  );
}

function drawSideBowl(context: DrawContext, surface: string, seed: string): string {
  // The surface is drawn larger than the bowl, so that its grains keep a visible size.
  const contents: Layer = { surface, region: 'all' };
  const bounds = { radiusX: 31, radiusY: 31, exponent: 2 };
  return (
    drawAt(context, { scale: SIDE_BOWL_SCALE }, (local) => VESSELS.bowl.draw(local, GLAZES.white)) +
    drawAt(context, { scale: 0.76 }, (local) => drawLayers(local, bounds, [contents], seed))
  );
}

function drawProp(context: DrawContext, name: string, seed: string): string {
  if (PARTS.get(name)?.kind === 'surface') return drawSideBowl(context, name, seed);
  const { radius, draw } = getPiece(name);
  if (radius >= MIN_SINGLE_PROP_RADIUS) {
    return drawAt(
      context,
      { angle: sampleNumber(context, -86, -58), scale: Math.min(1.15, 25 / radius) },
      draw,
    );
  }
  const count = Math.min(7, Math.round(28 / radius));
  const scattered: Layer = { pieces: [name], region: 'all', count, layout: 'scatter', scale: 1.1 };
  return drawLayers(context, { radiusX: 26, radiusY: 28, exponent: 2 }, [scattered], seed);
}

function drawTable(context: DrawContext, artwork: DishArtwork, seed: string): string {
  const { table, napkin } = TINTS[artwork.tint];
  const { width, height } = DISH_IMAGE_SIZE;
  const background = drawFill(createRectangle(width, height, 0).path, table);
  const napkinPlacement = {
    x: 104,
    y: sampleNumber(context, 4, 24),
    angle: sampleNumber(context, -14, 14),
  };
  const props = artwork.props.map((name, index) =>
    drawAt(context, PROP_POSITIONS[index] ?? {}, (local) =>
      drawProp(local, name, `${seed}/${name}`),
    ),
  );
  return (
    background +
    drawAt(context, napkinPlacement, (local) => drawNapkin(local, artwork.napkin, napkin)) +
    (artwork.cutlery
      ? drawAt(
          context,
          { x: 117, y: 6, angle: sampleNumber(context, -2, 4) },
          CUTLERY[artwork.cutlery],
        )
      : '') +
    props.join('')
  );
}

/** Returns the SVG document of a dish. `seed` decides where the scattered pieces fall. */
export function drawDish(artwork: DishArtwork, seed: string): string {
  return drawDocument(
    seed,
    DISH_IMAGE_SIZE,
    (context) => drawTable(context, artwork, seed) + drawFilledVessel(context, artwork, seed),
  );
}
