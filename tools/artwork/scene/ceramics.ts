import { darkenColor, lightenColor, mixColors } from '../drawing/color';
import { defineElement, type DrawContext } from '../drawing/context';
import { createArcPath } from '../drawing/geometry';
import {
  clipToPath,
  drawFill,
  drawShadow,
  drawSoftStroke,
  drawStroke,
  formatStop,
  SHADOW_COLOR,
  shiftTowardsLight,
  WHITE,
} from '../drawing/primitives';
import type { Shape } from '../drawing/shapes';

/** Ceramic has cooler shadows than food, so the warm shade is mixed with grey. */
function shadeGlaze(glaze: string, ratio: number): string {
  return mixColors(darkenColor(glaze, ratio * 0.5), '#3C3632', ratio * 0.22);
}

function defineSlope(context: DrawContext, from: string, to: string): string {
  return defineElement(
    context,
    'linearGradient',
    'x1="0.2" y1="0.1" x2="0.8" y2="0.9"',
    formatStop(0, from) + formatStop(1, to),
  );
}

export function drawRim(
  context: DrawContext,
  { path }: Shape,
  glaze: string,
  height: number,
): string {
  const edgeLight = shiftTowardsLight(context, -0.8, drawStroke(path, WHITE, 1.4, 0.35));
  return (
    drawShadow(context, path, height) +
    drawFill(path, defineSlope(context, lightenColor(glaze, 0.22), shadeGlaze(glaze, 0.22))) +
    clipToPath(context, path, edgeLight + drawStroke(path, shadeGlaze(glaze, 0.8), 1, 0.6))
  );
}

/** Draws a hollow, whose wall is dark on the side of the light and bright opposite. */
export function drawWell(
  context: DrawContext,
  { path }: Shape,
  glaze: string,
  depth: number,
): string {
  const wallShadow = shiftTowardsLight(
    context,
    -depth * 2,
    drawSoftStroke(path, SHADOW_COLOR, depth * 9, 0.14),
  );
  return (
    drawFill(
      path,
      defineSlope(context, shadeGlaze(glaze, depth * 0.55), lightenColor(glaze, 0.1)),
    ) +
    clipToPath(context, path, wallShadow) +
    drawStroke(path, lightenColor(glaze, 0.6), 0.7, 0.7)
  );
}

export function drawRimGlint(context: DrawContext, radius: number): string {
  return drawSoftStroke(createArcPath(radius, context.lightAngle - 22, 44), WHITE, 2.4, 0.8);
}
