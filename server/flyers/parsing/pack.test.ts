import { expect, test } from 'vitest';
import { createSizeFields, parseRow } from '../testing/flyer-row-builder';

const UNKNOWN_SIZE = createSizeFields(1, 'pcs');

test('parseOffers takes the lower bound of a size range', () => {
  const offers = parseRow({
    heading: 'Kyllingebryst- eller lårfilet',
    description: '800-950 g',
    priceOre: 6500,
    ...createSizeFields(800, 'g', 950),
  });
  expect(offers).toMatchObject([
    { ingredientId: 'chicken-breast', packSize: 800, needsReview: false },
    { ingredientId: 'chicken-thigh', packSize: 800, needsReview: false },
  ]);
});

test('parseOffers converts kilograms to grams', () => {
  expect(parseRow({ priceOre: 7900, ...createSizeFields(1.1, 'kg') })).toMatchObject([
    { packSize: 1100, unit: 'g' },
  ]);
});

test('parseOffers takes the multipack in the text when the unit price confirms it', () => {
  const offers = parseRow({
    heading: 'Hakkede tomater',
    description: '3 x 400 g. Kg-pris 12,50',
    priceOre: 1500,
  });
  expect(offers).toMatchObject([
    { ingredientId: 'canned-tomatoes', packSize: 1200, needsReview: false },
  ]);
});

test('parseOffers ignores pieceCount when the unit price shows that the size is the total', () => {
  const offers = parseRow({
    heading: 'Ribeye',
    description: 'Kg pris 300,00',
    priceOre: 12_000,
    pieceCount: 2,
  });
  expect(offers).toMatchObject([{ packSize: 400, needsReview: false }]);
});

test('parseOffers sums a multi-buy and ignores its price per bag', () => {
  const offers = parseRow({
    heading: 'Pasta',
    description: '2 poser. Pr. pose op til 11,95',
    priceOre: 1600,
    pieceCount: 2,
    ...createSizeFields(500, 'g'),
  });
  expect(offers).toMatchObject([{ packSize: 1000, priceOre: 1600, needsReview: false }]);
});

test('parseOffers takes the drained weight', () => {
  const offers = parseRow({
    heading: 'Rejer i lage',
    description: '150/300 g',
    priceOre: 3000,
    ...createSizeFields(150, 'g', 300),
  });
  expect(offers).toMatchObject([{ ingredientId: 'prawns', packSize: 150 }]);
});

test('parseOffers counts fruit that is sold by the piece', () => {
  const offers = parseRow({
    heading: 'Frugtmarked',
    description: 'Æble, pære eller banan',
    priceOre: 2000,
    pieceCount: 10,
    ...UNKNOWN_SIZE,
  });
  expect(offers).toMatchObject(
    ['apple', 'pear', 'banana'].map((ingredientId) => ({
      ingredientId,
      packSize: 10,
      unit: 'pcs',
      needsReview: false,
    })),
  );
});

test('parseOffers gives each product the size in its own unit when the fields say 1 pcs', () => {
  const offers = parseRow({
    heading: 'Fløde eller smør',
    description: '500 ml/200 g',
    priceOre: 1400,
    ...UNKNOWN_SIZE,
  });
  expect(offers).toMatchObject([
    { ingredientId: 'cream', packSize: 500, unit: 'ml', needsReview: false },
    { ingredientId: 'butter', packSize: 200, unit: 'g', needsReview: false },
  ]);
});

test.each([
  ['heading', '500 g hakket grisekød eller 1,4 kg hel kylling', ''],
  [
    'description',
    'Hakket grisekød eller hel kylling',
    '500 g hakket grisekød eller 1400 g hel kylling',
  ],
])(
  'parseOffers gives each product the size beside its name in the %s',
  (_, heading, description) => {
    expect(parseRow({ heading, description, ...createSizeFields(500, 'g', 1400) })).toMatchObject([
      { packSize: 500 },
      { packSize: 1400 },
    ]);
  },
);

test('parseOffers derives an unknown size from the unit price', () => {
  expect(parseRow({ description: 'Pr. kg 70,00', ...UNKNOWN_SIZE })).toMatchObject([
    { packSize: 500, unit: 'g', needsReview: false },
  ]);
});

test('parseOffers does not read the first letter of a Danish word as a unit', () => {
  const offers = parseRow({ heading: 'Kyllingelår', description: '6 lår. 900 g', ...UNKNOWN_SIZE });
  expect(offers).toMatchObject([{ packSize: 900, unit: 'g' }]);
});

test('parseOffers trusts 1 pcs for a vegetable that is sold singly', () => {
  expect(parseRow({ heading: 'Agurk', priceOre: 700, ...UNKNOWN_SIZE })).toMatchObject([
    { packSize: 1, unit: 'pcs', needsReview: false },
  ]);
});

test.each([
  ['the unit price contradicts every size', { description: '400 g. Pr. kg 120,00' }],
  ['a unit price with its label last contradicts the size', { description: '120.00 pr. kg' }],
  ['meat has no size', { heading: 'Kyllingebryst', ...UNKNOWN_SIZE }],
  [
    'one piece is a bunch of fruit',
    { heading: 'Bananer', description: '1 bundt', priceOre: 1200, ...UNKNOWN_SIZE },
  ],
  ['the ingredient has no weight per piece', createSizeFields(4, 'pcs')],
  ['the price per kg is implausibly low', createSizeFields(400, 'kg')],
  ['the price per kg is implausibly high', createSizeFields(4, 'g')],
])('parseOffers sets needsReview when %s', (_, overrides) => {
  expect(parseRow(overrides)).toMatchObject([{ needsReview: true }]);
});

test('parseOffers accepts a loss leader when the unit price confirms it', () => {
  const offers = parseRow({
    heading: 'Flæskesteg',
    description: 'Pr. ½ kg. Pr. kg 13,00',
    priceOre: 650,
    ...createSizeFields(500, 'g'),
  });
  expect(offers).toMatchObject([{ needsReview: false }]);
});

test('parseOffers accepts a unit price that belongs to the largest variant', () => {
  expect(
    parseRow({ description: 'Kg-pris 70,00', ...createSizeFields(400, 'g', 500) }),
  ).toMatchObject([{ packSize: 400, needsReview: false }]);
});

test.each([
  ['Lakseside', 'Pr. ½ kg. Pr. kg 150,00', 7500, 500],
  ['Ingefær', 'Pr. 100 g', 500, 100],
  ['Nakkefilet', 'Pr. kg', 5900, 1000],
  ['Flæskesteg', 'Kg-pris 60,00', 3000, 500],
])('parseOffers sets soldByWeight for "%s; %s"', (heading, description, priceOre, packSize) => {
  expect(
    parseRow({ heading, description, priceOre, ...createSizeFields(packSize, 'g') }),
  ).toMatchObject([{ soldByWeight: true, packSize, needsReview: false }]);
});

test('parseOffers does not set soldByWeight for a stated pack of 500 g', () => {
  const offers = parseRow({
    heading: 'Svinemørbrad',
    description: '500 g. Pr. kg 70,00',
    ...createSizeFields(500, 'g'),
  });
  expect(offers).toMatchObject([{ soldByWeight: false }]);
});

test('parseOffers sets needsReview when pieceCount is 2 and the text prices one pack', () => {
  expect(parseRow({ description: '400 g. Pr. bakke', pieceCount: 2 })).toMatchObject([
    { needsReview: true },
  ]);
});

test('parseOffers sets needsReview when 1 pcs is an abbreviated tray of fruit', () => {
  expect(
    parseRow({
      heading: 'Pærer',
      description: 'Pr. bk. 12,00',
      priceOre: 1200,
      ...createSizeFields(1, 'pcs'),
    }),
  ).toMatchObject([{ needsReview: true }]);
});
