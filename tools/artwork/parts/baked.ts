import { darkenColor } from '../drawing/color';
import { drawAt, drawRadially, drawRepeated } from '../drawing/context';
import { drawSoftStroke, drawSpecks, drawStroke, drawTube } from '../drawing/primitives';
import { createBlob, createEllipse, createRectangle, createShape } from '../drawing/shapes';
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
const COCOA_BAKE: Material = { color: '#5E3420', browning: '#3C1E10', specks: '#8A5838' };
const EGG_BAKE: Material = { color: '#FBD868', browning: '#E2A038', edge: '#D08A2C' };

const CAKE_WEDGE = createShape(36, 24, 'M-38 0L30 -25Q42 0 30 25Z');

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

function defineIceLolly(color: string, swirlColor: string): Piece {
  return definePiece(
    22,
    (context) =>
      drawTube(context, 'M20 0H46', '#E6C890', 6.5) +
      drawAt(context, { x: -8 }, (local) =>
        drawSolid(
          local,
          createRectangle(32, 15, 11),
          { color, browning: swirlColor, roundness: 0.5, gloss: 0.4 },
          drawSoftStroke('M-20 -5H22M-20 5H22', darkenColor(color, 0.7), 3, 0.4),
        ),
      ),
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
  'oat-square': defineBar(23, 23, OAT_BAKE),
  'oat-bar': defineBar(42, 14, OAT_BAKE),
  brownie: defineBar(21, 21, COCOA_BAKE),
  'egg-wedge': defineShapedPiece(CAKE_WEDGE, { ...EGG_BAKE, roundness: 0.35, height: 3.2 }),
  'egg-muffin': defineMuffin(EGG_BAKE, '#F4EADA'),
  'oat-muffin': defineMuffin(OAT_BAKE, '#F4EADA'),
  'oat-cookie': defineChunk(20, 19, {
    ...OAT_BAKE,
    roughness: 0.05,
    pointCount: 14,
    roundness: 0.45,
  }),
  'cocoa-ball': defineBall('#5E3420', '#8A5838'),
  'coconut-ball': defineBall('#74462A', '#FFFDF4'),
  'oat-ball': defineBall('#C8904C', '#F6E4B8'),
  crumble: defineChunk(5, 4, {
    color: '#DDA856',
    browning: '#A8642A',
    roughness: 0.24,
    roundness: 0.8,
  }),
  'berry-lolly': defineIceLolly('#F08AA4', '#C82A56'),
  'mango-lolly': defineIceLolly('#FFC444', '#FFF0C0'),
  'vanilla-scoop': defineScoop('#FBEBBE'),
  'berry-scoop': defineScoop('#EE7C98'),
  'mango-scoop': defineScoop('#FFBE3C'),
  'cocoa-scoop': defineScoop('#84502F'),
};
