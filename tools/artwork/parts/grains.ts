import { measureArea, scatterPoints, type Area } from '../drawing/area';
import { darkenColor, lightenColor } from '../drawing/color';
import { defineElement, drawRepeated, sampleNumber, type DrawContext } from '../drawing/context';
import { createPolarPoint, formatPoint } from '../drawing/geometry';
import {
  drawFill,
  drawStroke,
  formatStop,
  SHADOW_COLOR,
  shiftTowardsLight,
} from '../drawing/primitives';
import { drawSolid } from '../drawing/solid';
import { defineChunk, defineSurface, type PartLibrary, type Surface } from './part';

/** The share of the area that the grains of one pass cover. */
const PASS_COVERAGE = 0.36;

function createGrainPath(context: DrawContext, area: Area, length: number, width: number): string {
  const count = (measureArea(area) * PASS_COVERAGE) / ((length + width) * width);
  const segments = scatterPoints(context, area, count, 0.5).map((center) => {
    const angle = sampleNumber(context, 0, 360);
    const ends = [angle, angle + 180].map((direction) =>
      createPolarPoint(direction, length / 2, center),
    );
    return `M${ends.map(formatPoint).join('L')}`;
  });
  return segments.join('');
}

/** Defines a mound of grains, drawn in three passes that get lighter towards the top. */
function defineGrain(
  color: string,
  length: number,
  width: number,
  accentColor = lightenColor(color, 0.6),
): Surface {
  const passColors = [darkenColor(color, 0.12), color, accentColor];
  return defineSurface(color, (context, area) => {
    const grains = drawRepeated(passColors.length, (index) => {
      const path = createGrainPath(context, area, length, width);
      const shadow = shiftTowardsLight(
        context,
        -0.55,
        drawStroke(path, darkenColor(color, 0.8), width, 0.55),
      );
      return shadow + drawStroke(path, passColors[index] ?? color, width);
    });
    const stops = formatStop(0.55, SHADOW_COLOR, 0) + formatStop(1, SHADOW_COLOR, 0.14);
    const moundShading = drawFill(
      area.path,
      defineElement(context, 'radialGradient', 'cx="0.4" cy="0.38" r="0.65"', stops),
    );
    return (
      drawSolid(context, area, { color: darkenColor(color, 0.2), roundness: 0.3 }) +
      grains +
      moundShading
    );
  });
}

export const GRAIN_PARTS: PartLibrary = {
  rice: defineGrain('#FCF7EA', 4.2, 2.3),
  'yellow-rice': defineGrain('#F8CA4A', 4.2, 2.3),
  'fried-rice': defineGrain('#EBCB8C', 4.2, 2.3),
  'cauliflower-rice': defineGrain('#F8F0D8', 0.9, 3),
  bulgur: defineGrain('#E2B86C', 1.6, 2.7),
  couscous: defineGrain('#F4DA92', 0.3, 2.6),
  quinoa: defineGrain('#E6CC98', 0.3, 2.7, '#F8ECCC'),
  barley: defineGrain('#DEC490', 2.4, 3.3),
  lentils: defineGrain('#967842', 0.4, 4),
  'red-lentils': defineGrain('#F08E3C', 0.4, 4),
  'split-peas': defineGrain('#EEC650', 0.4, 4.4),
  oats: defineGrain('#E8D2A2', 2.2, 4.2),
  'rye-flakes': defineGrain('#B89C74', 2.6, 4),
  'cottage-cheese': defineGrain('#FFFCF2', 0.9, 4.2),
  breadcrumbs: defineGrain('#DCA652', 0.8, 2.4),
  'oat-flake': defineChunk(3.2, 2.3, { color: '#EAD4A4', roundness: 0.4, height: 0.6 }),
  lentil: defineChunk(2.3, 2.1, { color: '#8A6232', roughness: 0.02 }),
  'yellow-lentil': defineChunk(2.5, 2.3, { color: '#F8CA58', roughness: 0.02 }),
};
