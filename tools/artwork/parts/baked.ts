import { darkenColor } from '../drawing/color';
import { drawRadially, drawRepeated } from '../drawing/context';
import { drawSoftStroke, drawSpecks, drawStroke } from '../drawing/primitives';
import { createBlob, createEllipse, createRectangle } from '../drawing/shapes';
import { drawSolid, type Material } from '../drawing/solid';
import {
  defineChunk,
  defineDisc,
  definePiece,
  defineShapedPiece,
  type PartLibrary,
  type Piece,
} from './part';

const PANCAKE: Material = { color: '#F4D084', browning: '#C8802E', roundness: 0.5 };
const OAT_BAKE: Material = {
  color: '#DDAC62',
  browning: '#B87430',
  edge: '#AC6828',
  specks: '#F6E4B8',
};
const COCOA_BAKE: Material = {
  color: '#80492A',
  browning: '#54290F',
  edge: '#46220E',
  specks: '#B07C52',
};
const EGG_BAKE: Material = { color: '#FBD868', browning: '#E2A038', edge: '#D08A2C' };

function defineBar(radiusX: number, radiusY: number, material: Material): Piece {
  return defineChunk(radiusX, radiusY, {
    exponent: 9,
    roughness: 0.015,
    roundness: 0.35,
    height: 3.2,
    ...material,
  });
}

function defineMuffin(material: Material, caseColor: string): Piece {
  return definePiece(
    24,
    (context) =>
      drawSolid(
        context,
        createEllipse(24),
        { color: caseColor, height: 3.2 },
        drawRadially(context, 28, 22, () =>
          drawStroke('M-3 0H3', darkenColor(caseColor, 0.7), 0.8),
        ),
      ) +
      drawSolid(context, createBlob(context, 20.5, 20, { roughness: 0.05, pointCount: 12 }), {
        ...material,
        roundness: 0.8,
        height: 1.2,
      }),
  );
}

function defineBall(color: string, coatingColor: string): Piece {
  return defineChunk(
    14,
    13.5,
    { color, roughness: 0.03, roundness: 1, height: 3 },
    (context, shape) => drawSpecks(context, shape, coatingColor, 46, 0.75),
  );
}

function defineScoop(color: string): Piece {
  return definePiece(
    21,
    (context) =>
      drawSolid(context, createBlob(context, 23, 22, { roughness: 0.07, pointCount: 26 }), {
        color,
        roundness: 0.8,
      }) +
      drawSolid(
        context,
        createBlob(context, 18.5, 18, { roughness: 0.02 }),
        { color, roundness: 0.75, gloss: 0.3, height: 1 },
        drawRepeated(4, (index) =>
          drawStroke(
            `M${index * 2 - 13} ${index * 6 - 8}q8 -5 ${20 - index * 2} -2`,
            darkenColor(color, 0.5),
            0.7,
            0.5,
          ),
        ),
      ),
  );
}

export const BAKED_PARTS: PartLibrary = {
  pancake: defineDisc(29, {
    color: '#DC9A42',
    browning: '#B86C24',
    edge: '#FAE0A0',
    roundness: 0.4,
    height: 2.6,
  }),
  'rolled-pancake': defineShapedPiece(
    createRectangle(54, 12, 8),
    { ...PANCAKE, roundness: 0.8 },
    () => drawSoftStroke('M-54 3Q-10 9 54 1', '#A4621E', 2, 0.9),
  ),
  'oat-bar': defineBar(42, 14, OAT_BAKE),
  brownie: defineBar(21, 21, COCOA_BAKE),
  'egg-muffin': defineMuffin(EGG_BAKE, '#F4EADA'),
  'coconut-ball': defineBall('#74462A', '#FFFDF4'),
  crumble: defineChunk(5, 4, {
    color: '#DDA856',
    browning: '#A8642A',
    roughness: 0.24,
    roundness: 0.8,
  }),
  'vanilla-scoop': defineScoop('#FBEBBE'),
  'cocoa-scoop': defineScoop('#84502F'),
};
