import { crc32 } from 'node:zlib';
import times from 'lodash/times.js';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { createPolarPoint, formatPoint, type Point } from './geometry';

/** The light comes from the top left of the image. */
const LIGHT_ANGLE = -125;

export interface DrawContext {
  generator: RandomGenerator;
  /** The direction towards the light in the current, possibly rotated, coordinate system. */
  lightAngle: number;
  /** The colour of the sauce that partly covers each piece, or null. */
  coatingColor: string | null;
  /** The ids of the document's gradients and clip paths, by their markup. */
  definitionIds: Map<string, string>;
}

/** Returns SVG markup that is centred on the origin. */
export type DrawFunction = (context: DrawContext) => string;

export function createGenerator(seed: string): RandomGenerator {
  const generator = xoroshiro128plus(crc32(seed));
  // The first outputs of a fresh xoroshiro generator correlate with the seed.
  generator.jump();
  return generator;
}

export function sampleNumber(context: DrawContext, min: number, max: number): number {
  return min + uniformFloat64(context.generator) * (max - min);
}

/** Returns a uniformly distributed point inside an ellipse about the origin. */
export function samplePoint(context: DrawContext, radiusX: number, radiusY = radiusX): Point {
  const { x, y } = createPolarPoint(
    sampleNumber(context, 0, 360),
    Math.sqrt(sampleNumber(context, 0, 1)),
  );
  return { x: x * radiusX, y: y * radiusY };
}

/** Adds an element to the document's `<defs>` once, and returns its `url(#id)` reference. */
export function defineElement(
  context: DrawContext,
  tag: string,
  attributes: string,
  content: string,
): string {
  const markup = `<${tag} id="" ${attributes}>${content}</${tag}>`;
  const id = context.definitionIds.get(markup) ?? `d${context.definitionIds.size}`;
  context.definitionIds.set(markup, id);
  return `url(#${id})`;
}

export interface DocumentSize {
  /** In scene units. */
  width: number;
  height: number;
  pixelsPerUnit: number;
}

/** Returns an SVG document with the origin at its centre. Equal seeds give equal documents. */
export function drawDocument(
  seed: string,
  { width, height, pixelsPerUnit }: DocumentSize,
  draw: DrawFunction,
): string {
  const definitionIds = new Map<string, string>();
  const content = draw({
    generator: createGenerator(seed),
    lightAngle: LIGHT_ANGLE,
    coatingColor: null,
    definitionIds,
  });
  const definitions = [...definitionIds].map(([markup, id]) =>
    markup.replace('id=""', `id="${id}"`),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${Math.round(width * pixelsPerUnit)}" height="${Math.round(height * pixelsPerUnit)}" viewBox="${-width / 2} ${-height / 2} ${width} ${height}" stroke-linecap="round" stroke-linejoin="round"><defs>${definitions.join('')}</defs>${content}</svg>`;
}

export interface Placement extends Partial<Point> {
  angle?: number;
  scale?: number;
}

/** Draws in a moved, rotated and scaled coordinate system, with the light kept in place. */
export function drawAt(context: DrawContext, placement: Placement, draw: DrawFunction): string {
  const { x = 0, y = 0, angle = 0, scale = 1 } = placement;
  const content = draw({ ...context, lightAngle: context.lightAngle - angle });
  return `<g transform="translate(${formatPoint({ x, y })}) rotate(${angle.toFixed(1)}) scale(${scale.toFixed(3)})">${content}</g>`;
}

export function drawRepeated(count: number, draw: (index: number) => string): string {
  return times(count, draw).join('');
}

/** Draws `count` copies at even angles about the origin, each with its x axis pointing outwards. */
export function drawRadially(
  context: DrawContext,
  count: number,
  distance: number,
  draw: DrawFunction,
): string {
  return drawRepeated(count, (index) => {
    const angle = (index * 360) / count;
    return drawAt(context, { ...createPolarPoint(angle, distance), angle }, draw);
  });
}
