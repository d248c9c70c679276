import { darkenColor } from '../drawing/color';
import { drawAt, type DrawContext } from '../drawing/context';
import { drawDot, drawFill, drawStroke, WHITE } from '../drawing/primitives';
import { createEllipse, createRectangle, createShape } from '../drawing/shapes';
import { drawSolid } from '../drawing/solid';
import { definePiece, type PartLibrary, type Piece } from './part';

const LABEL = '#FFF8E8';
const BOTTLE = createShape(
  14,
  29,
  'M-4.5 -27H4.5V-17C4.5 -10 14 -9 14 0V26Q14 31 9 31H-9Q-14 31 -14 26V0C-14 -9 -4.5 -10 -4.5 -17Z',
);
const TUB = createShape(25, 21, 'M-25 -16H25L20 23Q19.5 27 15 27H-15Q-19.5 27 -20 23Z');
const DROP_PATH = 'M0 -6C7 2 4 6 0 6C-4 6 -7 2 0 -6Z';

function drawLid(
  context: DrawContext,
  y: number,
  radiusX: number,
  radiusY: number,
  color: string,
): string {
  return drawAt(context, { y }, (local) =>
    drawSolid(local, createRectangle(radiusX, radiusY, 2), { color, roundness: 0.4, height: 0 }),
  );
}

function drawLabel(context: DrawContext, y: number, labelColor: string, dropColor: string): string {
  return drawAt(
    context,
    { y },
    () => drawFill(createRectangle(30, 9, 0).path, labelColor) + drawFill(DROP_PATH, dropColor),
  );
}

function defineBottle(color: string, capColor: string): Piece {
  return definePiece(22, (context) => {
    const details =
      drawLabel(context, 14, LABEL, darkenColor(color, 0.2)) +
      drawStroke('M-9 1Q-9 -5 -4 -8', WHITE, 2, 0.6);
    return (
      drawSolid(context, BOTTLE, { color, roundness: 0.5, height: 1 }, details) +
      drawLid(context, -28, 6, 4, capColor)
    );
  });
}

function defineTub(labelColor: string): Piece {
  return definePiece(
    24,
    (context) =>
      drawSolid(
        context,
        TUB,
        { color: '#FFFEFA', roundness: 0.35, height: 1 },
        drawLabel(context, 7, labelColor, WHITE),
      ) + drawLid(context, -19, 28, 4.5, labelColor),
  );
}

function defineJar(color: string, lidColor: string): Piece {
  return definePiece(22, (context) => {
    const details =
      drawFill(createEllipse(11, 9).path, LABEL) +
      drawDot({ x: 0, y: 0 }, 4, color) +
      drawStroke('M-15 -13V13', WHITE, 2, 0.5);
    return (
      drawAt(context, { y: 6 }, (local) =>
        drawSolid(local, createRectangle(20, 23, 7), { color, roundness: 0.5, height: 1 }, details),
      ) + drawLid(context, -22, 18, 6, lidColor)
    );
  });
}

/** Containers seen from the side, for the icons of liquids and pastes. */
export const PACKAGING_PARTS: PartLibrary = {
  'olive-oil-bottle': defineBottle('#9CA830', '#3E5A24'),
  'rapeseed-oil-bottle': defineBottle('#F6CA38', '#4E8A34'),
  'sesame-oil-bottle': defineBottle('#D28A2C', '#6A3A1A'),
  'vinegar-bottle': defineBottle('#E6C88C', '#41699C'),
  'balsamic-bottle': defineBottle('#643038', '#D8A840'),
  'soy-sauce-bottle': defineBottle('#5A3420', '#D2322C'),
  'cream-tub': defineTub('#D2322C'),
  'skyr-tub': defineTub('#41699C'),
  'yoghurt-tub': defineTub('#58A8D0'),
  'creme-fraiche-tub': defineTub('#4E9A54'),
  'cream-cheese-tub': defineTub('#E08A3C'),
  'ricotta-tub': defineTub('#C8566A'),
  'peanut-butter-jar': defineJar('#CE8E44', '#D2322C'),
  'tahini-jar': defineJar('#E2C892', '#2F6670'),
  'pesto-jar': defineJar('#6C9832', '#D8A840'),
  'curry-paste-jar': defineJar('#C8481E', '#44464C'),
  'mustard-jar': defineJar('#E2B432', '#44464C'),
  'mayonnaise-jar': defineJar('#FAEEC4', '#41699C'),
};
