import { darkenColor, lightenColor } from './color';
import {
  defineElement,
  drawRepeated,
  sampleNumber,
  samplePoint,
  type DrawContext,
} from './context';
import { createPolarPoint, formatPoint, type Point } from './geometry';
import type { Shape } from './shapes';

export const SHADOW_COLOR = '#3A1A08';
export const WHITE = '#FFFFFF';

export function drawFill(path: string, paint: string, opacity = 1): string {
  return `<path d="${path}" fill="${paint}" fill-opacity="${opacity}"/>`;
}

export function drawStroke(path: string, paint: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

export function drawDot({ x, y }: Point, radius: number, paint: string, opacity = 1): string {
  return `<circle cx="${x.toFixed(2)}" cy="${y.toFixed(2)}" r="${radius.toFixed(2)}" fill="${paint}" fill-opacity="${opacity}"/>`;
}

export function formatStop(offset: number, color: string, opacity = 1): string {
  return `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`;
}

/** Draws a dot that fades out towards its edge. */
export function drawSoftDot(
  context: DrawContext,
  center: Point,
  radius: number,
  color: string,
  opacity: number,
): string {
  const stops = formatStop(0, color) + formatStop(0.4, color, 0.7) + formatStop(1, color, 0);
  return drawDot(center, radius, defineElement(context, 'radialGradient', '', stops), opacity);
}

/** Moves `content` towards the light, or away from it when `distance` is negative. */
export function shiftTowardsLight(context: DrawContext, distance: number, content: string): string {
  return `<g transform="translate(${formatPoint(createPolarPoint(context.lightAngle, distance))})">${content}</g>`;
}

export function clipToPath(context: DrawContext, path: string, content: string): string {
  return `<g clip-path="${defineElement(context, 'clipPath', '', `<path d="${path}"/>`)}">${content}</g>`;
}

/** Stacks translucent strokes as a blur, since librsvg allocates a whole canvas for each filter. */
export function drawSoftStroke(
  path: string,
  color: string,
  width: number,
  opacity: number,
): string {
  const stepCount = Math.min(10, Math.ceil(width) + 1);
  return drawRepeated(stepCount, (index) =>
    drawStroke(path, color, (width * (index + 1)) / stepCount, opacity / stepCount),
  );
}

export function drawShadow(context: DrawContext, path: string, height: number): string {
  const shadow =
    drawFill(path, SHADOW_COLOR, 0.16) + drawSoftStroke(path, SHADOW_COLOR, height * 2.4, 0.26);
  return shiftTowardsLight(context, -height * 0.75, shadow);
}

export function drawSpecks(
  context: DrawContext,
  shape: Omit<Shape, 'path'>,
  color: string,
  count: number,
  radius = 0.55,
): string {
  return drawRepeated(count, () => {
    const center = samplePoint(context, shape.radiusX * 0.9, shape.radiusY * 0.9);
    return drawDot(center, radius * sampleNumber(context, 0.6, 1.4), color, 0.8);
  });
}

/** Draws a round strand along `path`: a noodle, a bean, a stalk or a drizzle. */
export function drawTube(context: DrawContext, path: string, color: string, width: number): string {
  return (
    shiftTowardsLight(
      context,
      -Math.min(1, width * 0.25),
      drawStroke(path, SHADOW_COLOR, width + 0.6, 0.18),
    ) +
    drawStroke(path, darkenColor(color, 0.45), width) +
    shiftTowardsLight(context, width * 0.1, drawStroke(path, color, width * 0.72)) +
    shiftTowardsLight(
      context,
      width * 0.2,
      drawStroke(path, lightenColor(color, 0.75), width * 0.24, 0.8),
    )
  );
}

/** Draws `count` parallel lines across `shape`, for grill marks, fibres and ridges. */
export function drawStripes(
  shape: Shape,
  count: number,
  color: string,
  width: number,
  opacity: number,
  bend = 0,
): string {
  const path = drawRepeated(count, (index) => {
    const x = ((index + 0.5) / count - 0.5) * 2 * shape.radiusX;
    const y = shape.radiusY * 1.2;
    return `M${x - y * 0.3} ${y}Q${x + bend} 0 ${x + y * 0.3} ${-y}`;
  });
  return drawStroke(path, color, width, opacity);
}
