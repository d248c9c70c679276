import { measureArea, scatterPoints, type Area } from '../drawing/area';
import { darkenColor, lightenColor } from '../drawing/color';
import { drawRepeated, sampleNumber, type DrawContext } from '../drawing/context';
import { createArcPath, type Point } from '../drawing/geometry';
import {
  drawDot,
  drawSoftDot,
  drawSoftStroke,
  drawStroke,
  shiftTowardsLight,
  WHITE,
} from '../drawing/primitives';
import { drawSolid } from '../drawing/solid';
import { defineSurface, type PartLibrary, type Surface } from './part';

/** Draws one mark for each `areaPerMark` square units of the area. */
export function drawAcrossArea(
  context: DrawContext,
  area: Area,
  areaPerMark: number,
  drawMark: (point: Point, index: number) => string,
): string {
  return scatterPoints(context, area, measureArea(area) / areaPerMark, 2)
    .map(drawMark)
    .join('');
}

function drawMottling(context: DrawContext, area: Area, color: string): string {
  return drawAcrossArea(context, area, 380, (point, index) =>
    drawSoftDot(
      context,
      point,
      sampleNumber(context, 7, 17),
      index % 2 ? lightenColor(color, 0.45) : darkenColor(color, 0.3),
      0.5,
    ),
  );
}

/** Draws a ridge that a spoon has left, with a lit and a shaded side. */
function drawRidge(context: DrawContext, path: string, color: string, strength: number): string {
  return (
    shiftTowardsLight(
      context,
      -1.3,
      drawSoftStroke(path, darkenColor(color, 0.7), 5, 0.6 * strength),
    ) +
    shiftTowardsLight(
      context,
      1,
      drawSoftStroke(path, lightenColor(color, 0.85), 3.4, 0.9 * strength),
    )
  );
}

function drawSwirl(context: DrawContext, area: Area, color: string, strength: number): string {
  const radius = Math.min(area.radiusX, area.radiusY);
  const path = drawRepeated(4, (index) =>
    createArcPath(
      radius * (0.22 + index * 0.19),
      sampleNumber(context, 0, 360),
      sampleNumber(context, 100, 190),
    ),
  );
  return drawRidge(context, path, color, strength);
}

/** Defines a glossy liquid. `dropletColor` adds drops of fat, or specks of herb or spice. */
function defineSauce(color: string, dropletColor?: string): Surface {
  return defineSurface(color, (context, area) => {
    const droplets = dropletColor
      ? drawAcrossArea(context, area, 130, (point) =>
          drawDot(point, sampleNumber(context, 0.5, 1.5), dropletColor, 0.7),
        )
      : '';
    const glints = drawAcrossArea(context, area, 900, (point) =>
      drawStroke(createArcPath(5, context.lightAngle - 25, 50, point), WHITE, 0.9, 0.35),
    );
    const details =
      drawMottling(context, area, color) + drawSwirl(context, area, color, 0.4) + droplets + glints;
    return drawSolid(
      context,
      area,
      { color, roundness: 0.25, height: 0.7, edge: darkenColor(color, 0.25) },
      details,
    );
  });
}

/** Defines a thick, smooth mass that keeps the trace of a spoon. */
function defineCream(color: string, specks?: string): Surface {
  return defineSurface(color, (context, area) =>
    drawSolid(
      context,
      area,
      { color, specks, roundness: 0.3, height: 1.4 },
      drawSwirl(context, area, color, 0.9),
    ),
  );
}

/** Defines a lumpy mass. `grainColor` adds soft grains, as in porridge. */
function defineMash(color: string, grainColor?: string): Surface {
  return defineSurface(color, (context, area) => {
    const ridges = drawAcrossArea(context, area, 260, (point) =>
      createArcPath(sampleNumber(context, 6, 13), sampleNumber(context, 0, 360), 110, point),
    );
    const grains = grainColor
      ? drawAcrossArea(context, area, 42, (point) =>
          createArcPath(3, sampleNumber(context, 0, 360), 45, point),
        )
      : '';
    const grainMarkup = grainColor
      ? shiftTowardsLight(context, -0.6, drawStroke(grains, darkenColor(color, 0.6), 2.6, 0.4)) +
        drawStroke(grains, grainColor, 2.6)
      : '';
    return drawSolid(
      context,
      area,
      { color, roundness: 0.45 },
      drawRidge(context, ridges, color, grainColor ? 0.5 : 0.9) + grainMarkup,
    );
  });
}

export const SAUCE_PARTS: PartLibrary = {
  'tomato-sauce': defineSauce('#D2401E', '#F07A34'),
  'meat-sauce': defineSauce('#B43A1A', '#7A2C12'),
  'chili-sauce': defineSauce('#BA3A18', '#DC6222'),
  'paprika-sauce': defineSauce('#EC9256', '#CE5422'),
  'orange-curry': defineSauce('#E8802A', '#C8461A'),
  'yellow-curry': defineSauce('#EEB232', '#D4841A'),
  'coconut-curry': defineSauce('#F4BC62', '#E26A22'),
  'green-curry': defineSauce('#5C9034', '#386E24'),
  'peanut-sauce': defineSauce('#CE8642', '#B0501E'),
  gravy: defineSauce('#AA6C34'),
  'cream-gravy': defineSauce('#CCA070', '#94643A'),
  'soy-glaze': defineSauce('#94501E'),
  'white-sauce': defineSauce('#FBF0D4'),
  'herb-sauce': defineSauce('#FAF2D8', '#3F8E2E'),
  'mustard-sauce': defineSauce('#F4DA8A', '#A87426'),
  'cheese-sauce': defineSauce('#FBD772'),
  broth: defineSauce('#F2C460', '#FCE496'),
  'pea-soup': defineSauce('#ECBE4C', '#F8DC84'),
  'leek-soup': defineSauce('#E8E2A0', '#A8BE5C'),
  'pumpkin-soup': defineSauce('#F69A26'),
  'beetroot-soup': defineSauce('#A01C3C', '#DA5440'),
  'berry-compote': defineSauce('#B01E3E', '#701434'),
  'rhubarb-compote': defineSauce('#E8767C', '#F8B8A8'),
  'apple-compote': defineMash('#E8C670'),
  milk: defineSauce('#FFFCF4'),
  oil: defineSauce('#E6C444'),
  yoghurt: defineCream('#FFFCF5'),
  'herb-yoghurt': defineCream('#FBFBEC', '#4C9A38'),
  'vanilla-cream': defineCream('#FCEEC2', '#8A7050'),
  'berry-cream': defineCream('#EE9AB0', '#C23A62'),
  'mango-cream': defineCream('#FFC23E'),
  'cocoa-cream': defineCream('#7E4C30'),
  'green-smoothie': defineCream('#9CC65C', '#5A9434'),
  pesto: defineMash('#6C9832', '#42742A'),
  hummus: defineCream('#EBCE92'),
  'peanut-butter': defineCream('#CE8E44'),
  'curry-dressing': defineCream('#F4D264'),
  'mashed-potato': defineMash('#FAE4A0'),
  'white-mash': defineMash('#FAF0D4'),
  'avocado-mash': defineMash('#A9C85A'),
  porridge: defineMash('#EEDCB4', '#F8ECCE'),
  'rice-porridge': defineMash('#F8F0DC', '#FFFDF6'),
  'rye-porridge': defineMash('#7A4C2C', '#8E5E38'),
  'chia-pudding': defineCream('#F2EAD8', '#4A4440'),
  dal: defineMash('#EBA232', '#F6C45C'),
};
