import { drawAt, drawRepeated } from '../drawing/context';
import { createPolarPoint } from '../drawing/geometry';
import { drawStroke } from '../drawing/primitives';
import { createBlob, createEllipse, createLeaf, createShape } from '../drawing/shapes';
import { drawSolid } from '../drawing/solid';
import { definePatty } from './meat';
import {
  defineChunk,
  definePiece,
  defineShapedPiece,
  defineSphere,
  defineStrand,
  type PartLibrary,
  type Piece,
} from './part';

const BEAN = createShape(
  5.6,
  3.3,
  'M-5.6 0C-5.6 -4.6 5.6 -4.6 5.6 0C5.6 4 2 3.2 0 2.4C-2 3.2 -5.6 4 -5.6 0Z',
);

function defineBean(color: string): Piece {
  return defineShapedPiece(BEAN, { color, roundness: 0.8 }, () =>
    drawStroke('M-3 -1.4Q0 -2.6 2.4 -1.6', '#FFFFFF', 0.8, 0.45),
  );
}

function defineSeed(radiusX: number, radiusY: number, color: string): Piece {
  return defineShapedPiece(createLeaf(radiusX, radiusY), { color, roundness: 0.6 });
}

export const LEGUME_AND_NUT_PARTS: PartLibrary = {
  pea: defineSphere(3.3, '#6CB636'),
  edamame: defineShapedPiece(createEllipse(4.8, 3.3), { color: '#86C446', gloss: 0.5 }),
  sweetcorn: defineChunk(3.1, 2.7, { color: '#FFCE2E', exponent: 3, gloss: 0.6 }),
  chickpea: defineChunk(4.4, 4, { color: '#E8BC6C', roundness: 0.9, gloss: 0.3, pointCount: 7 }),
  'roast-chickpea': defineChunk(4.4, 4, {
    color: '#D4903A',
    browning: '#9C501A',
    roundness: 0.9,
    pointCount: 7,
  }),
  'kidney-bean': defineBean('#7E2220'),
  'black-bean': defineBean('#35242A'),
  'white-bean': defineBean('#F6E8CA'),
  falafel: definePatty(12, 11.5, '#B8802E', '#74420F', '#5A8E2C'),
  'green-patty': definePatty(20, 18, '#92B648', '#9A7026', '#3E7A28'),
  'green-dumpling': definePatty(13, 12, '#8CB45A', '#3E7E30', '#F6F2D8'),
  'yellow-patty': definePatty(19, 17, '#E6B44A', '#A8641C', '#4F8A2E'),
  'beetroot-patty': definePatty(27, 26, '#92284A', '#54142A'),
  almond: defineShapedPiece(createLeaf(6.5, 3.7), { color: '#B8703A' }, () =>
    drawStroke('M-5 0H5M-4 -1.8H3M-4 1.8H3', '#84461E', 0.4, 0.7),
  ),
  'almond-flake': defineShapedPiece(createLeaf(5, 2.8), {
    color: '#FAEBC8',
    skin: ['#C88C52', 0.4],
    roundness: 0.3,
  }),
  walnut: defineChunk(7.5, 6, { color: '#BC8444', roughness: 0.13, pointCount: 16 }, () =>
    drawStroke('M-7 0H7M-5 -3q2 -2 3 0t3 0t3 0M-5 3q2 2 3 0t3 0t3 0', '#7A4620', 0.8),
  ),
  hazelnut: defineChunk(4.6, 4.3, {
    color: '#A86230',
    browning: '#EACA94',
    roughness: 0.04,
    gloss: 0.3,
  }),
  cashew: defineStrand(9, 4.2, '#EECE94', 4.5),
  peanut: defineShapedPiece(createEllipse(3.8, 2.5), { color: '#E2B06A' }, () =>
    drawStroke('M-3.5 0H3.5', '#B47C3A', 0.4),
  ),
  'chopped-nuts': defineChunk(2.6, 2, {
    color: '#E8C48A',
    browning: '#A4622C',
    roughness: 0.25,
    pointCount: 6,
  }),
  'pumpkin-seed': defineSeed(3.8, 2, '#6A8638'),
  'sunflower-seed': defineSeed(3, 1.4, '#DCC8A0'),
  sesame: defineSeed(1.5, 0.8, '#FCF0CE'),
  chia: defineSeed(1, 0.7, '#46403E'),
  coconut: defineStrand(4, 1.1, '#FFFEF8', 1),
  popcorn: definePiece(7.5, (context) =>
    drawRepeated(4, (index) =>
      drawAt(context, createPolarPoint(index * 120, index < 3 ? 3.8 : 0), (local) =>
        drawSolid(local, createBlob(local, 4.6, 4), {
          color: index < 3 ? '#FFF6DC' : '#FCE6A6',
          roundness: 0.5,
          height: 0.9,
        }),
      ),
    ),
  ),
};
