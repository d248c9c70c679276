import { drawRepeated } from '../drawing/context';
import { createArcPath } from '../drawing/geometry';
import { drawStroke, drawTube } from '../drawing/primitives';
import { createEllipse, createWedge } from '../drawing/shapes';
import { defineDisc, definePiece, defineShapedPiece, defineShred, type PartLibrary } from './part';

/** Onions, and the stalks that are sliced like them. */
export const ONION_PARTS: PartLibrary = {
  'red-onion': defineShred(19, 3.8, '#96306E', 6, '#F2D8EA'),
  'red-onion-ring': definePiece(
    9,
    (context) =>
      drawTube(context, createEllipse(9).path, '#96306E', 2.4) +
      drawStroke(createEllipse(8.2).path, '#F2D8EA', 0.9),
  ),
  'onion-wedge': defineShapedPiece(
    createWedge(12, 6.5),
    { color: '#E2B8CC', skin: ['#82285C', 0.9], browning: '#B4684E' },
    () =>
      drawRepeated(3, (index) =>
        drawStroke(createArcPath(5 + index * 3, 180, 180, { x: 0, y: 7 }), '#96306E', 0.9),
      ),
  ),
  'soft-onion': defineShred(20, 4, '#D08A34', 7, '#F2C878'),
  'spring-onion': defineDisc(3, { color: '#E6F4C2', skin: ['#58AC3A', 1.2], height: 0.7 }),
  leek: defineDisc(7.5, { color: '#EEF2BE', skin: ['#86B846', 1.4] }, () =>
    drawStroke(createEllipse(4.2).path + createEllipse(2).path, '#B4CE6E', 0.8),
  ),
  celery: definePiece(4.6, (context) =>
    drawTube(context, createArcPath(4, 190, 160), '#A8CE66', 3.4),
  ),
  fennel: defineShred(22, 5, '#E8EEBE', 7),
};
