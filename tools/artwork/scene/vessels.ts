import { lightenColor } from '../drawing/color';
import {
  drawAt,
  drawRadially,
  drawRepeated,
  sampleNumber,
  type DrawContext,
} from '../drawing/context';
import { createPolarPoint, type Superellipse } from '../drawing/geometry';
import { drawDot, drawFill, drawShadow, drawStroke, drawTube, WHITE } from '../drawing/primitives';
import { createEllipse, createRectangle, type Shape } from '../drawing/shapes';
import { drawSolid } from '../drawing/solid';
import { drawRim, drawRimGlint, drawWell } from './ceramics';
import { GLAZES } from './palette';

export interface Vessel {
  /** The outline that food stays within. */
  bounds: Superellipse;
  draw: (context: DrawContext, glaze: string) => string;
}

const IRON = '#35343A';
const STEEL = '#B9BEC4';
const WOOD = '#DDB27C';
const BOARD = createRectangle(94, 86, 18);
const BOARD_BOUNDS: Superellipse = { radiusX: 86, radiusY: 78, exponent: 7 };

function createRoundBounds(radius: number): Superellipse {
  return { radiusX: radius, radiusY: radius, exponent: 2 };
}

function drawBowl(context: DrawContext, glaze: string, radius: number): string {
  return (
    drawRim(context, createEllipse(radius), glaze, 5.5) +
    drawWell(context, createEllipse(radius - 4.5), glaze, 1.3) +
    drawRimGlint(context, radius - 2.2)
  );
}

function drawBoard(context: DrawContext, shape: Shape): string {
  const grain = drawRepeated(
    16,
    (index) => `M-100 ${index * 12 - 92}q50 ${sampleNumber(context, -5, 5)} 100 0t100 0`,
  );
  return drawSolid(
    context,
    shape,
    { color: WOOD, roundness: 0.25, height: 3.6 },
    drawStroke(grain, '#A8723C', 0.8, 0.3),
  );
}

function drawPlate(context: DrawContext, glaze: string): string {
  const rimLine = drawStroke(
    createEllipse(88.5).path,
    glaze === GLAZES.white ? '#5C80B0' : lightenColor(glaze, 0.6),
    0.8,
    0.7,
  );
  return (
    drawRim(context, createEllipse(92), glaze, 3.8) +
    rimLine +
    drawWell(context, createEllipse(78), glaze, 0.45)
  );
}

function drawPan(context: DrawContext): string {
  const handle = drawAt(context, { ...createPolarPoint(36, 128), angle: 36 }, (local) =>
    drawSolid(
      local,
      createRectangle(46, 9, 8),
      { color: IRON, roundness: 0.5, height: 4 },
      drawDot({ x: 36, y: 0 }, 3.4, '#8C8884'),
    ),
  );
  return handle + drawBowl(context, IRON, 90);
}

function drawPot(context: DrawContext, glaze: string): string {
  const handles = drawAt(context, { angle: -38 }, (turned) =>
    drawRadially(turned, 2, 82, (local) =>
      drawTube(local, 'M0 -21H9Q18 -21 18 -11V11Q18 21 9 21H0', glaze, 7.5),
    ),
  );
  return (
    handles +
    drawRim(context, createEllipse(89), glaze, 6) +
    drawWell(context, createEllipse(83), GLAZES.cream, 1.5) +
    drawRimGlint(context, 86)
  );
}

function drawOvenDish(context: DrawContext, glaze: string): string {
  return (
    drawRim(context, createRectangle(97, 30, 12), glaze, 3.5) +
    drawRim(context, createRectangle(89, 82, 26), glaze, 5) +
    drawWell(context, createRectangle(83, 76, 22), '#F8F0E0', 1.2)
  );
}

function drawTray(context: DrawContext): string {
  const paper = drawAt(context, { angle: -1.5 }, (local) =>
    drawSolid(local, createRectangle(85, 77, 2), {
      color: '#F2E2C4',
      browning: '#E6CC9E',
      roundness: 0.15,
      height: 0.7,
    }),
  );
  return (
    drawRim(context, createRectangle(95, 87, 13), '#5C5E66', 3.6) +
    drawWell(context, createRectangle(90, 82, 10), '#5C5E66', 0.8) +
    paper
  );
}

function drawGlass(context: DrawContext, glaze: string): string {
  const wall = createEllipse(72).path;
  return (
    drawRim(context, createEllipse(90), glaze, 3) +
    drawShadow(context, wall, 7) +
    drawFill(wall, '#EAF4F6', 0.82) +
    drawStroke(wall + createEllipse(66).path, WHITE, 1.5, 0.9) +
    drawStroke(createEllipse(69).path, '#9CB8C0', 1.2, 0.5) +
    drawRimGlint(context, 69)
  );
}

function drawLunchBox(context: DrawContext, glaze: string): string {
  const clips = drawRim(context, createRectangle(97, 22, 5), glaze, 3);
  return (
    clips +
    drawRim(context, createRectangle(91, 80, 28), glaze, 5) +
    drawRim(context, createRectangle(87, 76, 25), STEEL, 0.4) +
    drawWell(context, createRectangle(84, 73, 22), '#DDE0E4', 1.2)
  );
}

/** Every vessel fits the central 200 × 200 square, which is all that a thumbnail shows. */
export const VESSELS = {
  plate: { bounds: createRoundBounds(79), draw: drawPlate },
  'deep-plate': {
    bounds: createRoundBounds(73),
    draw: (context, glaze) =>
      drawRim(context, createEllipse(92), glaze, 4.6) +
      drawWell(context, createEllipse(77), glaze, 1.1) +
      drawRimGlint(context, 88),
  },
  bowl: { bounds: createRoundBounds(77), draw: (context, glaze) => drawBowl(context, glaze, 89) },
  pan: { bounds: createRoundBounds(80), draw: drawPan },
  pot: { bounds: createRoundBounds(78), draw: drawPot },
  'oven-dish': { bounds: { radiusX: 80, radiusY: 73, exponent: 7 }, draw: drawOvenDish },
  tray: { bounds: { radiusX: 82, radiusY: 74, exponent: 9 }, draw: drawTray },
  board: {
    bounds: BOARD_BOUNDS,
    draw: (context) => drawBoard(context, BOARD),
  },
  'round-board': {
    bounds: createRoundBounds(85),
    draw: (context) => drawBoard(context, createEllipse(92)),
  },
  slate: {
    bounds: BOARD_BOUNDS,
    draw: (context) =>
      drawSolid(context, BOARD, {
        color: '#4A505A',
        browning: '#545B66',
        roundness: 0.25,
        height: 3.6,
      }),
  },
  glass: { bounds: createRoundBounds(63), draw: drawGlass },
  'lunch-box': { bounds: { radiusX: 81, radiusY: 70, exponent: 6 }, draw: drawLunchBox },
} satisfies Record<string, Vessel>;
