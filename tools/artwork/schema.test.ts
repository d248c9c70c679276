import { expect, test } from 'vitest';
import { dishArtworkSchema } from './schema';

function isValidLayer(layer: object): boolean {
  const artwork = { vessel: 'plate', tint: 'mint', napkin: 'plain', props: [], layers: [layer] };
  return dishArtworkSchema.safeParse(artwork).success;
}

test('dishArtworkSchema accepts a layer of known pieces', () => {
  expect(isValidLayer({ pieces: ['pea'], region: [0, 0, 30], count: 5 })).toBe(true);
});

test('dishArtworkSchema rejects an unknown part name', () => {
  expect(isValidLayer({ pieces: ['peas'] })).toBe(false);
});

test('dishArtworkSchema rejects a piece that is used as a surface', () => {
  expect(isValidLayer({ surface: 'pea' })).toBe(false);
});

test('dishArtworkSchema rejects a misspelled layer key', () => {
  expect(isValidLayer({ pieces: ['pea'], cuont: 5 })).toBe(false);
});
