import { drawAt, drawRepeated, type DrawContext, type DrawFunction } from '../drawing/context';
import { drawSoftStroke, drawStroke, drawTube, SHADOW_COLOR, WHITE } from '../drawing/primitives';
import { createEllipse, createRectangle, createShape } from '../drawing/shapes';
import { drawSolid, type Material } from '../drawing/solid';

const STEEL: Material = { color: '#C4CAD2', roundness: 0.45, height: 1.8 };
const WOOD: Material = { color: '#D8A870', roundness: 0.5, height: 2 };

const HANDLE_PATH = 'L2 -18Q2.4 20 5 58Q5 66 0 66Q-5 66 -5 58Q-2.4 20 -2 -18';
const FORK_HEAD_PATH =
  'Q-2 -26 -6 -30Q-9 -34 -8 -62H-5.8L-5 -42H-3.4L-3.2 -63H-1.2L-0.8 -42H0.8L1.2 -63H3.2L3.4 -42H5L5.8 -62H8Q9 -34 6 -30Q2 -26 2 -18Z';
const FORK = createShape(8, 64, `M2 -19${HANDLE_PATH}${FORK_HEAD_PATH}`);
const KNIFE = createShape(6, 66, 'M4 -66Q-8 -56 -7 -6Q-6 2 -2 4L-4 58Q-4 66 0.5 66Q5 66 5 58Z');
const SPOON = createShape(
  12,
  64,
  `M2 -19${HANDLE_PATH}Q-2 -24 -6 -28C-20 -42 -10 -64 0 -64C10 -64 20 -42 6 -28Q2 -24 2 -18Z`,
);
const HANDLE_GLINT = drawStroke('M-1 8L-1.6 56', WHITE, 1.2, 0.6);

function drawSpoon(context: DrawContext, material: Material): string {
  const hollow = drawAt(
    context,
    { y: -45 },
    () =>
      drawSoftStroke(createEllipse(8, 13).path, SHADOW_COLOR, 5, 0.16) +
      drawStroke('M5 -6Q7 3 2 10', WHITE, 1.6, 0.6),
  );
  return drawSolid(context, SPOON, material, hollow + HANDLE_GLINT);
}

export const CUTLERY = {
  fork: (context) => drawSolid(context, FORK, STEEL, HANDLE_GLINT),
  'knife-and-fork': (context) =>
    drawSolid(context, FORK, STEEL, HANDLE_GLINT) +
    drawAt(context, { x: 20 }, (local) => drawSolid(local, KNIFE, STEEL, HANDLE_GLINT)),
  knife: (context) => drawSolid(context, KNIFE, STEEL, HANDLE_GLINT),
  spoon: (context) => drawSpoon(context, STEEL),
  'wooden-spoon': (context) =>
    drawAt(context, { x: 4, scale: 1.2 }, (local) => drawSpoon(local, WOOD)),
  chopsticks: (context) =>
    drawTube(context, 'M-2 -72L-3 72', '#8A4A2C', 3.4) +
    drawTube(context, 'M3 -72L8 72', '#8A4A2C', 3.4),
} satisfies Record<string, DrawFunction>;

const NAPKIN = createRectangle(56, 78, 3);

export const NAPKIN_PATTERNS = {
  plain: () => drawStroke(createRectangle(51, 73, 1).path, WHITE, 0.8, 0.55),
  striped: () =>
    drawStroke('M-44 -80V80M44 -80V80', WHITE, 5, 0.7) +
    drawStroke('M-36 -80V80M36 -80V80', WHITE, 1.4, 0.7),
  checked: () =>
    drawStroke(
      drawRepeated(5, (index) => `M${index * 24 - 48} -80V80`),
      WHITE,
      12,
      0.36,
    ) +
    drawStroke(
      drawRepeated(7, (index) => `M-60 ${index * 24 - 72}H60`),
      WHITE,
      12,
      0.36,
    ),
} satisfies Record<string, () => string>;

export function drawNapkin(
  context: DrawContext,
  pattern: keyof typeof NAPKIN_PATTERNS,
  color: string,
): string {
  const material = { color, roundness: 0.16, height: 1.1 };
  const lowerFold = drawAt(context, { x: 2, y: 2, angle: 3 }, (local) =>
    drawSolid(local, NAPKIN, material),
  );
  return lowerFold + drawSolid(context, NAPKIN, material, NAPKIN_PATTERNS[pattern]());
}
