import { drawAt, drawRadially, drawRepeated } from '../drawing/context';
import { ORIGIN } from '../drawing/geometry';
import { drawDot, drawFill, drawStripes, drawStroke, drawTube } from '../drawing/primitives';
import { createEllipse, createLeaf, createShape, type Shape } from '../drawing/shapes';
import { drawSolid, type Material } from '../drawing/solid';
import {
  defineChunk,
  definePiece,
  defineShapedPiece,
  defineSphere,
  type PartLibrary,
  type Piece,
} from './part';

const STEM_GREEN = '#5C9A36';
const BULB = createShape(18, 15, 'M-16 0C-16 -19 8 -19 15 -5L23 -1.5V1.5L15 5C8 19 -16 19 -16 0Z');
const BULB_LINES = 'M-16 0C-10 -14 8 -13 22 0C8 13 -10 14 -16 0C-8 -6 8 -5 22 0C8 5 -8 6 -16 0';
const TAPROOT = createShape(32, 8, 'M-28 -8Q4 -8 34 -1Q35 0 34 1Q4 8 -28 8Q-35 0 -28 -8Z');
const CHILI = createShape(24, 6, 'M-20 -5C-4 -8 12 0 26 -7C18 7 -4 7 -20 5Q-24 0 -20 -5Z');
const AVOCADO = createShape(
  24,
  16,
  'M-23 0C-23 -20 0 -19 11 -12C28 -9 28 9 11 12C0 19 -23 20 -23 0Z',
);

function defineBulb(color: string, lineColor: string): Piece {
  return defineShapedPiece(BULB, { color, gloss: 0.4, height: 3 }, () =>
    drawStroke(BULB_LINES, lineColor, 0.7, 0.7),
  );
}

/** Defines a vegetable with green stems at its left end. */
function defineStemmedPiece(
  shape: Shape,
  material: Material,
  stemPath: string,
  details = '',
): Piece {
  return definePiece(
    22,
    (context) =>
      drawTube(context, stemPath, STEM_GREEN, 2.8) + drawSolid(context, shape, material, details),
  );
}

function defineTaproot(color: string): Piece {
  return defineStemmedPiece(
    TAPROOT,
    { color },
    'M-30 0L-44 -7M-30 0H-47M-30 0L-43 7',
    drawStripes(TAPROOT, 7, '#8A4A14', 0.5, 0.3, 2),
  );
}

function defineStalk(width: number, color: string, leafColor: string): Piece {
  return definePiece(
    24,
    (context) =>
      drawTube(
        context,
        `M0 0Q20 -1 38 ${-width * 1.1}M0 0Q20 1 38 ${width * 1.1}M0 0H42`,
        leafColor,
        width * 0.75,
      ) +
      drawTube(context, 'M-20 0H4', color, width) +
      drawTube(context, 'M-36 0H-18', '#F8F6DC', width),
  );
}

function defineCabbage(radiusX: number, radiusY: number, color: string, veinColor: string): Piece {
  const veins =
    'M-22 0H16M-14 0Q-8 -12 6 -15M-14 0Q-8 12 6 15M-4 0Q2 -7 13 -8M-4 0Q2 7 13 8M-20 -9Q-12 -20 0 -21M-20 9Q-12 20 0 21';
  return defineChunk(
    radiusX,
    radiusY,
    { color, roughness: 0.04, pointCount: 14, roundness: 0.9 },
    () => drawStroke(veins, veinColor, 1.3, 0.8),
  );
}

/** Whole raw produce, for the table beside the vessel and for ingredient icons. */
export const PRODUCE_PARTS: PartLibrary = {
  'whole-tomato': defineSphere(
    15,
    '#E63A22',
    (context) =>
      drawRadially(context, 5, 3.8, () => drawFill(createLeaf(4.4, 1.4).path, '#4A8E30')) +
      drawDot(ORIGIN, 1.4, '#7AB048'),
  ),
  'whole-apple': defineChunk(
    20,
    19,
    {
      color: '#DA3A2C',
      browning: '#F2B044',
      roughness: 0.03,
      roundness: 0.9,
      gloss: 0.5,
      height: 3,
    },
    (context) =>
      drawDot(ORIGIN, 3, '#8A4A1A', 0.6) +
      drawStroke('M0 0L4 -5', '#5A3418', 1.5) +
      drawAt(context, { x: 9, y: -3, angle: -10 }, () =>
        drawFill(createLeaf(7, 3).path, STEM_GREEN),
      ),
  ),
  'whole-plum': defineSphere(14, '#742A5C', () =>
    drawStroke('M-12 -5Q2 -4 9 10', '#46143A', 1, 0.7),
  ),
  'whole-pomegranate': defineBulb('#C82A38', '#C82A38'),
  'whole-onion': defineBulb('#DCA050', '#A8682A'),
  'whole-red-onion': defineBulb('#923462', '#C874A0'),
  'whole-garlic': defineBulb('#FAF2E4', '#CDB8A4'),
  'whole-carrot': defineTaproot('#F6841E'),
  'whole-parsnip': defineTaproot('#F2DFAC'),
  'whole-chili': defineStemmedPiece(CHILI, { color: '#DA2618', gloss: 0.6 }, 'M-20 0Q-27 0 -30 -5'),
  'whole-beetroot': defineStemmedPiece(
    BULB,
    { color: '#86204A', gloss: 0.3 },
    'M-14 0L-32 -9M-14 0H-35M-14 0L-31 9',
  ),
  'whole-radish': defineStemmedPiece(
    BULB,
    { color: '#E0305A', gloss: 0.5 },
    'M-14 0L-28 -7M-14 0L-28 7',
    drawDot({ x: 21, y: 0 }, 9, '#FFF4F0'),
  ),
  'whole-fennel': defineStemmedPiece(
    createEllipse(19, 17),
    { color: '#EAF0C4' },
    'M-14 -5L-36 -12M-14 0H-39M-14 5L-36 12',
    drawStroke(BULB_LINES, '#B2CC7C', 1),
  ),
  'whole-celeriac': defineStemmedPiece(
    createEllipse(21, 20),
    { color: '#E2D0A2', browning: '#A88C58', specks: '#86683A' },
    'M-16 -4L-31 -9M-16 0H-33M-16 4L-31 9',
  ),
  'whole-courgette': defineStemmedPiece(
    createEllipse(36, 10),
    { color: '#3A7C34', specks: '#9CC470', gloss: 0.3 },
    'M-34 0H-41',
  ),
  'whole-pumpkin': defineStemmedPiece(
    createEllipse(21, 26),
    { color: '#F68A22', gloss: 0.3 },
    'M-19 -1L-27 1M-19 1L-27 2',
    drawStroke(createEllipse(21, 17).path + createEllipse(21, 6).path, '#C85A12', 1.1, 0.8),
  ),
  'whole-leek': defineStalk(10, '#CCE296', '#3F8440'),
  'whole-spring-onion': defineStalk(4.4, '#B4DA7C', '#4CA038'),
  'whole-celery': defineStalk(9, '#B8D878', '#86BC4E'),
  'green-cabbage-head': defineCabbage(25, 23, '#BCDA84', '#F2F8D4'),
  'savoy-cabbage-head': defineCabbage(25, 23, '#4E9642', '#BCE094'),
  'red-cabbage-head': defineCabbage(25, 23, '#7C2C78', '#CE92CE'),
  'avocado-half': defineShapedPiece(
    AVOCADO,
    { color: '#E2E68E', edge: '#8EBC46', skin: ['#35521F', 1.4], roundness: 0.25, height: 3 },
    (context) =>
      drawAt(context, { x: -5 }, (local) =>
        drawSolid(local, createEllipse(8.5), {
          color: '#94542A',
          roundness: 1,
          gloss: 0.5,
          height: 1,
        }),
      ),
  ),
  'cinnamon-sticks': definePiece(18, (context) =>
    drawRepeated(2, (index) =>
      drawAt(
        context,
        { y: index * 6, angle: index * 14 },
        (local) =>
          drawTube(local, 'M-22 0H22', '#A45E2E', 5.5) + drawStroke('M-23 0.6H23', '#5E2E12', 0.7),
      ),
    ),
  ),
};
