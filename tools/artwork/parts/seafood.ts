import { drawAt, drawRepeated, type DrawContext } from '../drawing/context';
import { createPolarPoint } from '../drawing/geometry';
import { drawStripes, drawStroke } from '../drawing/primitives';
import { createBlob, createEllipse, createLeaf, createShape, type Shape } from '../drawing/shapes';
import { drawSolid, type Material } from '../drawing/solid';
import { definePatty } from './meat';
import { defineChunk, defineDisc, definePiece, defineShapedPiece, type PartLibrary } from './part';

const SALMON: Material = {
  color: '#F78D5C',
  edge: '#DE6430',
  browning: '#E8703A',
  gloss: 0.25,
  roundness: 0.5,
};
const WHITE_FISH: Material = { color: '#FFFBF0', edge: '#F6D89C', gloss: 0.4, roundness: 0.22 };
const BREADING: Material = {
  color: '#E9AC48',
  browning: '#BC6C1C',
  edge: '#C0741E',
  specks: '#F8DC98',
};

const FILLET = createShape(
  40,
  19,
  'M-36 -17Q0 -22 35 -15Q40 -14 40 -8V9Q40 14 34 15Q0 21 -35 19Q-41 18 -41 11V-10Q-41 -16 -36 -17Z',
);

function drawFlakes(shape: Shape, color: string): string {
  return drawStripes(shape, Math.ceil(shape.radiusX / 3.6), color, 1, 0.75, shape.radiusY * 0.6);
}

function drawPrawn(context: DrawContext): string {
  const drawFin = (angle: number): string =>
    drawAt(context, { x: 5, y: 9, angle }, (local) =>
      drawSolid(local, createLeaf(5, 1.9), { color: '#EC5A34' }),
    );
  const segments = drawRepeated(7, (index) => {
    const angle = 100 + index * 36;
    const radius = 2.8 + index * 0.42;
    return drawAt(context, { ...createPolarPoint(angle, 8), angle }, (local) =>
      drawSolid(
        local,
        createEllipse(radius, radius * 0.92),
        { color: '#FFC4A4', roundness: 0.4, height: 0.8 },
        drawStroke(`M${radius} -6V6`, '#F4774A', radius * 1.5, 0.85),
      ),
    );
  });
  return drawFin(-20) + drawFin(20) + segments;
}

function drawMussel(context: DrawContext): string {
  const flesh = drawSolid(context, createBlob(context, 8, 4.4), {
    color: '#F29A44',
    edge: '#B85A1C',
    gloss: 0.5,
  });
  return drawSolid(
    context,
    createLeaf(16, 9),
    { color: '#B4BCCB', edge: '#3A4058', skin: ['#22242F', 2] },
    flesh,
  );
}

export const SEAFOOD_PARTS: PartLibrary = {
  'salmon-fillet': defineShapedPiece(
    FILLET,
    { ...SALMON, specks: '#6A3A20', height: 3 },
    (_, shape) => drawFlakes(shape, '#FFD9BE'),
  ),
  'salmon-piece': defineChunk(10.5, 8, { ...SALMON, exponent: 4 }, (_, shape) =>
    drawFlakes(shape, '#FFD9BE'),
  ),
  'white-fish-fillet': defineChunk(
    36,
    21,
    {
      ...WHITE_FISH,
      browning: '#F0D094',
      exponent: 4,
      roughness: 0.04,
      specks: '#6A5A3A',
      height: 3,
    },
    (_, shape) => drawFlakes(shape, '#E8CC98'),
  ),
  'white-fish-piece': defineChunk(12, 9, { ...WHITE_FISH, exponent: 4 }, (_, shape) =>
    drawFlakes(shape, '#E8CC98'),
  ),
  'breaded-fillet': defineShapedPiece(createLeaf(48, 22), BREADING, () =>
    drawStroke('M-42 0Q0 -3 42 0', '#A85C18', 1.4, 0.5),
  ),
  'fish-finger': defineChunk(26, 8, { ...BREADING, exponent: 6, roughness: 0.03 }),
  'fish-cake': definePatty(21, 18, '#EEC276', '#B46C22', '#4F8A2E'),
  'salmon-cake': definePatty(19, 17, '#F0A062', '#B45A20', '#4F8A2E'),
  prawn: definePiece(11, drawPrawn),
  mussel: definePiece(12, drawMussel),
  tuna: defineChunk(
    8,
    5.5,
    { color: '#DDB49A', exponent: 3, roughness: 0.2, roundness: 0.5 },
    (_, shape) => drawStripes(shape, 4, '#AE7C64', 0.7, 0.6, 2),
  ),
  mackerel: defineChunk(
    14,
    7.5,
    {
      color: '#C8865E',
      browning: '#CE3C1C',
      edge: '#C8381A',
      exponent: 3,
      roughness: 0.12,
      gloss: 0.4,
    },
    (_, shape) => drawStripes(shape, 5, '#6E4638', 0.9, 0.5, 3),
  ),
  'cod-roe': defineDisc(17, {
    color: '#EDB898',
    browning: '#CE8446',
    edge: '#BC743A',
    specks: '#F8DCC4',
  }),
};
