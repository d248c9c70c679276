import { drawAt, drawRepeated, type DrawContext } from '../drawing/context';
import { darkenColor, lightenColor } from '../drawing/color';
import { createPolarPoint } from '../drawing/geometry';
import { drawDot, drawSoftStroke, drawStripes, drawStroke } from '../drawing/primitives';
import { createEllipse, createRectangle, createShape } from '../drawing/shapes';
import { drawSolid } from '../drawing/solid';
import {
  defineChunk,
  defineCube,
  defineDisc,
  defineShapedPiece,
  defineShred,
  type PartLibrary,
  type Piece,
} from './part';

const EGG_WHITE = '#FFFDF6';
const EGG = createShape(16, 12, 'M-15 0C-15 -15 8 -16 15 -5Q18 0 15 5C8 16 -15 15 -15 0Z');
const SWIRL_PATH = 'M-10 4C-13 -8 3 -13 9 -4C13 4 3 10 -2 6C-6 2 -2 -4 2 -2';

function drawYolk(context: DrawContext, radius: number, gloss: number): string {
  return drawSolid(context, createEllipse(radius), {
    color: '#FFBA1E',
    edge: '#F79E12',
    gloss,
    height: gloss * 1.5,
  });
}

function defineFriedEgg(edge: string): Piece {
  return defineChunk(
    25,
    22,
    {
      color: EGG_WHITE,
      edge,
      roughness: 0.1,
      pointCount: 12,
      roundness: 0.15,
      height: 1,
      specks: '#C8B8A0',
    },
    (context) => drawYolk(context, 9.5, 0.85),
  );
}

function defineDollop(color: string): Piece {
  return defineChunk(
    15,
    14,
    { color, roundness: 0.45, pointCount: 11 },
    () =>
      drawSoftStroke(SWIRL_PATH, darkenColor(color, 0.7), 2.6, 0.8) +
      `<g transform="translate(-0.8 -1.1)">${drawStroke(SWIRL_PATH, lightenColor(color, 0.8), 1.5)}</g>`,
  );
}

function drawCheeseHoles(context: DrawContext): string {
  return drawRepeated(7, (index) =>
    drawDot(
      createPolarPoint(context.lightAngle + index * 137, 6 + index * 2.4),
      1.2 + (index % 3) * 0.6,
      '#E2B64E',
    ),
  );
}

export const DAIRY_PARTS: PartLibrary = {
  egg: defineShapedPiece(EGG, { color: '#EBC096', roundness: 0.8, gloss: 0.35 }),
  'egg-half': defineShapedPiece(EGG, { color: EGG_WHITE, roundness: 0.3 }, (context) =>
    drawAt(context, { x: -2 }, (local) => drawYolk(local, 7.5, 0.2)),
  ),
  'egg-slice': defineDisc(13, { color: EGG_WHITE, roundness: 0.25 }, (context) =>
    drawYolk(context, 7.5, 0.1),
  ),
  'fried-egg': defineFriedEgg('#EBC27C'),
  'poached-egg': defineFriedEgg('#FBE6D0'),
  'scrambled-egg': defineChunk(7.5, 5.5, {
    color: '#FFDC62',
    browning: '#FFF2BC',
    roughness: 0.3,
    pointCount: 12,
    roundness: 0.55,
  }),
  'omelette-strip': defineChunk(17, 3.8, {
    color: '#FFDA60',
    browning: '#E8A838',
    exponent: 5,
    roundness: 0.4,
  }),
  feta: defineChunk(5, 4.4, { color: '#FFFDF4', exponent: 5, roughness: 0.13, roundness: 0.35 }),
  halloumi: defineChunk(
    18,
    10,
    {
      color: '#FAE8BA',
      browning: '#E0A048',
      edge: '#E2AE5C',
      exponent: 6,
      roughness: 0.03,
      roundness: 0.35,
    },
    (_, shape) => drawStripes(shape, 4, '#96501A', 2.2, 0.75),
  ),
  tofu: defineCube(8, { color: '#F6DCA0', browning: '#DC9C40', edge: '#D08A32' }),
  mozzarella: defineChunk(14, 13, {
    color: '#FFFDF5',
    roundness: 0.3,
    roughness: 0.05,
    gloss: 0.6,
  }),
  'melted-mozzarella': defineChunk(13, 11, {
    color: '#FFF6DA',
    browning: '#E8B45A',
    edge: '#F8D488',
    roundness: 0.25,
    roughness: 0.18,
    height: 0.5,
  }),
  'cheese-cube': defineCube(5.5, { color: '#FBDE84' }),
  'cheese-slice': defineShapedPiece(
    createRectangle(31, 23, 2),
    { color: '#FCE08A', roundness: 0.25, height: 1.2 },
    drawCheeseHoles,
  ),
  'grated-cheese': defineShred(10, 2.2, '#FFE390', 1),
  parmesan: defineChunk(4.6, 2.2, {
    color: '#FFF2C6',
    exponent: 5,
    roughness: 0.2,
    roundness: 0.3,
  }),
  'cream-dollop': defineDollop('#FFFDF7'),
  'remoulade-dollop': defineDollop('#F6DC78'),
};
