import { drawAt, drawRadially, drawRepeated, type DrawContext } from '../drawing/context';
import { createPolarPoint, formatPoint } from '../drawing/geometry';
import {
  drawDot,
  drawSoftStroke,
  drawSpecks,
  drawStripes,
  drawStroke,
} from '../drawing/primitives';
import { createEllipse, createRectangle, createShape, type Shape } from '../drawing/shapes';
import { drawSolid, type Material } from '../drawing/solid';
import {
  defineChunk,
  defineDisc,
  definePiece,
  defineShapedPiece,
  type PartLibrary,
  type Piece,
} from './part';

const FLATBREAD: Material = {
  color: '#F6E2B2',
  browning: '#DDAE64',
  edge: '#E6C484',
  roundness: 0.3,
};
const WHEAT_CRUMB: Material = {
  color: '#DDB87E',
  skin: ['#A2662C', 2.4],
  specks: '#B0834A',
  roundness: 0.3,
};
const BUN: Material = {
  color: '#DE9A44',
  edge: '#EBC07C',
  roundness: 0.85,
  gloss: 0.3,
  height: 3.4,
};

const BREAD_SLICE = createShape(
  31,
  31,
  'M-27 30V-8C-38 -16 -30 -32 0 -32C30 -32 38 -16 27 -8V30Q0 33 -27 30Z',
);
const HAND_PIE = createShape(38, 20, 'M-38 18A38 38 0 0 1 38 18Q0 24 -38 18Z');
const POCKET = createShape(41, 22, 'M-41 0Q0 12 41 0C41 54 -41 54 -41 0Z');

function defineSeededSlice(
  radiusX: number,
  radiusY: number,
  color: string,
  crustColor: string,
  seedColors: string[],
): Piece {
  const style = { color, exponent: 7, roughness: 0.012, roundness: 0.3, height: 2.4 };
  return defineChunk(radiusX, radiusY, { ...style, skin: [crustColor, 2] }, (context, shape) =>
    seedColors
      .map((seedColor) =>
        drawSpecks(
          context,
          { radiusX: shape.radiusX * 1.25, radiusY: shape.radiusY * 1.25 },
          seedColor,
          40,
          1,
        ),
      )
      .join(''),
  );
}

function drawCharSpots(context: DrawContext, shape: Shape): string {
  return drawSpecks(context, shape, '#CC9448', 14, 1.3);
}

function createSpiralPath(radius: number, turnCount: number): string {
  const pointCount = turnCount * 24;
  return drawRepeated(
    pointCount,
    (index) =>
      `${index ? 'L' : 'M'}${formatPoint(createPolarPoint(index * 15, (radius * index) / pointCount))}`,
  );
}

function drawDockingHoles(): string {
  return drawRepeated(28, (index) =>
    drawDot({ x: (index % 7) * 8 - 24, y: Math.floor(index / 7) * 8 - 12 }, 1.1, '#9A6C36'),
  );
}

/** The cut end is at the positive x axis, centred on (24, 0), where a layer adds the filling. */
function drawWrapHalf(context: DrawContext): string {
  const body = createRectangle(32, 18, 14);
  const fold =
    drawSoftStroke('M-30 8Q-4 6 16 -18', '#B4803C', 2, 0.7) +
    drawStripes(body, 5, '#C48A40', 2.2, 0.35);
  const opening = drawAt(context, { x: 24 }, (local) =>
    drawSolid(local, createEllipse(13, 18), {
      color: '#A87840',
      skin: ['#FAECC8', 2.2],
      height: 0,
    }),
  );
  return drawSolid(context, body, { ...FLATBREAD, roundness: 0.6, height: 3 }, fold) + opening;
}

export const BREAD_PARTS: PartLibrary = {
  'rye-slice': defineSeededSlice(36, 27, '#7A5234', '#472A18', ['#B8966A', '#4E3220']),
  'seed-loaf-slice': defineSeededSlice(28, 22, '#C4955A', '#84522A', [
    '#F2DEB0',
    '#627E34',
    '#744420',
  ]),
  'bread-slice': defineShapedPiece(BREAD_SLICE, WHEAT_CRUMB),
  crispbread: defineShapedPiece(
    createRectangle(31, 19, 2),
    { color: '#D6AC6C', browning: '#B8843E', roundness: 0.3, height: 1.6 },
    drawDockingHoles,
  ),
  'rye-crumb': defineChunk(3, 2.3, { color: '#6A4226', roughness: 0.28, pointCount: 6 }),
  yeast: defineChunk(24, 20, { color: '#D8BC94', exponent: 9, roughness: 0.02, specks: '#B4966A' }),
  tortilla: defineDisc(40, FLATBREAD, drawCharSpots),
  'pita-front': defineShapedPiece(
    POCKET,
    { ...FLATBREAD, roundness: 0.5, height: 2.2 },
    (context) =>
      drawAt(
        context,
        { y: 22 },
        (local) => drawCharSpots(local, POCKET) + drawStripes(POCKET, 6, '#C48A40', 2.4, 0.35),
      ),
  ),
  'wrap-half': definePiece(25, drawWrapHalf),
  'rolled-tortilla': defineShapedPiece(
    createRectangle(56, 15, 11),
    { ...FLATBREAD, edge: '#D29A4A', roundness: 0.7 },
    () => drawSoftStroke('M-56 5Q0 9 56 3', '#B4803C', 2, 0.7),
  ),
  'bun-top': defineChunk(31, 30, { ...BUN, roughness: 0.015 }, (context, shape) =>
    drawSpecks(context, shape, '#FFF4D4', 38, 0.95),
  ),
  'bread-roll': defineChunk(
    24,
    22,
    { ...BUN, color: '#D6923E', roughness: 0.03, specks: '#F07E1C' },
    (context, shape) =>
      drawSoftStroke('M-15 3Q0 -5 15 -2', '#F8E0AC', 7, 1.6) +
      drawSpecks(context, shape, '#F4E4BC', 14, 1),
  ),
  'pizza-swirl': defineChunk(
    23,
    22,
    {
      ...BUN,
      color: '#F0CC84',
      edge: '#CE8C38',
      roughness: 0.03,
      roundness: 0.5,
      specks: '#4F7A2A',
    },
    () =>
      drawStroke(createSpiralPath(20, 3), '#CE3C1C', 3) +
      drawStroke(createSpiralPath(18, 3), '#FFE490', 1, 0.9),
  ),
  'omelette-roll': defineChunk(
    23,
    21,
    { color: '#FDDC6A', skin: ['#E0A23A', 1.4], roughness: 0.03, roundness: 0.35, height: 3.2 },
    () =>
      drawStroke(createSpiralPath(20, 3), '#96683C', 2.6) +
      drawStroke(createSpiralPath(18.5, 3), '#8CB04C', 1.1),
  ),
  'hand-pie': defineShapedPiece(
    HAND_PIE,
    { ...BUN, edge: '#C07A2A', browning: '#B8702A', roundness: 0.7 },
    (context) =>
      drawAt(
        context,
        { y: 18 },
        (local) =>
          drawRadially(local, 34, 35, () => drawStroke('M-3 0H3', '#8A4A16', 1.2, 0.6)) +
          drawStroke(createEllipse(31).path, '#96541A', 1.4, 0.5),
      ) + drawStroke('M-11 8L-14 0M0 6V-3M11 8L14 0', '#7A2E12', 2.2),
  ),
  'seed-cracker': defineSeededSlice(26, 17, '#CCA468', '#B48444', [
    '#FAEAC4',
    '#5E7C30',
    '#54463C',
  ]),
  dumpling: defineChunk(9.5, 7.5, {
    color: '#FCF0CE',
    roughness: 0.05,
    gloss: 0.4,
    roundness: 0.55,
  }),
};
