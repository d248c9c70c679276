import type { Point, Superellipse } from '../drawing/geometry';

/** Centre x, centre y, radius x and radius y, as shares of the vessel's bounds. */
export const NAMED_REGIONS = {
  all: [0, 0, 1.5, 1.5],
  inner: [0, 0, 0.84, 0.84],
  middle: [0, 0, 0.6, 0.6],
  center: [0, 0, 0.32, 0.32],
  left: [-0.48, 0, 0.56, 0.82],
  right: [0.42, 0, 0.68, 0.92],
  top: [0, -0.48, 0.82, 0.56],
  bottom: [0, 0.48, 0.82, 0.56],
  'top-left': [-0.42, -0.4, 0.6, 0.6],
  'top-right': [0.42, -0.4, 0.6, 0.6],
  'bottom-left': [-0.42, 0.4, 0.6, 0.6],
  'bottom-right': [0.42, 0.4, 0.6, 0.6],
} satisfies Record<string, [number, number, number, number]>;

/** To the left of the central square, which a thumbnail shows. The napkin is on the right. */
export const PROP_POSITIONS: Point[] = [
  { x: -133, y: -52 },
  { x: -134, y: 50 },
  { x: -184, y: -2 },
];

/** A region's name, or its centre and radii in scene units. */
export type Region =
  | keyof typeof NAMED_REGIONS
  | [x: number, y: number, radiusX: number, radiusY?: number | undefined];

export function resolveRegion(
  region: Region,
  bounds: Superellipse,
): { center: Point; shape: Superellipse } {
  if (typeof region !== 'string') {
    const [x, y, radiusX, radiusY = radiusX] = region;
    return {
      center: { x, y },
      shape: { radiusX, radiusY, exponent: 2 + Math.min(bounds.exponent - 2, 1.5) },
    };
  }
  const [x, y, shareX, shareY] = NAMED_REGIONS[region];
  return {
    center: { x: x * bounds.radiusX, y: y * bounds.radiusY },
    shape: {
      radiusX: shareX * bounds.radiusX,
      radiusY: shareY * bounds.radiusY,
      exponent: Math.min(bounds.exponent, 5),
    },
  };
}
