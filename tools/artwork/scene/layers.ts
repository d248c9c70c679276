import meanBy from 'lodash/meanBy.js';
import times from 'lodash/times.js';
import { createArea, measureArea, scatterPoints, type Area } from '../drawing/area';
import {
  createGenerator,
  drawAt,
  sampleNumber,
  type DrawContext,
  type Placement,
} from '../drawing/context';
import { createPolarPoint, type Point, type Superellipse } from '../drawing/geometry';
import { getPiece, getSurface } from '../parts/library';
import type { Layer, PieceLayer } from '../schema';
import { resolveRegion } from './regions';

/** The summed area of heaped pieces, relative to the area of their region. */
const HEAP_DENSITY = 1.3;
const WALL_ZONE_RADIUS = 58;
/** Groups have no wall. The exponent makes their regions as square as a slice of bread. */
const GROUP_BOUNDS: Superellipse = { radiusX: 100, radiusY: 100, exponent: 2.8 };

function positionInRow(
  context: DrawContext,
  area: Area,
  count: number,
  angle: number,
): Placement[] {
  const halfLength = Math.max(area.radiusX, area.radiusY);
  return times(count, (index) => ({
    ...createPolarPoint(angle + 90, halfLength * ((2 * index + 1) / count - 1)),
    angle: angle + sampleNumber(context, -4, 4),
  }));
}

function positionInRing(area: Area, count: number, angle: number): Placement[] {
  return times(count, (index) => {
    const direction = (index * 360) / count - 100;
    return {
      ...createPolarPoint(direction, Math.min(area.radiusX, area.radiusY)),
      angle: direction + angle,
    };
  });
}

/** Turns pieces near the vessel's wall along it, so that long ones do not stick out. */
function sampleAngle(context: DrawContext, area: Area, point: Point): number {
  const [x, y] = [area.center.x + point.x, area.center.y + point.y];
  if (Math.hypot(x, y) < WALL_ZONE_RADIUS) return sampleNumber(context, 0, 360);
  return (Math.atan2(y, x) * 180) / Math.PI + 90 + sampleNumber(context, -30, 30);
}

function positionPieces(context: DrawContext, area: Area, layer: PieceLayer): Placement[] {
  const radius = meanBy(layer.pieces, (name) => getPiece(name).radius) * layer.scale;
  const count =
    layer.count ?? Math.ceil((HEAP_DENSITY * measureArea(area)) / (Math.PI * radius ** 2));
  if (count === 1) return [{ angle: layer.angle }];
  if (layer.layout === 'row') return positionInRow(context, area, count, layer.angle ?? 0);
  if (layer.layout === 'ring') return positionInRing(area, count, layer.angle ?? 0);
  return scatterPoints(context, area, count, radius * 0.95).map((point) => ({
    ...point,
    angle:
      layer.angle === undefined
        ? sampleAngle(context, area, point)
        : layer.angle + sampleNumber(context, -14, 14),
    scale: sampleNumber(context, 0.88, 1.1),
  }));
}

function drawPieces(context: DrawContext, area: Area, layer: PieceLayer): string {
  const coatingColor = layer.coating ? getSurface(layer.coating).color : null;
  const pieces = positionPieces(context, area, layer).map((placement, index) => {
    const { draw } = getPiece(layer.pieces[index % layer.pieces.length] ?? '');
    return drawAt(
      { ...context, coatingColor },
      { ...placement, scale: (placement.scale ?? 1) * layer.scale },
      draw,
    );
  });
  return pieces.join('');
}

function drawLayer(context: DrawContext, bounds: Superellipse, layer: Layer, seed: string): string {
  if ('copies' in layer) {
    const copies = layer.copies.map(([x, y, angle], index) =>
      drawAt(context, { x, y, angle, scale: layer.scale }, (local) =>
        drawLayers(local, GROUP_BOUNDS, layer.layers, `${seed}/${index}`),
      ),
    );
    return copies.join('');
  }
  const { center, shape } = resolveRegion(layer.region, bounds);
  const area = createArea(context, bounds, center, shape);
  return drawAt(context, center, (local) =>
    'surface' in layer
      ? getSurface(layer.surface).draw(local, area)
      : drawPieces(local, area, layer),
  );
}

/** Each layer has its own random sequence, so editing one layer leaves the others as they are. */
export function drawLayers(
  context: DrawContext,
  bounds: Superellipse,
  layers: Layer[],
  seed: string,
): string {
  const markups = layers.map((layer, index) => {
    const layerSeed = `${seed}/${index}`;
    return drawLayer(
      { ...context, generator: createGenerator(layerSeed) },
      bounds,
      layer,
      layerSeed,
    );
  });
  return markups.join('');
}
