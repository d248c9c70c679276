import { darkenColor, lightenColor, mixColors } from '../drawing/color';
import {
  drawAt,
  drawRadially,
  drawRepeated,
  sampleNumber,
  type DrawContext,
  type DrawFunction,
} from '../drawing/context';
import { drawFill, drawStroke } from '../drawing/primitives';
import { createBlob, createLeaf, type Shape } from '../drawing/shapes';
import { drawSolid } from '../drawing/solid';
import { definePiece, defineShred, type PartLibrary, type Piece } from './part';

function drawLeaf(context: DrawContext, shape: Shape, baseColor: string): string {
  const color = mixColors(baseColor, '#9CCB4A', Math.floor(sampleNumber(context, 0, 3)) * 0.12);
  const { radiusX, radiusY } = shape;
  const sideVeins = drawRepeated(3, (index) => {
    const x = radiusX * (index * 0.42 - 0.65);
    return `M${x + radiusX * 0.35} ${-radiusY * 0.65}L${x} 0L${x + radiusX * 0.35} ${radiusY * 0.65}`;
  });
  const veinColor = lightenColor(color, 0.75);
  const veins =
    drawStroke(`M${-radiusX} 0H${radiusX * 0.8}`, veinColor, radiusY * 0.12, 0.85) +
    drawStroke(sideVeins, veinColor, radiusY * 0.06, 0.55);
  return drawSolid(context, shape, { color, height: 1.1 }, veins);
}

function defineLeaf(radiusX: number, radiusY: number, color: string): Piece {
  return definePiece(Math.sqrt(radiusX * radiusY), (context) =>
    drawLeaf(context, createLeaf(radiusX, radiusY), color),
  );
}

function defineCurlyLeaf(
  radiusX: number,
  radiusY: number,
  color: string,
  roughness: number,
): Piece {
  return definePiece(Math.sqrt(radiusX * radiusY), (context) =>
    drawLeaf(context, createBlob(context, radiusX, radiusY, { roughness, pointCount: 24 }), color),
  );
}

/** Defines a flat speck, for chopped herbs and spices, which are too small to need shading. */
function defineFleck(radiusX: number, radiusY: number, color: string): Piece {
  return definePiece(radiusX, (context) =>
    drawFill(
      createBlob(context, radiusX, radiusY, { roughness: 0.3, pointCount: 6 }).path,
      darkenColor(color, sampleNumber(context, 0, 0.6)),
    ),
  );
}

function drawDillFrond(): string {
  const needles = drawRepeated(
    4,
    (index) =>
      `M${index * 3 - 1} ${index * 0.6 - 4.4}Q${index * 3 - 3} -1 ${index * 3 - 6} 0Q${index * 3 - 3} 1 ${index * 3 - 1} ${4.4 - index * 0.6}`,
  );
  return drawStroke(`M-8 0H8${needles}`, '#3F8A34', 0.75);
}

function drawLobedLeaf(context: DrawContext): string {
  return drawRepeated(3, (index) =>
    drawAt(context, { angle: (index - 1) * 62 }, (turned) =>
      drawAt(turned, { x: 3.4 }, (local) =>
        drawSolid(
          local,
          createBlob(local, 3.8, 2.6, { roughness: 0.22, pointCount: 11 }),
          { color: '#48A038', height: 0.6 },
          drawStroke('M-4 0H2', '#8ECB68', 0.4),
        ),
      ),
    ),
  );
}

function defineSprig(drawLeaflet: DrawFunction, leafletOffset: number, scale: number): Piece {
  return definePiece(24, (context) => {
    const drawBranch = (x: number, angle: number): string =>
      drawAt(
        context,
        { x, angle, scale },
        (turned) =>
          drawStroke(`M0 0H${leafletOffset}`, '#6AA444', 0.7) +
          drawAt(turned, { x: leafletOffset }, drawLeaflet),
      );
    const pairs = drawRepeated(
      3,
      (index) => drawBranch(index * 13 - 16, -52) + drawBranch(index * 13 - 14, 52),
    );
    return drawStroke('M-34 2Q-14 -1 16 0', '#6AA444', 1.4) + pairs + drawBranch(15, 0);
  });
}

const BASIL = defineLeaf(9, 5.4, '#379636');
const MINT = defineLeaf(7, 4.2, '#4CAE52');

export const LEAF_PARTS: PartLibrary = {
  spinach: defineLeaf(14, 8.5, '#2F8434'),
  'wilted-spinach': defineCurlyLeaf(8, 4, '#2C702C', 0.18),
  lettuce: defineCurlyLeaf(19, 14, '#8CC84E', 0.1),
  kale: defineCurlyLeaf(11, 8, '#2C7038', 0.2),
  'cabbage-leaf': defineCurlyLeaf(13, 9, '#B8D278', 0.07),
  'baked-cabbage-leaf': defineCurlyLeaf(13, 9, '#D2C868', 0.07),
  'green-cabbage': defineShred(28, 4.2, '#B6D876', 5),
  'white-cabbage': defineShred(28, 4.2, '#EEF0C0', 5),
  'fried-cabbage': defineShred(26, 5, '#E2CA7C', 5),
  'red-cabbage': defineShred(27, 4.4, '#7E2A7C', 5, '#C88ACA'),
  'braised-red-cabbage': defineShred(23, 4.2, '#80204E', 5, '#B04878'),
  'bay-leaf': defineLeaf(15, 5.5, '#6E8638'),
  basil: BASIL,
  mint: MINT,
  'basil-top': definePiece(14, (context) => drawRadially(context, 3, 8.5, BASIL.draw)),
  'mint-top': definePiece(11, (context) => drawRadially(context, 3, 6.5, MINT.draw)),
  coriander: definePiece(5.5, drawLobedLeaf),
  dill: definePiece(6, drawDillFrond),
  chives: definePiece(2, () => drawStroke('M-1.8 0H1.8', '#3E9432', 1.3)),
  'chopped-herbs': defineFleck(1.9, 1.2, '#44982F'),
  'dried-herbs': defineFleck(1.3, 0.6, '#5E6E2A'),
  'black-pepper': defineFleck(0.7, 0.6, '#3A2A20'),
  'chili-flakes': defineFleck(1.2, 0.8, '#D03818'),
  'lemon-zest': defineFleck(2, 0.6, '#F8CE2A'),
  'parsley-sprig': defineSprig(drawLobedLeaf, 7, 1.35),
  'dill-sprig': defineSprig(drawDillFrond, 9, 1.4),
  'basil-sprig': defineSprig(BASIL.draw, 10, 1.1),
  'mint-sprig': defineSprig(MINT.draw, 8, 1.2),
  'thyme-sprig': definePiece(
    16,
    (context) =>
      drawStroke('M-24 0H22', '#7A6A3A', 1) +
      drawRepeated(18, (index) =>
        drawAt(
          context,
          { x: index * 2.4 - 18, y: index % 2 ? 2.6 : -2.6, angle: index % 2 ? 45 : -45 },
          () => drawFill(createLeaf(3.6, 1.3).path, index % 3 ? '#4E7E3E' : '#6E9E52'),
        ),
      ),
  ),
};
