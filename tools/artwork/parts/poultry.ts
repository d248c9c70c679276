import { drawAt, type DrawContext } from '../drawing/context';
import { drawSoftStroke, drawStripes, drawStroke, drawTube } from '../drawing/primitives';
import { createLeaf, createShape } from '../drawing/shapes';
import { drawSolid, type Material } from '../drawing/solid';
import { defineChunk, definePiece, defineShapedPiece, defineShred, type PartLibrary } from './part';

const CHICKEN: Material = {
  color: '#F8DCA8',
  browning: '#CE8230',
  edge: '#D8963E',
  roundness: 0.45,
};
const CHICKEN_SKIN: Material = {
  color: '#EDA440',
  browning: '#9A3E10',
  edge: '#A84E14',
  gloss: 0.45,
  roundness: 0.6,
  specks: '#5C4A1A',
};
const DUCK_SKIN: Material = {
  ...CHICKEN_SKIN,
  color: '#CC7630',
  browning: '#6A2C10',
  edge: '#70300F',
};
const BONE_COLOR = '#F4E2C0';

const LEG = createShape(
  28,
  18,
  'M-30 0C-30 -17 -12 -22 2 -15C12 -10 17 -5 27 -4.5V4.5C17 5 12 10 2 16C-12 23 -30 17 -30 0Z',
);
const BREAST = createShape(
  36,
  19,
  'M-36 0C-36 -20 -10 -23 10 -16C24 -11 36 -3 37 4C28 14 4 20 -14 19C-28 18 -36 11 -36 0Z',
);
const BODY = createShape(
  46,
  34,
  'M-46 0C-46 -26 -26 -36 -4 -34C22 -31 46 -16 46 0C46 16 22 31 -4 34C-26 36 -46 26 -46 0Z',
);
const DUCK_SLICE_SKIN_PATH = 'M-22 6C-22 -15 22 -15 22 6';
const DUCK_SLICE = createShape(22, 10, `${DUCK_SLICE_SKIN_PATH}C12 11 -12 11 -22 6Z`);

function drawLeg(context: DrawContext, skin: Material): string {
  return (
    drawTube(context, 'M20 0H34M35 -2L37 -2.6M35 2L37 2.6', BONE_COLOR, 5.5) +
    drawSolid(
      context,
      LEG,
      skin,
      drawSoftStroke('M-21 -9Q-17 0 -22 9M-11 -12Q-6 0 -12 12M0 -9Q4 0 -1 9', '#6E2A0A', 3.4, 0.75),
    )
  );
}

function drawWholeChicken(context: DrawContext): string {
  const drawWing = (side: number): string =>
    drawAt(context, { x: -26, y: side * 33, angle: side * 24 }, (local) =>
      drawSolid(local, createLeaf(20, 9), DUCK_SKIN),
    );
  const drawThigh = (side: number): string =>
    drawAt(context, { x: 28, y: side * 27, angle: side * -18, scale: 0.88 }, (local) =>
      drawLeg(local, DUCK_SKIN),
    );
  const breastbone = drawSoftStroke('M-38 0Q0 -2 40 0', '#9A4614', 4, 0.6);
  const body = drawSolid(
    context,
    BODY,
    { ...CHICKEN_SKIN, color: '#F4B250', browning: '#C4661C', height: 4 },
    breastbone,
  );
  return drawWing(-1) + drawWing(1) + body + drawThigh(-1) + drawThigh(1);
}

export const POULTRY_PARTS: PartLibrary = {
  'chicken-piece': defineChunk(11, 8, { ...CHICKEN, exponent: 2.8, roughness: 0.11 }, (_, shape) =>
    drawStripes(shape, 4, '#B87430', 0.6, 0.3, 2),
  ),
  'chicken-slice': defineChunk(
    21,
    7.5,
    { color: '#F8E6C6', edge: '#E0AC68', exponent: 3, roughness: 0.04, roundness: 0.4 },
    (_, shape) =>
      drawStripes(shape, 9, '#D6B482', 0.5, 0.5) + drawStroke('M-22 -5Q0 -8 22 -5', '#C4742A', 4.4),
  ),
  'chicken-breast': defineShapedPiece(
    BREAST,
    { ...CHICKEN, color: '#E8B46C', specks: '#5C4A1A' },
    (_, shape) => drawStripes(shape, 6, '#8A4416', 2.6, 0.6),
  ),
  'shredded-chicken': defineShred(19, 6, '#EED0A0', 2),
  'chicken-leg': definePiece(24, (context) => drawLeg(context, CHICKEN_SKIN)),
  'duck-leg': definePiece(24, (context) => drawLeg(context, DUCK_SKIN)),
  'whole-chicken': definePiece(44, drawWholeChicken),
  'duck-slice': defineShapedPiece(
    DUCK_SLICE,
    { color: '#CE6A6A', edge: '#9C6650', roundness: 0.35 },
    () =>
      drawStroke(DUCK_SLICE_SKIN_PATH, '#F4DDB0', 9) +
      drawStroke(DUCK_SLICE_SKIN_PATH, '#92461A', 4.6),
  ),
};
