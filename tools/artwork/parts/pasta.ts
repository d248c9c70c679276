import { darkenColor, lightenColor } from '../drawing/color';
import { drawAt, drawRepeated, sampleNumber, samplePoint } from '../drawing/context';
import { createArcPath } from '../drawing/geometry';
import { drawFill, drawShadow, drawStroke, drawTube } from '../drawing/primitives';
import { createBlob, createEllipse, createRectangle, createShape } from '../drawing/shapes';
import { drawSolid } from '../drawing/solid';
import {
  definePiece,
  defineShapedPiece,
  defineSurface,
  type PartLibrary,
  type Piece,
  type Surface,
} from './part';

const PASTA = '#F6D27A';
const PENNE = createShape(12, 4, 'M-13 4L-8 -4H13L8 4Z');

/** Defines a nest of long strands, laid in bundles that curl around wandering centres. */
function defineNest(color: string, width: number, tangle: number): Surface {
  return defineSurface(color, (context, area) => {
    const radius = Math.min(area.radiusX, area.radiusY);
    const base = createEllipse(radius * 0.95).path;
    const bundleCount = Math.ceil(radius * 0.7);
    const bundles = drawRepeated(bundleCount, (index) => {
      const maxCenterOffset = radius * tangle * Math.min(1, 0.08 + (2 * index) / bundleCount);
      const center = samplePoint(context, maxCenterOffset);
      const bundleRadius = Math.max(
        width * 4,
        (radius - maxCenterOffset) * (1 - (0.5 * index) / bundleCount),
      );
      const startAngle = index * 137;
      return drawRepeated(3, (strand) =>
        drawTube(
          context,
          createArcPath(
            bundleRadius - strand * width,
            startAngle + sampleNumber(context, -12, 12),
            sampleNumber(context, 130, 200),
            center,
          ),
          color,
          width,
        ),
      );
    });
    return drawShadow(context, base, 3) + drawFill(base, darkenColor(color, 0.7)) + bundles;
  });
}

/** Defines a portion whose layers show along its lower edge. */
function defineLasagne(fillingColor: string): Piece {
  const sideColors = [fillingColor, PASTA, fillingColor, '#FFF2D0', PASTA, fillingColor];
  return definePiece(
    38,
    (context) =>
      drawRepeated(sideColors.length, (index) =>
        drawAt(context, { x: 5 - index, y: 12 - index * 2.6 }, (local) =>
          drawSolid(
            local,
            createBlob(local, 40, 32, { exponent: 8, roughness: 0.03, pointCount: 28 }),
            { color: sideColors[index] ?? PASTA, height: index ? 0.5 : 3 },
          ),
        ),
      ) +
      drawAt(context, { x: -1, y: -4 }, (local) =>
        drawSolid(
          local,
          createBlob(local, 40, 31, { exponent: 7, roughness: 0.025, pointCount: 24 }),
          {
            color: '#FBDC84',
            browning: '#CE7A26',
            edge: '#D8882E',
            roundness: 0.3,
            height: 0.8,
            specks: '#B05A1A',
          },
        ),
      ),
  );
}

export const PASTA_PARTS: PartLibrary = {
  spaghetti: defineNest(PASTA, 3.2, 0.36),
  noodles: defineNest('#E2AE5A', 3, 0.55),
  penne: defineShapedPiece(
    PENNE,
    { color: PASTA },
    (context) =>
      drawStroke('M-12 -2H12M-12 0H12M-12 2H12', darkenColor(PASTA, 0.6), 0.5, 0.7) +
      drawAt(context, { x: 10, angle: -58 }, () =>
        drawFill(createEllipse(3.6, 1.1).path, darkenColor(PASTA, 1)),
      ),
  ),
  fusilli: definePiece(7.5, (context) =>
    drawTube(
      context,
      drawRepeated(5, (index) => `M${index * 4.4 - 10.5} 3L${index * 4.4 - 7.5} -3`),
      PASTA,
      4.2,
    ),
  ),
  macaroni: definePiece(5.6, (context) =>
    drawTube(context, createArcPath(5, 195, 150, { x: 0, y: 3 }), lightenColor(PASTA, 0.1), 5),
  ),
  'lasagne-sheet': defineShapedPiece(
    createRectangle(34, 17, 1.5),
    { color: PASTA, roundness: 0.3 },
    () =>
      drawStroke('M-34 -10H34M-34 -3.5H34M-34 3.5H34M-34 10H34', darkenColor(PASTA, 0.5), 1, 0.6),
  ),
  'meat-lasagne': defineLasagne('#A8381A'),
  'spinach-lasagne': defineLasagne('#4E8634'),
};
