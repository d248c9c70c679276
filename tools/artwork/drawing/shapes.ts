import times from 'lodash/times.js';
import { sampleNumber, type DrawContext } from './context';
import { createSmoothPath, getOutlinePoint, interpolatePoints, ORIGIN } from './geometry';

/** SVG path data about the origin, with half the width and height of its bounding box. */
export interface Shape {
  path: string;
  radiusX: number;
  radiusY: number;
}

export function createShape(radiusX: number, radiusY: number, path: string): Shape {
  return { path, radiusX, radiusY };
}

export function createEllipse(radiusX: number, radiusY = radiusX): Shape {
  const arc = `A${radiusX} ${radiusY} 0 1 1`;
  return createShape(radiusX, radiusY, `M${-radiusX} 0${arc} ${radiusX} 0${arc} ${-radiusX} 0Z`);
}

export function createRectangle(radiusX: number, radiusY: number, cornerRadius: number): Shape {
  const [innerX, innerY] = [radiusX - cornerRadius, radiusY - cornerRadius];
  const arc = `A${cornerRadius} ${cornerRadius} 0 0 1`;
  const path = `M${-innerX} ${-radiusY}H${innerX}${arc} ${radiusX} ${-innerY}V${innerY}${arc} ${innerX} ${radiusY}H${-innerX}${arc} ${-radiusX} ${innerY}V${-innerY}${arc} ${-innerX} ${-radiusY}Z`;
  return createShape(radiusX, radiusY, path);
}

/** A leaf with its tip on the positive x axis. */
export function createLeaf(radiusX: number, radiusY: number): Shape {
  const bulge = radiusY * 1.35;
  const path = `M${-radiusX} 0C${-radiusX * 0.8} ${-bulge} ${radiusX * 0.35} ${-bulge} ${radiusX} 0C${radiusX * 0.35} ${bulge} ${-radiusX * 0.8} ${bulge} ${-radiusX} 0Z`;
  return createShape(radiusX, radiusY, path);
}

/** A fruit or vegetable wedge with its skin at the top. `hollow` curves the cut edge inwards. */
export function createWedge(radiusX: number, radiusY: number, hollow = 0): Shape {
  const top = -radiusY * 1.6;
  const base = radiusY * 0.8;
  const path = `M${-radiusX} ${base}C${-radiusX * 0.85} ${top} ${radiusX * 0.85} ${top} ${radiusX} ${base}Q0 ${radiusY * (1.2 - hollow * 2)} ${-radiusX} ${base}Z`;
  return createShape(radiusX, radiusY, path);
}

export interface BlobOptions {
  /** The largest deviation of the outline, as a share of the radius. */
  roughness?: number;
  pointCount?: number;
  /** 2 is round and 6 is almost rectangular. */
  exponent?: number;
}

export function createBlob(
  context: DrawContext,
  radiusX: number,
  radiusY: number,
  options: BlobOptions = {},
): Shape {
  const { roughness = 0.08, exponent = 2, pointCount = exponent > 2 ? 16 : 9 } = options;
  const points = times(pointCount, (index) => {
    const point = getOutlinePoint({ radiusX, radiusY, exponent }, (index * 360) / pointCount);
    return interpolatePoints(ORIGIN, point, 1 + sampleNumber(context, -roughness, roughness));
  });
  return createShape(radiusX, radiusY, createSmoothPath(points));
}
