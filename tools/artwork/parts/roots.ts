import { ORIGIN } from '../drawing/geometry';
import { drawDot, drawStroke } from '../drawing/primitives';
import { createEllipse, createWedge } from '../drawing/shapes';
import type { Material } from '../drawing/solid';
import {
  defineChunk,
  defineCube,
  defineDisc,
  defineShapedPiece,
  defineShred,
  type PartLibrary,
  type Piece,
} from './part';

const CARROT = '#F6841E';
const POTATO = '#F8DE8E';
const BEETROOT = '#8E1A46';
const ROASTED_POTATO: Material = { color: '#F4C862', browning: '#C47A24', edge: '#C47A24' };

function defineBaton(material: Material): Piece {
  return defineChunk(21, 4.8, { exponent: 5, roughness: 0.04, roundness: 0.5, ...material });
}

function drawGrowthRings(color: string): string {
  return drawStroke(createEllipse(3).path + createEllipse(6.5).path, color, 1, 0.7);
}

export const ROOT_PARTS: PartLibrary = {
  potato: defineChunk(16, 12.8, { color: POTATO, roughness: 0.05, roundness: 0.7, gloss: 0.4 }),
  'roast-potato': defineChunk(13, 10.5, {
    ...ROASTED_POTATO,
    roughness: 0.07,
    gloss: 0.3,
    specks: '#7A5420',
  }),
  'potato-wedge': defineShapedPiece(
    createWedge(21, 7.5),
    { ...ROASTED_POTATO, specks: '#8A4A1A' },
    () => drawStroke('M-21 6C-18 -12 18 -12 21 6', '#A4601E', 3.2),
  ),
  'potato-slice': defineChunk(14, 11.5, {
    color: '#FAE6A0',
    edge: '#EBC86C',
    roughness: 0.04,
    roundness: 0.3,
    height: 1.4,
  }),
  'baked-potato-slice': defineChunk(14, 11.5, {
    ...ROASTED_POTATO,
    color: '#FADE8E',
    browning: '#E0A040',
    roughness: 0.04,
    roundness: 0.3,
    height: 1.4,
  }),
  'potato-cube': defineCube(7, { color: POTATO }),
  'fried-potato-cube': defineCube(7, ROASTED_POTATO),
  'sweet-potato-cube': defineCube(8, { color: '#F68E30', browning: '#C4561A', edge: '#D8661C' }),
  'pumpkin-wedge': defineShapedPiece(createWedge(22, 8.5, 0.7), {
    color: '#FBAA2C',
    browning: '#D2701A',
    edge: '#E2661A',
  }),
  'carrot-slice': defineDisc(7, { color: CARROT, gloss: 0.2 }, () =>
    drawDot(ORIGIN, 3.2, '#FDAC4E'),
  ),
  'carrot-dice': defineCube(3.8, { color: CARROT }),
  'carrot-stick': defineBaton({ color: CARROT }),
  'roast-carrot': defineBaton({ color: '#F07E1C', browning: '#B4480F', gloss: 0.3 }),
  'grated-carrot': defineShred(19, 3, '#FB9028', 2),
  'roast-parsnip': defineBaton({ color: '#F6DC9E', browning: '#C8842E', edge: '#D89C48' }),
  'celeriac-cube': defineCube(6, { color: '#F6EACA', browning: '#E4C488' }),
  'beetroot-slice': defineDisc(10.5, { color: BEETROOT, gloss: 0.35 }, () =>
    drawGrowthRings('#BC3A6A'),
  ),
  'beetroot-wedge': defineShapedPiece(createWedge(13, 7.5), {
    color: BEETROOT,
    browning: '#58102C',
    gloss: 0.4,
  }),
  'beetroot-dice': defineCube(4.6, { color: BEETROOT, gloss: 0.4 }),
  'grated-beetroot': defineShred(18, 3.4, '#9E2050', 2),
};
