import { darkenColor, lightenColor } from './color';
import {
  defineElement,
  drawRepeated,
  sampleNumber,
  samplePoint,
  type DrawContext,
} from './context';
import { createPolarPoint } from './geometry';
import {
  clipToPath,
  drawFill,
  drawShadow,
  drawSoftDot,
  drawSoftStroke,
  drawSpecks,
  drawStroke,
  formatStop,
  shiftTowardsLight,
  WHITE,
} from './primitives';
import type { Shape } from './shapes';

export interface Material {
  color: string;
  /** The strength of the shading: 0.3 for a cut face, 1 for a sphere. */
  roundness?: number;
  /** The length of the cast shadow; 0 casts none. */
  height?: number;
  /** The opacity of the specular highlight. */
  gloss?: number;
  /** The colour of roasted patches. */
  browning?: string;
  /** A colour that fades inwards from the outline, such as a seared edge. */
  edge?: string;
  /** The colour and width of a sharp band inside the outline, such as peel or crust. */
  skin?: [color: string, width: number];
  /** The colour of pepper, crumbs or seeds. */
  specks?: string;
}

const LIGHT_ANGLE_STEP = 20;

function defineShading(context: DrawContext, color: string, roundness: number): string {
  // Rounding the angle lets pieces of one colour share a gradient.
  const angle = Math.round(context.lightAngle / LIGHT_ANGLE_STEP) * LIGHT_ANGLE_STEP;
  const { x, y } = createPolarPoint(angle, 0.18, { x: 0.5, y: 0.5 });
  const stops =
    formatStop(0, lightenColor(color, 0.55 * roundness)) +
    formatStop(0.5, color) +
    formatStop(1, darkenColor(color, 0.75 * roundness));
  return defineElement(
    context,
    'radialGradient',
    `cx="${x.toFixed(2)}" cy="${y.toFixed(2)}" r="0.72"`,
    stops,
  );
}

function drawBrowning(context: DrawContext, { radiusX, radiusY }: Shape, color: string): string {
  const patchRadius = Math.min(radiusX, radiusY, 18);
  const patchCount = Math.ceil((5 * radiusX * radiusY) / patchRadius ** 2);
  return drawRepeated(patchCount, () => {
    const radius = patchRadius * sampleNumber(context, 0.25, 0.7);
    return drawSoftDot(
      context,
      samplePoint(context, radiusX, radiusY),
      radius,
      color,
      sampleNumber(context, 0.35, 0.8),
    );
  });
}

function drawGloss(context: DrawContext, { radiusX, radiusY }: Shape, opacity: number): string {
  const { x, y } = createPolarPoint(context.lightAngle, 0.48);
  const radius = Math.min(radiusX, radiusY) * 0.36;
  return drawSoftDot(context, { x: x * radiusX, y: y * radiusY }, radius, WHITE, opacity);
}

/** Covers one end of the piece with sauce, so that it looks half submerged. */
function drawCoating(context: DrawContext, shape: Shape, color: string): string {
  const stops =
    formatStop(0, color, 0.85) + formatStop(0.4, color, 0.22) + formatStop(1, color, 0.05);
  return drawFill(shape.path, defineElement(context, 'linearGradient', 'x2="0.7" y2="1"', stops));
}

/** Draws a lit object with a cast shadow. `details` is markup that is clipped to its outline. */
export function drawSolid(
  context: DrawContext,
  shape: Shape,
  material: Material,
  details = '',
): string {
  const { path, radiusX, radiusY } = shape;
  const minRadius = Math.min(radiusX, radiusY);
  const {
    color,
    roundness = 0.7,
    height = Math.min(2.6, minRadius * 0.3),
    gloss,
    browning,
    edge,
    skin,
    specks,
  } = material;
  const bevelWidth = Math.min(2.4, minRadius * 0.3);
  const surfaceLayers = [
    browning && drawBrowning(context, shape, browning),
    details,
    specks && drawSpecks(context, shape, specks, Math.min(60, Math.ceil((radiusX * radiusY) / 13))),
    edge && drawSoftStroke(path, edge, Math.min(12, minRadius * 0.9), 1.3),
    skin && drawStroke(path, skin[0], skin[1] * 2),
    shiftTowardsLight(context, -bevelWidth * 0.6, drawStroke(path, WHITE, bevelWidth * 0.5, 0.14)),
    shiftTowardsLight(
      context,
      bevelWidth * 0.3,
      drawStroke(path, darkenColor(skin?.[0] ?? edge ?? color, 1), bevelWidth * 0.6, 0.25),
    ),
    context.coatingColor && drawCoating(context, shape, context.coatingColor),
    gloss && drawGloss(context, shape, gloss),
  ];
  return (
    (height > 0 ? drawShadow(context, path, context.coatingColor ? height * 0.6 : height) : '') +
    drawFill(path, defineShading(context, color, roundness)) +
    clipToPath(context, path, surfaceLayers.filter(Boolean).join(''))
  );
}
