import { lightenColor } from '../drawing/color';
import { drawAt, drawRadially, drawRepeated, type DrawContext } from '../drawing/context';
import { createPolarPoint, ORIGIN } from '../drawing/geometry';
import { drawDot, drawFill, drawSoftDot, drawStripes, drawStroke } from '../drawing/primitives';
import { createEllipse, createLeaf, createShape, createWedge } from '../drawing/shapes';
import { drawSolid } from '../drawing/solid';
import {
  defineChunk,
  defineCube,
  defineDisc,
  definePiece,
  defineShapedPiece,
  defineSphere,
  type PartLibrary,
  type Piece,
} from './part';

const STRAWBERRY = createShape(10, 8.5, 'M-9 0C-11 -11 3 -10 10 -2Q11.5 0 10 2C3 10 -11 11 -9 0Z');
const PEAR = createShape(
  28,
  18,
  'M-28 0C-28 -22 -2 -22 8 -12C14 -7 28 -10 28 0C28 10 14 7 8 12C-2 22 -28 22 -28 0Z',
);
const WEDGE_SKIN_PATH = 'M-18 5.6C-15.3 -11.2 15.3 -11.2 18 5.6';

function defineFruitWedge(color: string, skinColor: string, browning?: string): Piece {
  return defineShapedPiece(createWedge(18, 7, 0.35), { color, browning, roundness: 0.35 }, () =>
    drawStroke(WEDGE_SKIN_PATH, skinColor, 3),
  );
}

function drawCitrusSegments(context: DrawContext, radius: number, color: string): string {
  const membranes = drawRadially(context, 9, 0, () =>
    drawStroke(`M0 0H${radius}`, '#FFFBE6', radius * 0.06),
  );
  return (
    drawDot(ORIGIN, radius * 0.8, color) +
    drawSoftDot(context, ORIGIN, radius * 0.7, lightenColor(color, 0.8), 0.7) +
    membranes
  );
}

function defineCitrusSlice(radius: number, color: string, peelColor: string): Piece {
  return defineShapedPiece(
    createEllipse(radius),
    { color: '#FFFBE6', skin: [peelColor, radius * 0.1], roundness: 0.2, height: 2 },
    (context) => drawCitrusSegments(context, radius, color),
  );
}

function defineCitrusWedge(color: string, peelColor: string): Piece {
  const shape = createShape(16, 9, 'M-16 6A16 16 0 0 1 16 6Q0 8 -16 6Z');
  return defineShapedPiece(shape, { color: '#FFFBE6', roundness: 0.2, height: 2 }, (context) =>
    drawAt(
      context,
      { y: 6 },
      (local) =>
        drawCitrusSegments(local, 16, color) + drawStroke(createEllipse(16).path, peelColor, 3.4),
    ),
  );
}

function drawRaspberry(context: DrawContext): string {
  const drupelets = drawRepeated(15, (index) => {
    const center = createPolarPoint(index * 137.5, 1.35 * Math.sqrt(14 - index));
    return (
      drawDot(center, 2, '#B4163C') +
      drawDot({ x: center.x - 0.2, y: center.y - 0.2 }, 1.55, '#E63A5E') +
      drawDot({ x: center.x - 0.5, y: center.y - 0.5 }, 0.45, '#FFB4C0')
    );
  });
  return drawSolid(context, createEllipse(6), { color: '#A01234' }) + drupelets;
}

export const FRUIT_PARTS: PartLibrary = {
  'apple-wedge': defineFruitWedge('#FCF2C8', '#D8342A'),
  'fried-apple': defineFruitWedge('#F4D080', '#B83A22', '#CE8430'),
  'apple-dice': defineChunk(5.2, 4.6, { color: '#FCF0C2', exponent: 5, roundness: 0.4 }, () =>
    drawStroke('M-6 -4.4H6', '#D8342A', 2.6),
  ),
  'baked-apple': defineChunk(
    25,
    24,
    {
      color: '#D2582C',
      browning: '#E8AC44',
      edge: '#96301A',
      roughness: 0.03,
      gloss: 0.5,
      height: 4,
    },
    () => drawDot(ORIGIN, 14, '#F2D08A') + drawDot(ORIGIN, 11, '#96582A'),
  ),
  'pear-wedge': defineFruitWedge('#FAF4CE', '#9CB440'),
  'pear-half': defineShapedPiece(
    PEAR,
    {
      color: '#F8E2A0',
      browning: '#DCA048',
      edge: '#D09A40',
      skin: ['#A89434', 1.1],
      roundness: 0.35,
      gloss: 0.3,
    },
    () => drawDot({ x: -10, y: 0 }, 6.5, '#C88C3C') + drawStroke('M-4 0H28', '#D8AE5C', 0.9),
  ),
  'plum-wedge': defineFruitWedge('#F6A844', '#742048', '#D8503A'),
  'melon-wedge': defineFruitWedge('#FBB468', '#A8C070'),
  'banana-slice': defineDisc(
    9,
    { color: '#FDF0BC', edge: '#F0D88C' },
    (context) =>
      drawSoftDot(context, ORIGIN, 5, '#E6C674', 0.7) +
      drawRadially(context, 6, 2.3, () => drawDot(ORIGIN, 0.5, '#8A6A3A')),
  ),
  blueberry: defineSphere(
    4.8,
    '#44509A',
    () => drawDot({ x: 1, y: 0.6 }, 1.5, '#7C88C4') + drawDot({ x: 1, y: 0.6 }, 1, '#20244E'),
  ),
  raspberry: definePiece(6.6, drawRaspberry),
  strawberry: defineShapedPiece(
    STRAWBERRY,
    { color: '#F2584E', edge: '#DC2230', roundness: 0.4, gloss: 0.3 },
    (context) =>
      drawRadially(context, 10, 4.4, () => drawStroke('M-2 0H1.6', '#FFC4B8', 0.5, 0.8)) +
      drawFill(createLeaf(6.4, 2.4).path, '#FFDCD0', 0.9),
  ),
  grape: defineShapedPiece(createEllipse(7, 5.6), {
    color: '#8A3462',
    roundness: 0.9,
    gloss: 0.55,
  }),
  'pomegranate-seed': defineShapedPiece(createLeaf(2.8, 2), { color: '#C8163A', gloss: 0.8 }),
  'kiwi-slice': defineDisc(
    13,
    { color: '#92C43C', skin: ['#6E9428', 0.9] },
    (context) =>
      drawSoftDot(context, ORIGIN, 8, '#F6FACC', 1) +
      drawRadially(context, 14, 5.8, () => drawFill(createEllipse(1, 0.5).path, '#26200F')),
  ),
  'mango-cube': defineCube(6, { color: '#FFB626', gloss: 0.5 }),
  'pineapple-piece': defineChunk(
    8.5,
    6.5,
    { color: '#FDDA4E', browning: '#EDB030', exponent: 4, roundness: 0.45 },
    (_, shape) => drawStripes(shape, 4, '#FFF4B0', 0.7, 0.8),
  ),
  'pineapple-ring': defineDisc(
    25,
    { color: '#FDD648', browning: '#DC9426', edge: '#E6A42C' },
    (context, shape) =>
      drawRadially(context, 22, 16, () => drawStroke('M-7 0H7', '#FFF0A0', 0.7, 0.7)) +
      drawStripes(shape, 5, '#A85A16', 2.2, 0.5) +
      drawDot(ORIGIN, 6.5, '#B8802C'),
  ),
  rhubarb: defineChunk(
    11,
    4.4,
    { color: '#E4506A', exponent: 6, roughness: 0.03, gloss: 0.4 },
    () => drawStroke('M-11 -1.6H11M-11 1.4H11', '#F8A8A4', 0.7, 0.8),
  ),
  'orange-segment': defineShapedPiece(
    createWedge(13, 6, 0.3),
    { color: '#FD9C22', gloss: 0.5 },
    (_, shape) => drawStripes(shape, 6, '#FFCE7C', 0.6, 0.7),
  ),
  'orange-slice': defineCitrusSlice(19, '#FD9C22', '#F27E14'),
  'lemon-slice': defineCitrusSlice(15, '#FBE264', '#F6C81E'),
  'lime-slice': defineCitrusSlice(13, '#BEDA68', '#5AA02E'),
  'lemon-wedge': defineCitrusWedge('#FBE264', '#F6C81E'),
  'lime-wedge': defineCitrusWedge('#BEDA68', '#5AA02E'),
  raisin: defineChunk(3.4, 2.4, { color: '#54281E', roughness: 0.18, gloss: 0.3 }),
  date: defineChunk(
    13,
    7,
    { color: '#7A3818', browning: '#44190A', exponent: 2.5, gloss: 0.4 },
    () => drawStroke('M-9 -2Q0 -4 9 -1M-8 2.5Q0 1 8 3', '#3E1808', 0.6, 0.6),
  ),
  prune: defineChunk(8.5, 6.5, { color: '#3E2230', roughness: 0.12, gloss: 0.45 }, () =>
    drawStroke('M-5 -2Q0 -4 5 -1M-5 2Q0 0 5 3', '#74485A', 0.6),
  ),
  'dried-apricot': defineChunk(8, 6.5, { color: '#F2962C', edge: '#DC741A', gloss: 0.3 }),
};
