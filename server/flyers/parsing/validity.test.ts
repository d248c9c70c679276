import { expect, test } from 'vitest';
import { parseRow } from '../testing/flyer-row-builder';

test.each([
  ['Gælder kun 20. nov.', '2026-11-20', '2026-11-20'],
  ['KUN onsdag og torsdag 18.-19. november', '2026-11-18', '2026-11-19'],
  ['Tirsdag d. 17/11 - onsdag d. 23/12', '2026-11-17', '2026-11-20'],
  ['Gælder fra 1. november til og med 16. november', '2026-11-14', '2026-11-16'],
  ['Sælges fra torsdag d. 19/11', '2026-11-19', '2026-11-20'],
  ['Gælder til og med den 17. november', '2026-11-14', '2026-11-17'],
  ['Gælder mandag-onsdag', '2026-11-16', '2026-11-18'],
  ['Kun søndag', '2026-11-15', '2026-11-15'],
  ['FREDAG', '2026-11-20', '2026-11-20'],
  ['God til mortensaften tirsdag d. 17. november', '2026-11-14', '2026-11-20'],
  ['Fredagsslik', '2026-11-14', '2026-11-20'],
  ['Gælder kun 31. november', '2026-11-14', '2026-11-20'],
])(
  'parseOffers reads "%s" in a flyer of 14–20 November as %s to %s',
  (description, validFrom, validTo) => {
    expect(parseRow({ description })).toMatchObject([{ validFrom, validTo, needsReview: false }]);
  },
);

test('parseOffers takes the next year for a January date in a December flyer', () => {
  const offers = parseRow({
    description: 'Gælder kun 2. jan.',
    validFrom: '2026-12-27',
    validTo: '2027-01-02',
  });
  expect(offers).toMatchObject([{ validFrom: '2027-01-02', validTo: '2027-01-02' }]);
});

test('parseOffers sets needsReview when the stated day is outside the flyer', () => {
  expect(parseRow({ description: 'Gælder kun 27. nov.' })).toMatchObject([{ needsReview: true }]);
});
