import { darkenColor, lightenColor } from '../drawing/color';
import {
  drawAt,
  drawRadially,
  drawRepeated,
  sampleNumber,
  type DrawContext,
} from '../drawing/context';
import { createPolarPoint, ORIGIN } from '../drawing/geometry';
import {
  drawDot,
  drawFill,
  drawSpecks,
  drawStripes,
  drawStroke,
  drawTube,
} from '../drawing/primitives';
import {
  createBlob,
  createEllipse,
  createLeaf,
  createRectangle,
  createShape,
  createWedge,
} from '../drawing/shapes';
import { drawSolid } from '../drawing/solid';
import {
  defineChunk,
  defineCube,
  defineDisc,
  definePiece,
  defineShapedPiece,
  defineStrand,
  type PartLibrary,
  type Piece,
} from './part';

const TOMATO = '#E63E26';
const PEPPER_RED = '#E2341F';
const PEPPER_YELLOW = '#FBBE22';
const MUSHROOM = createShape(
  10,
  9,
  'M-10 1C-11 -12 11 -12 10 1Q8 4 3.5 2.5L4 9Q0 10.5 -4 9L-3.5 2.5Q-8 4 -10 1Z',
);

function defineFloret(color: string, stalkColor: string, browning?: string): Piece {
  const drawBud = (context: DrawContext): string => {
    const shape = createBlob(context, 5.6, 5.2, { roughness: 0.11, pointCount: 11 });
    return drawSolid(
      context,
      shape,
      { color, browning, roundness: browning ? 0.5 : 0.9, height: 0.9 },
      drawSpecks(context, shape, lightenColor(color, 0.55), 5, 0.75),
    );
  };
  return definePiece(
    11,
    (context) =>
      drawTube(context, 'M2 0H14M9 0L2 -5M9 0L2 5', stalkColor, 5) +
      drawRepeated(5, (index) => drawAt(context, createPolarPoint(70 + index * 55, 7), drawBud)) +
      drawAt(context, { x: -1 }, drawBud),
  );
}

function drawTomatoFlesh(context: DrawContext, radius: number, chamberCount: number): string {
  const chamber = drawFill(
    createEllipse(radius * 0.24, (radius * 1.25) / chamberCount).path,
    '#C42A14',
  );
  const seeds = [-1, 1].map((side) =>
    drawDot({ x: 0, y: side * radius * 0.11 }, radius * 0.06, '#FFD066'),
  );
  return (
    drawRadially(context, chamberCount, radius * 0.5, () => chamber + seeds.join('')) +
    drawDot(ORIGIN, radius * 0.17, '#FB9478')
  );
}

function drawSeedRing(
  context: DrawContext,
  radius: number,
  coreColor: string,
  seedColor: string,
): string {
  return (
    drawDot(ORIGIN, radius * 1.5, coreColor, 0.7) +
    drawRadially(context, 7, radius, () => drawFill(createLeaf(1.7, 0.8).path, seedColor))
  );
}

function defineRing(radius: number, width: number, color: string): Piece {
  return definePiece(radius, (context) =>
    drawTube(
      context,
      createBlob(context, radius, radius * 0.9, { roughness: width * 0.035 }).path,
      color,
      width,
    ),
  );
}

function definePepperStrip(color: string): Piece {
  const shape = createShape(13, 4, 'M-13 0Q0 -8 13 -1L11 4Q0 -1 -11 5Z');
  return defineShapedPiece(shape, { color, roundness: 0.5 }, () =>
    drawStroke('M-9 -0.5Q0 -5 8 -1.6', '#FFFFFF', 0.9, 0.45),
  );
}

function definePepperHalf(color: string): Piece {
  return definePiece(
    28,
    (context) =>
      drawTube(context, 'M28 0Q35 0 38 -4', '#5C8A2C', 5) +
      drawSolid(context, createBlob(context, 31, 25, { exponent: 3, roughness: 0.05 }), {
        color,
        browning: darkenColor(color, 0.9),
        gloss: 0.5,
        height: 3,
      }),
  );
}

export const VEGETABLE_PARTS: PartLibrary = {
  broccoli: defineFloret('#3F8E32', '#A4CE68'),
  cauliflower: defineFloret('#FDF4DA', '#DDE2A8', '#EECB8C'),
  'brussels-sprout': defineChunk(
    9.5,
    8,
    { color: '#C4D872', skin: ['#54962F', 1.7], browning: '#A8842E', roughness: 0.03 },
    () => drawStroke('M8 0H-2M6 0Q0 -7 -6 -3M6 0Q0 7 -6 3M3 0Q-1 -4 -4 0Q-1 4 3 0', '#F2F2B8', 0.9),
  ),
  'green-bean': defineStrand(36, 4.4, '#56A038', 3),
  'tomato-slice': defineDisc(
    15,
    { color: '#F05A3C', skin: ['#D62C18', 1.1], gloss: 0.2 },
    (context) => drawTomatoFlesh(context, 15, 5),
  ),
  'tomato-half': defineDisc(
    8,
    { color: '#F05A3C', skin: ['#D62C18', 0.9], gloss: 0.4, height: 2 },
    (context) => drawTomatoFlesh(context, 8, 3),
  ),
  'tomato-dice': defineCube(4.4, { color: TOMATO, gloss: 0.5 }),
  'cucumber-slice': defineDisc(
    11,
    { color: '#DDEFB4', edge: '#A6D070', skin: ['#2F7A30', 1.1] },
    (context) => drawSeedRing(context, 3.8, '#BEDD8E', '#F8FCE4'),
  ),
  'cucumber-dice': defineChunk(5.4, 4.8, { color: '#D4EAA6', exponent: 5, roundness: 0.4 }, () =>
    drawStroke('M-6 -4.4H6', '#3A8434', 2.8),
  ),
  'cucumber-boat': defineShapedPiece(createRectangle(48, 14, 12), {
    color: '#D8ECAE',
    edge: '#A6D070',
    skin: ['#2F7A30', 1.8],
    roundness: 0.3,
  }),
  'courgette-slice': defineDisc(
    11,
    { color: '#F0E8A8', browning: '#CE9C42', skin: ['#38742C', 1.4] },
    (context) => drawSeedRing(context, 3.6, '#E6D890', '#FBF6D4'),
  ),
  'aubergine-slice': defineDisc(
    15,
    { color: '#E6C47E', browning: '#AA6A28', skin: ['#40203E', 1.8] },
    (_, shape) => drawStripes(shape, 4, '#6A3814', 1.8, 0.55),
  ),
  'aubergine-cube': defineChunk(8, 7, { color: '#DDB872', browning: '#A4642A', exponent: 4 }, () =>
    drawStroke('M-9 -6H9', '#47224A', 5.5),
  ),
  'red-pepper-strip': definePepperStrip(PEPPER_RED),
  'yellow-pepper-strip': definePepperStrip(PEPPER_YELLOW),
  'red-pepper-dice': defineCube(4.4, { color: PEPPER_RED, gloss: 0.6 }),
  'yellow-pepper-dice': defineCube(4.4, { color: PEPPER_YELLOW, gloss: 0.6 }),
  'pepper-ring': defineRing(14, 4, PEPPER_RED),
  'red-pepper-half': definePepperHalf(PEPPER_RED),
  'yellow-pepper-half': definePepperHalf(PEPPER_YELLOW),
  'chili-slice': defineRing(2.8, 1.7, '#DE2A1A'),
  mushroom: defineShapedPiece(
    MUSHROOM,
    { color: '#DDBA8A', browning: '#A87040', edge: '#8A5630', roundness: 0.4 },
    () => drawStroke('M-7.5 1Q-5 -2.5 -3 1M7.5 1Q5 -2.5 3 1', '#5A3620', 1.8),
  ),
  radish: defineDisc(7, { color: '#FFF8F4', edge: '#FBD6DC', skin: ['#DA2C56', 1] }),
  olive: defineShapedPiece(createEllipse(5.6, 4.2), { color: '#46283A', gloss: 0.6 }),
  caper: defineShapedPiece(createEllipse(2.4, 2), { color: '#6C7C30' }),
  gherkin: defineDisc(7, { color: '#BCBE62', skin: ['#5A7428', 1.2], gloss: 0.4 }, (context) =>
    drawSeedRing(context, 2.4, '#A6AC4E', '#E6E4A6'),
  ),
  'bean-sprout': defineStrand(17, 2, '#FAF4DC', 4),
  'avocado-slice': defineShapedPiece(
    createWedge(21, 7.5, 0.6),
    { color: '#DCE486', roundness: 0.3 },
    (_, shape) =>
      drawStroke('M-21 6C-18 -12 18 -12 21 6', '#A2C650', shape.radiusY) +
      drawStroke('M-21 6C-18 -12 18 -12 21 6', '#5E9A34', 2.6),
  ),
  'avocado-dice': defineChunk(
    6,
    5.4,
    { color: '#CFDF78', exponent: 5, roundness: 0.4 },
    (context) => drawStroke(`M-7 -5L7 ${sampleNumber(context, -6, -4)}`, '#7CB040', 4.5, 0.85),
  ),
};
