import maxBy from 'lodash/maxBy.js';
import times from 'lodash/times.js';
import { sampleNumber, type DrawContext } from './context';
import {
  createSmoothPath,
  getOutlinePoint,
  interpolatePoints,
  measureDistance,
  measureRelativeDistance,
  ORIGIN,
  type Point,
  type Superellipse,
} from './geometry';
import type { Shape } from './shapes';

/** The part of a vessel that one layer covers. `outline` and `path` are relative to `center`. */
export interface Area extends Shape {
  center: Point;
  outline: Point[];
}

const OUTLINE_POINT_COUNT = 48;
const MIN_CANDIDATE_COUNT = 10;
/** A few large pieces need many candidates to avoid overlaps; many small ones hide them. */
const CANDIDATE_BUDGET = 1500;

/** Returns `region` around `center` with a wavy outline, cut off at the vessel's `bounds`. */
export function createArea(
  context: DrawContext,
  bounds: Superellipse,
  center: Point,
  region: Superellipse,
): Area {
  const [slowPhase, fastPhase] = [sampleNumber(context, 0, 7), sampleNumber(context, 0, 7)];
  const amplitude = 0.06 / region.exponent;
  const outline = times(OUTLINE_POINT_COUNT, (index) => {
    const radians = (index * 2 * Math.PI) / OUTLINE_POINT_COUNT;
    const wave =
      1 + amplitude * (Math.sin(3 * radians + slowPhase) + 0.5 * Math.sin(5 * radians + fastPhase));
    const offset = getOutlinePoint(region, (index * 360) / OUTLINE_POINT_COUNT);
    const point = { x: center.x + offset.x * wave, y: center.y + offset.y * wave };
    const inside = interpolatePoints(
      ORIGIN,
      point,
      1 / Math.max(1, measureRelativeDistance(bounds, point)),
    );
    return { x: inside.x - center.x, y: inside.y - center.y };
  });
  return {
    center,
    outline,
    path: createSmoothPath(outline),
    radiusX: Math.max(...outline.map(({ x }) => Math.abs(x))),
    radiusY: Math.max(...outline.map(({ y }) => Math.abs(y))),
  };
}

/** Returns the size in square scene units, by the shoelace formula. */
export function measureArea({ outline }: Area): number {
  const crossProducts = outline.map((point, index) => {
    const previous = outline.at(index - 1) ?? point;
    return previous.x * point.y - point.x * previous.y;
  });
  return Math.abs(crossProducts.reduce((sum, product) => sum + product, 0)) / 2;
}

/** Returns a point that is about `margin` or more from the outline. */
function sampleAreaPoint(context: DrawContext, { outline }: Area, margin = 0): Point {
  const position = sampleNumber(context, 0, outline.length);
  const index = Math.floor(position);
  const edgePoint = interpolatePoints(
    outline.at(index - 1) ?? ORIGIN,
    outline[index] ?? ORIGIN,
    position - index,
  );
  const maxRatio = Math.max(0, 1 - margin / measureDistance(ORIGIN, edgePoint));
  return interpolatePoints(ORIGIN, edgePoint, maxRatio * Math.sqrt(sampleNumber(context, 0, 1)));
}

/** Spreads points evenly but irregularly, by Mitchell's best-candidate algorithm. */
export function scatterPoints(
  context: DrawContext,
  area: Area,
  count: number,
  margin: number,
): Point[] {
  const candidateCount = Math.max(MIN_CANDIDATE_COUNT, Math.min(60, CANDIDATE_BUDGET / count));
  const points: Point[] = [];
  const measureClearance = (candidate: Point): number =>
    points.reduce(
      (clearance, point) => Math.min(clearance, measureDistance(point, candidate)),
      Infinity,
    );
  while (points.length < count) {
    const candidates = times(candidateCount, () => sampleAreaPoint(context, area, margin));
    points.push(maxBy(candidates, measureClearance) ?? ORIGIN);
  }
  return points;
}
