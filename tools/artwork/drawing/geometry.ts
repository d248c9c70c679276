/** Scene units: the image is 440 × 200 with the origin at its centre. Angles are in degrees. */
export interface Point {
  x: number;
  y: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

export function createPolarPoint(angle: number, distance: number, center = ORIGIN): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: center.x + Math.cos(radians) * distance, y: center.y + Math.sin(radians) * distance };
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoints(from: Point, to: Point, ratio: number): Point {
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** A superellipse about the origin. `exponent` 2 is an ellipse; higher values approach a rectangle. */
export interface Superellipse {
  radiusX: number;
  radiusY: number;
  exponent: number;
}

/** Returns 1 for a point on the outline, less inside it and more outside it. */
export function measureRelativeDistance(shape: Superellipse, { x, y }: Point): number {
  const { radiusX, radiusY, exponent } = shape;
  return (Math.abs(x / radiusX) ** exponent + Math.abs(y / radiusY) ** exponent) ** (1 / exponent);
}

export function getOutlinePoint(shape: Superellipse, angle: number): Point {
  const unit = createPolarPoint(angle, 1);
  const direction = { x: unit.x * shape.radiusX, y: unit.y * shape.radiusY };
  return interpolatePoints(ORIGIN, direction, 1 / measureRelativeDistance(shape, direction));
}

/** Returns the SVG path data of a closed Catmull-Rom curve through `points`. */
export function createSmoothPath(points: Point[]): string {
  const getPoint = (index: number): Point => points.at(index % points.length) ?? ORIGIN;
  const getControlPoint = (index: number, direction: number): Point => {
    const [previous, current, next] = [getPoint(index - 1), getPoint(index), getPoint(index + 1)];
    return {
      x: current.x + (direction * (next.x - previous.x)) / 6,
      y: current.y + (direction * (next.y - previous.y)) / 6,
    };
  };
  const segments = points.map((_, index) => {
    const segment = [
      getControlPoint(index, 1),
      getControlPoint(index + 1, -1),
      getPoint(index + 1),
    ];
    return `C${segment.map(formatPoint).join(' ')}`;
  });
  return `M${formatPoint(getPoint(0))}${segments.join('')}Z`;
}

/** Returns the SVG path data of a clockwise arc of less than 360 degrees. */
export function createArcPath(
  radius: number,
  startAngle: number,
  sweep: number,
  center = ORIGIN,
): string {
  const start = formatPoint(createPolarPoint(startAngle, radius, center));
  const end = formatPoint(createPolarPoint(startAngle + sweep, radius, center));
  return `M${start}A${radius} ${radius} 0 ${sweep > 180 ? 1 : 0} 1 ${end}`;
}
