import { drawPlateEmblem } from '../brand';
import { darkenColor, lightenColor } from '../drawing/color';
import { drawRepeated, sampleNumber } from '../drawing/context';
import { createArcPath, createPolarPoint, formatPoint, ORIGIN } from '../drawing/geometry';
import {
  clipToPath,
  drawDot,
  drawSoftDot,
  drawSoftStroke,
  drawStroke,
  drawTube,
  shiftTowardsLight,
} from '../drawing/primitives';
import { drawSolid } from '../drawing/solid';
import { definePiece, defineSurface, type PartLibrary, type Surface } from './part';
import { drawAcrossArea } from './sauces';

/** Defines an oven-browned top with blisters and a darker edge. */
function defineCrust(color: string, browning: string, hasForkMarks = false): Surface {
  return defineSurface(color, (context, area) => {
    const patches = drawAcrossArea(context, area, 190, (point, index) =>
      drawSoftDot(
        context,
        point,
        sampleNumber(context, 6, 15),
        index % 3 ? browning : lightenColor(color, 0.8),
        sampleNumber(context, 0.25, 0.7),
      ),
    );
    const blisters = drawAcrossArea(context, area, 300, (point) =>
      drawSoftDot(
        context,
        point,
        sampleNumber(context, 1.8, 4.6),
        darkenColor(browning, 0.5),
        0.85,
      ),
    );
    const forkPath = drawRepeated(
      hasForkMarks ? Math.ceil(area.radiusY / 3.5) : 0,
      (index) => `M${-area.radiusX - 8} ${index * 7 - area.radiusY}q10 -4 20 0${'t20 0'.repeat(9)}`,
    );
    const forkMarks =
      drawSoftStroke(forkPath, browning, 3, 0.9) +
      shiftTowardsLight(context, 2, drawStroke(forkPath, lightenColor(color, 0.7), 1.6, 0.7));
    return drawSolid(
      context,
      area,
      { color, edge: browning, roundness: 0.25, height: 1.2 },
      patches + forkMarks + blisters,
    );
  });
}

function defineDrizzle(color: string, width: number): Surface {
  return defineSurface(color, (context, { radiusX, radiusY }) => {
    const turnCount = Math.max(4, Math.round(radiusX / 5.5));
    const turns = drawRepeated(turnCount, (index) => {
      const position = (2 * (index + 1)) / (turnCount + 1) - 1;
      const y =
        (index % 2 ? 1 : -1) *
        radiusY *
        Math.sqrt(1 - position ** 2) *
        sampleNumber(context, 0.8, 1);
      const x = position * radiusX + y * 0.3;
      return `S${x - 5} ${y} ${x} ${y}`;
    });
    return drawTube(context, `M${-radiusX * 0.9} 0${turns}`, color, width);
  });
}

function defineDusting(color: string): Surface {
  return defineSurface(
    color,
    (context, area) =>
      drawAcrossArea(context, area, 160, (point) =>
        drawSoftDot(context, point, sampleNumber(context, 4, 9), color, 0.35),
      ) +
      drawAcrossArea(context, area, 30, (point) =>
        drawDot(point, sampleNumber(context, 0.35, 0.8), color, 0.75),
      ),
  );
}

function definePowder(color: string): Surface {
  return defineSurface(color, (context, area) =>
    drawSolid(
      context,
      area,
      { color, roundness: 0.8 },
      drawAcrossArea(context, area, 60, (point, index) =>
        drawDot(point, 1.2, index % 2 ? darkenColor(color, 0.4) : lightenColor(color, 0.4)),
      ),
    ),
  );
}

const PASTRY = '#E2AC5A';
const CUT_COLOR = '#6A3410';
const CREAM = '#FFFBEE';

export const TOPPING_PARTS: PartLibrary = {
  'cheese-crust': defineCrust('#FBDA7C', '#D2822A'),
  'mash-crust': defineCrust('#FAE2A0', '#D8963A', true),
  'egg-crust': defineCrust('#FDDC6A', '#E6A63C'),
  'cheesecake-crust': defineCrust('#FCF0C8', '#ECCA84'),
  'cake-crust': defineCrust('#E2AC5C', '#B8722C'),
  pastry: defineSurface(PASTRY, (context, area) => {
    const flutes = area.outline.map(
      (point) => `M${formatPoint(point)}L${formatPoint({ x: point.x * 0.88, y: point.y * 0.88 })}`,
    );
    return drawSolid(
      context,
      area,
      { color: PASTRY, browning: '#C4802E', edge: '#C07A2A', roundness: 0.3 },
      drawSoftStroke(flutes.join(''), '#96541A', 3, 0.7),
    );
  }),
  'pizza-base': defineCrust('#F0CE8A', '#CE9040'),
  'wedge-cuts': defineSurface(CUT_COLOR, (context, area) => {
    const path = drawRepeated(
      8,
      (index) => `M0 0L${formatPoint(createPolarPoint(index * 45 + 12, area.radiusX * 1.5))}`,
    );
    return clipToPath(context, area.path, drawSoftStroke(path, CUT_COLOR, 2.2, 0.9));
  }),
  'grid-cuts': defineSurface(CUT_COLOR, (context, { path, radiusX, radiusY }) => {
    const cuts = `M${-radiusX / 3} ${-radiusY}V${radiusY}M${radiusX / 3} ${-radiusY}V${radiusY}M${-radiusX} 0H${radiusX}`;
    return clipToPath(context, path, drawSoftStroke(cuts, CUT_COLOR, 2.2, 0.9));
  }),
  'cream-swirl': defineSurface(CREAM, (context, { radiusX }) =>
    drawRepeated(4, (index) => {
      const path = createArcPath(
        radiusX * (0.2 + index * 0.24),
        index * 130,
        sampleNumber(context, 170, 250),
        ORIGIN,
      );
      return (
        drawSoftStroke(path, CREAM, 7 - index, 1) + drawStroke(path, CREAM, 3.4 - index * 0.6, 0.9)
      );
    }),
  ),
  'cream-drizzle': defineDrizzle(CREAM, 2.2),
  'honey-drizzle': defineDrizzle('#EDAA2A', 1.8),
  'peanut-drizzle': defineDrizzle('#CE8E44', 2.4),
  'dark-drizzle': defineDrizzle('#54290F', 1.8),
  'cinnamon-dusting': defineDusting('#9C5624'),
  'paprika-dusting': defineDusting('#C8401A'),
  straw: definePiece(
    20,
    (context) =>
      drawTube(context, 'M-34 0H34', '#FFFFFF', 7) +
      drawStroke(
        drawRepeated(6, (index) => `M${index * 11 - 29} 2l4 -4`),
        '#D2322C',
        3,
      ),
  ),
  'brand-mark': definePiece(40, drawPlateEmblem),
  'white-powder': definePowder('#FCF9F0'),
  'beige-powder': definePowder('#DDC296'),
  'yellow-powder': definePowder('#EBAE20'),
  'red-powder': definePowder('#C8401A'),
  'tan-powder': definePowder('#B8803C'),
  'brown-powder': definePowder('#74422A'),
  'green-powder': definePowder('#76863C'),
  'black-powder': definePowder('#443830'),
};
