import { expect, test } from 'vitest';
import { dishArtworkSchema } from '../schema';
import { drawDish } from './dish';

const artwork = dishArtworkSchema.parse({
  vessel: 'bowl',
  tint: 'mint',
  napkin: 'striped',
  props: ['pea'],
  layers: [
    { surface: 'yellow-curry' },
    { surface: 'rice', region: 'left' },
    { pieces: ['pea'], count: 20 },
  ],
});

test('drawDish returns the same document when the seed is the same', () => {
  expect(drawDish(artwork, 'curry')).toBe(drawDish(artwork, 'curry'));
});

test('drawDish returns another document when the seed differs', () => {
  expect(drawDish(artwork, 'curry')).not.toBe(drawDish(artwork, 'stew'));
});
