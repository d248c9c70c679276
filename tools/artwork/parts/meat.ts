import { darkenColor, lightenColor, mixColors } from '../drawing/color';
import {
  drawAt,
  drawRepeated,
  sampleNumber,
  samplePoint,
  type DrawContext,
} from '../drawing/context';
import { ORIGIN } from '../drawing/geometry';
import {
  drawDot,
  drawSoftDot,
  drawSpecks,
  drawStripes,
  drawStroke,
  drawTube,
} from '../drawing/primitives';
import { createBlob, createRectangle, createShape, type Shape } from '../drawing/shapes';
import { drawSolid, type Material } from '../drawing/solid';
import {
  defineChunk,
  defineDisc,
  definePiece,
  defineShapedPiece,
  type PartLibrary,
  type Piece,
} from './part';

const BEEF: Material = { color: '#96562E', browning: '#55290F', edge: '#62301A', roundness: 0.45 };
const PORK: Material = { color: '#EABA7E', browning: '#A85C22', edge: '#9A5220', gloss: 0.3 };
const CRACKLING: Material = { color: '#D8862C', browning: '#9C4A14', gloss: 0.5, height: 0.6 };
const GRILL_MARK = '#3A1A0A';

/** Defines something shaped from mince or a mash, with a coarse fried surface. */
export function definePatty(
  radiusX: number,
  radiusY: number,
  color: string,
  browning: string,
  specks?: string,
): Piece {
  const style = {
    color,
    browning,
    specks,
    roundness: 0.6,
    gloss: 0.3,
    roughness: 0.04,
    pointCount: 22,
  };
  return defineChunk(radiusX, radiusY, style, (context, shape) => {
    const count = Math.ceil((radiusX * radiusY) / 14);
    return (
      drawSoftDot(context, ORIGIN, radiusY * 1.15, browning, 0.6) +
      drawSpecks(context, shape, mixColors(color, browning, 0.6), count, 1.1) +
      drawSpecks(context, shape, lightenColor(color, 0.2), count, 0.8)
    );
  });
}

function defineMince(color: string): Piece {
  return definePiece(3.8, (context) =>
    drawRepeated(3, () =>
      drawAt(context, samplePoint(context, 3), (local) =>
        drawSolid(local, createBlob(local, 3.3, 2.5, { roughness: 0.38, pointCount: 9 }), {
          color: darkenColor(color, sampleNumber(local, 0, 0.5)),
          roundness: 0.5,
        }),
      ),
    ),
  );
}

function drawFibres(_context: DrawContext, shape: Shape): string {
  return drawStripes(shape, Math.ceil(shape.radiusX / 2.5), '#4A200C', 0.6, 0.26, 2);
}

function drawCrackling(context: DrawContext, length: number, y: number): string {
  const count = Math.round(length / 7);
  return drawRepeated(count, (index) =>
    drawAt(context, { x: (index + 0.5 - count / 2) * 7, y }, (local) =>
      drawSolid(local, createBlob(local, 4.2, 4, { exponent: 3 }), CRACKLING),
    ),
  );
}

function drawKofta(context: DrawContext): string {
  const shape = createBlob(context, 29, 9, { exponent: 3.6, roughness: 0.03 });
  return drawSolid(
    context,
    shape,
    { color: '#B87038', browning: '#743616', specks: '#4F8A2E' },
    drawStripes(shape, 5, GRILL_MARK, 2.4, 0.6),
  );
}

const CHOP = createShape(
  33,
  24,
  'M-33 -4C-33 -20 -14 -26 6 -23C24 -21 36 -16 35 -6C34 2 18 2 11 13C2 28 -33 24 -33 -4Z',
);
const PORK_ROAST_SLICE = createRectangle(30, 15, 10);
const PORK_BELLY = createRectangle(36, 9, 4);

export const MEAT_PARTS: PartLibrary = {
  'beef-mince': defineMince('#8C5029'),
  'pale-mince': defineMince('#D29E62'),
  'raw-mince': defineMince('#DC5C5C'),
  'raw-pale-mince': defineMince('#F6AAA0'),
  sausage: definePiece(26, (context) =>
    drawTube(context, 'M26 12C34 -30 -30 -36 -26 2C-23 30 14 26 9 2Q5 -9 -6 -3', '#B8683A', 11),
  ),
  salami: defineDisc(16, { color: '#CE4A48', skin: ['#962C28', 1] }, (context, shape) =>
    drawSpecks(context, shape, '#FBE0D6', 22, 1.1),
  ),
  'beef-cube': defineChunk(11, 8.5, { ...BEEF, exponent: 3.5, roughness: 0.13 }, drawFibres),
  'beef-strip': defineChunk(16, 5.5, { ...BEEF, exponent: 3, roughness: 0.13 }, drawFibres),
  'pork-cube': defineChunk(9, 7.5, { ...PORK, exponent: 3.5 }, drawFibres),
  'pork-medallion': defineChunk(15, 13, { ...PORK, specks: '#5A3218' }, drawFibres),
  'poached-meatball': definePatty(12, 11.5, '#D8B48A', '#B98B5A'),
  'chicken-meatball': definePatty(12, 11.5, '#DDA45E', '#A65E22'),
  'pork-patty': definePatty(21, 16, '#CC8844', '#66300F'),
  'beef-patty': definePatty(28, 26, '#74401F', '#3C1C0C'),
  'breaded-patty': definePatty(27, 24, '#E09E3C', '#B0621A'),
  kofta: definePiece(
    18,
    (context) => drawTube(context, 'M-38 0H46', '#E2C08A', 2.2) + drawKofta(context),
  ),
  'meatloaf-slice': defineChunk(27, 17, {
    color: '#C0906A',
    skin: ['#74391A', 2.6],
    exponent: 3,
    roughness: 0.03,
    roundness: 0.4,
    specks: '#94623E',
  }),
  steak: defineChunk(
    38,
    25,
    { ...BEEF, exponent: 2.6, roughness: 0.06, specks: '#20100A', height: 3.4 },
    (_, shape) => drawStripes(shape, 5, GRILL_MARK, 3.4, 0.7),
  ),
  'beef-slice': defineChunk(
    26,
    13,
    {
      color: '#D8666A',
      edge: '#A87458',
      skin: ['#512812', 1.7],
      exponent: 2.8,
      roughness: 0.05,
      roundness: 0.35,
    },
    drawFibres,
  ),
  'pork-chop': defineShapedPiece(
    CHOP,
    { ...PORK, specks: '#4A2A14' },
    (_, shape) =>
      drawStripes(shape, 5, '#7A3A12', 2.8, 0.6) +
      drawStroke('M-30 -8C-26 -20 -10 -22 6 -20C20 -18 29 -15 32 -9', '#FBE8BE', 4.4, 0.95) +
      drawStroke('M31 -3Q14 -1 6 14M13 3L4 -5', '#FBF0D8', 3.2),
  ),
  'pork-roast-slice': definePiece(22, (context) => {
    const details = drawFibres(context, PORK_ROAST_SLICE) + drawStroke('M-30 -9H30', '#FBF0D8', 6);
    const material = { color: '#E8C4A0', edge: '#C08A58', roundness: 0.4 };
    return (
      drawSolid(context, PORK_ROAST_SLICE, material, details) + drawCrackling(context, 56, -14)
    );
  }),
  'pork-belly': definePiece(18, (context) => {
    const fat = drawStroke('M-36 -3Q-18 -6 0 -2T36 -3M-36 4Q-14 1 4 5T36 3', '#F3CC86', 2.6, 0.85);
    const material = { color: '#C06A30', browning: '#7A3412', edge: '#8A4016', gloss: 0.3 };
    return drawSolid(context, PORK_BELLY, material, fat) + drawCrackling(context, 70, -8);
  }),
  'skewer-stick': definePiece(20, (context) => drawTube(context, 'M-66 0H72', '#E2C08A', 2.2)),
  skewer: definePiece(
    20,
    (context) =>
      drawTube(context, 'M-52 0H58', '#E2C08A', 2.2) +
      drawRepeated(6, (index) =>
        drawAt(context, { x: index * 15 - 37 }, (local) => {
          const shape = createBlob(local, 8, 10, { exponent: 3.5 });
          return drawSolid(
            local,
            shape,
            PORK,
            drawStripes(shape, 2, GRILL_MARK, 2, 0.5) +
              drawDot(samplePoint(local, 5), 0.9, '#4F7A2A'),
          );
        }),
      ),
  ),
};
