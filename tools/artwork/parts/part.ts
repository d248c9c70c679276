import type { Area } from '../drawing/area';
import { darkenColor, lightenColor } from '../drawing/color';
import { sampleNumber, type DrawContext, type DrawFunction } from '../drawing/context';
import { drawFill, drawStroke, drawTube, shiftTowardsLight } from '../drawing/primitives';
import { createBlob, createEllipse, type BlobOptions, type Shape } from '../drawing/shapes';
import { drawSolid, type Material } from '../drawing/solid';

/** A countable object, such as a meatball. Its long axis is the x axis. */
export interface Piece {
  kind: 'piece';
  /** The radius of a circle of about the same area, in scene units. It sets the packing density. */
  radius: number;
  draw: DrawFunction;
}

/** Food that covers an area, such as a sauce or rice. */
export interface Surface {
  kind: 'surface';
  /** The colour of pieces that a layer's `coating` dips in this surface. */
  color: string;
  draw: (context: DrawContext, area: Area) => string;
}

export type Part = Piece | Surface;
export type PartLibrary = Record<string, Part>;

type DrawDetails = (context: DrawContext, shape: Shape) => string;

export function definePiece(radius: number, draw: DrawFunction): Piece {
  return { kind: 'piece', radius, draw };
}

export function defineSurface(color: string, draw: Surface['draw']): Surface {
  return { kind: 'surface', color, draw };
}

export function defineShapedPiece(
  shape: Shape,
  material: Material,
  drawDetails?: DrawDetails,
): Piece {
  return definePiece(Math.sqrt(shape.radiusX * shape.radiusY), (context) =>
    drawSolid(context, shape, material, drawDetails?.(context, shape)),
  );
}

/** Defines a piece whose outline differs from copy to copy. */
export function defineChunk(
  radiusX: number,
  radiusY: number,
  style: Material & BlobOptions,
  drawDetails?: DrawDetails,
): Piece {
  return definePiece(Math.sqrt(radiusX * radiusY), (context) => {
    const shape = createBlob(context, radiusX, radiusY, style);
    return drawSolid(context, shape, style, drawDetails?.(context, shape));
  });
}

export function defineCube(radius: number, material: Material): Piece {
  return defineChunk(radius * 1.08, radius * 0.92, {
    exponent: 6,
    roughness: 0.05,
    roundness: 0.5,
    ...material,
  });
}

export function defineDisc(radius: number, material: Material, drawDetails?: DrawDetails): Piece {
  return defineChunk(
    radius,
    radius * 0.94,
    { roughness: 0.025, roundness: 0.35, height: 1.4, ...material },
    drawDetails,
  );
}

export function defineSphere(radius: number, color: string, drawDetails?: DrawDetails): Piece {
  return defineShapedPiece(createEllipse(radius), { color, roundness: 1, gloss: 0.6 }, drawDetails);
}

/** Defines a round strand of even width that bends by up to `bend`. */
export function defineStrand(length: number, width: number, color: string, bend: number): Piece {
  return definePiece(Math.sqrt(length * (width + 1)) * 0.55, (context) => {
    const halfLength = (length / 2) * sampleNumber(context, 0.75, 1.1);
    const offset = bend * sampleNumber(context, 0.4, 1);
    return drawTube(
      context,
      `M${-halfLength} ${offset / 2}Q0 ${-offset * 1.5} ${halfLength} ${offset / 2}`,
      color,
      width,
    );
  });
}

/** Defines a flat, tapering shred that bends by up to `bend`, with a lighter inner edge. */
export function defineShred(
  length: number,
  width: number,
  color: string,
  bend: number,
  innerColor = lightenColor(color, 0.7),
): Piece {
  return definePiece(Math.sqrt(length * width) * 0.4, (context) => {
    const x = (length / 2) * sampleNumber(context, 0.75, 1.15);
    const y = bend * sampleNumber(context, 0.3, 1);
    const createPath = (thickness: number): string =>
      `M${-x} ${y / 2}Q0 ${-y * 1.5} ${x} ${y / 2}v${-thickness * 0.45}Q0 ${-y * 1.5 - thickness * 1.7} ${-x} ${y / 2 - thickness * 0.2}Z`;
    const path = createPath(width);
    return (
      shiftTowardsLight(context, -0.7, drawStroke(path, darkenColor(color, 1), 0.8, 0.4)) +
      drawFill(path, darkenColor(color, sampleNumber(context, 0, 0.3))) +
      drawFill(createPath(width * 0.35), innerColor, 0.85)
    );
  });
}
