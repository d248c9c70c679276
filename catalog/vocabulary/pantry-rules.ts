import { RESTRICTING_TRAITS, type ProductRule } from './types';

const PRESERVED = ['dried', 'cooked'] as const;

export const BREAD_RULES: readonly ProductRule[] = [
  { terms: 'rugbrød schwarzbrød', ingredientId: 'rye-bread', allows: ['mixed', 'cooked'] },
  {
    terms:
      'tortilla tortillas wrap wraps tortillawraps tortillapandekage hvedetortilla hvedetortillas',
    ingredientId: 'tortilla',
    allows: ['seasoned'],
    minPackG: 160,
  },
  { terms: 'pita pitabrød', ingredientId: 'pita', allows: ['cooked'] },
  { terms: 'fuldkornsbrød grovbrød', ingredientId: 'wholemeal-bread' },
  { terms: 'burgerbolle', ingredientId: 'burger-bun', allows: ['mixed'] },
  { terms: 'knækbrød', ingredientId: 'crispbread', allows: ['mixed'] },
];

export const PANTRY_RULES: readonly ProductRule[] = [
  {
    terms: 'tun tunfisk',
    ingredientId: 'canned-tuna',
    allows: ['otherFish', 'mixed'],
    excludes: ['frozen', 'accompanied'],
  },
  {
    terms: 'makrel',
    ingredientId: 'canned-mackerel',
    allows: ['mixed'],
    excludes: ['frozen', 'whole', 'accompanied'],
  },
  { terms: 'rogn torskerogn', ingredientId: 'cod-roe', allows: ['whiteFish'] },
  {
    terms: 'tomat',
    ingredientId: 'canned-tomatoes',
    requires: ['chopped'],
    allows: ['mixed'],
  },
  { terms: 'tomat', ingredientId: 'canned-tomatoes', requires: ['canned'] },
  { terms: 'tomat', ingredientId: 'canned-tomatoes', requires: ['canSized'] },
  {
    terms: 'passata polpa pelati tomatpassata tomatpolpa tomatkonserves',
    ingredientId: 'canned-tomatoes',
    allows: ['mixed'],
  },
  { terms: 'tomatpure tomatpuree tomatkoncentrat tomatpasta', ingredientId: 'tomato-paste' },
  { terms: 'kokosmælk', ingredientId: 'coconut-milk' },
  { terms: 'kikært', ingredientId: 'chickpeas', allows: PRESERVED },
  { terms: 'kidney kidneybønne rødebønner', ingredientId: 'kidney-beans', allows: PRESERVED },
  { terms: 'bønne', ingredientId: 'black-beans', requires: ['black'], allows: PRESERVED },
  { terms: 'bønne', ingredientId: 'white-beans', requires: ['white'], allows: PRESERVED },
  {
    terms: 'cannellini cannellinibønne butterbeans',
    ingredientId: 'white-beans',
    allows: PRESERVED,
  },
  {
    terms: 'linser belugalinser puylinser',
    ingredientId: 'lentils',
    allows: PRESERVED,
    excludes: ['unknownPrefix'],
  },
  { terms: 'flækært', ingredientId: 'yellow-split-peas', allows: ['dried'] },
  { terms: 'rødbede', ingredientId: 'pickled-beetroot', allows: ['pickled'] },
  {
    terms: 'agurk drueagurk cornichon cornichons',
    ingredientId: 'pickled-gherkins',
    allows: ['pickled'],
  },
  { terms: 'rødkål ananas peber bønne', ingredientId: null, allows: RESTRICTING_TRAITS },

  { terms: 'havregryn solgryn', ingredientId: 'oats' },
  { terms: 'rugflage', ingredientId: 'rye-flakes' },
  {
    terms: `pasta spaghetti spaghettini penne fusilli farfalle tagliatelle tagliolini fettuccine linguine rigatoni
      pappardelle makaroni macaroni suppehorn pastaskrue pastapenne pastaskal pastasløjfe orzo bucatini conchiglie
      orecchiette casarecce ægpasta æggepasta durumpasta båndpasta`,
    ingredientId: 'pasta',
    allows: ['dried'],
    excludes: ['unknownPrefix'],
  },
  { terms: 'lasagneplade', ingredientId: 'lasagne-sheets' },
  {
    terms:
      'ris jasminris basmatiris basmati risottoris sushiris paellaris arborio parboiled vilderis',
    ingredientId: 'rice',
    // Smaller pouches are precooked.
    minPackG: 300,
  },
  { terms: 'grødris', ingredientId: 'pudding-rice' },
  {
    terms: 'nudler ægnudler æggenudler risnudler glasnudler hvedenudler woknudler',
    ingredientId: 'noodles',
    minPackG: 180,
  },
  { terms: 'bulgur', ingredientId: 'bulgur' },
  { terms: 'couscous', ingredientId: 'couscous' },
  { terms: 'quinoa', ingredientId: 'quinoa' },
  { terms: 'popcornmajs popcornkerne popmajs', ingredientId: 'popcorn-kernels' },
  { terms: 'perlebyg', ingredientId: 'pearl-barley' },
  { terms: 'fuldkornshvedemel grahamsmel fuldkornsmel', ingredientId: 'wholemeal-flour' },
  { terms: 'hvedemel kagehvedemel pizzahvedemel', ingredientId: 'wheat-flour' },
  { terms: 'rasp panko', ingredientId: 'breadcrumbs' },
  { terms: 'sukker', ingredientId: 'sugar', excludes: ['unknownPrefix'] },
  { terms: 'farin', ingredientId: 'brown-sugar' },
  { terms: 'kakaopulver bagekakao', ingredientId: 'cocoa-powder' },
  { terms: 'kokosmel', ingredientId: 'desiccated-coconut' },
  { terms: 'honning blomsterhonning', ingredientId: 'honey', excludes: ['unknownEnding'] },

  { terms: 'rosin', ingredientId: 'raisins', allows: ['dried'] },
  { terms: 'abrikos', ingredientId: 'dried-apricots', requires: ['dried'] },
  { terms: 'sveske', ingredientId: 'prunes', allows: ['dried'] },
  {
    terms: 'mandel mandler mandelflage mandelsplit',
    ingredientId: 'almonds',
    excludes: ['unknownEnding'],
    minPackG: 30,
  },
  { terms: 'valnød valnøddekerne', ingredientId: 'walnuts' },
  { terms: 'hasselnød hasselnøddekerne hasselnøddeflage', ingredientId: 'hazelnuts' },
  { terms: 'cashew cashews cashewnød cashewkerne', ingredientId: 'cashews' },
  { terms: 'peanut peanuts jordnød', ingredientId: 'peanuts', allows: ['salted', 'cooked'] },
  {
    terms: 'peanutbutter peanutsmør jordnøddesmør',
    ingredientId: 'peanut-butter',
    allows: ['breaded'],
  },
  { terms: 'solsikkekerne', ingredientId: 'sunflower-seeds' },
  { terms: 'græskarkerne', ingredientId: 'pumpkin-seeds' },
  { terms: 'sesamfrø', ingredientId: 'sesame-seeds' },
  { terms: 'chiafrø', ingredientId: 'chia-seeds' },

  { terms: 'olivenolie jomfruolie', ingredientId: 'olive-oil' },
  { terms: 'rapsolie rapskimolie', ingredientId: 'rapeseed-oil' },
  { terms: 'sesamolie', ingredientId: 'sesame-oil' },
  { terms: 'balsamico balsamicoeddike', ingredientId: 'balsamic-vinegar' },
  { terms: 'eddike', ingredientId: 'vinegar' },
  { terms: 'tahin tahini', ingredientId: 'tahini' },
  { terms: 'pesto', ingredientId: 'pesto' },
  { terms: 'karrypasta currypaste', ingredientId: 'curry-paste' },
  { terms: 'soja soya sojasauce soyasauce', ingredientId: 'soy-sauce' },
  { terms: 'sennep', ingredientId: 'mustard' },
  { terms: 'mayonnaise mayo', ingredientId: 'mayonnaise', allows: ['processed'] },
  { terms: 'oliven', ingredientId: 'olives' },
  { terms: 'kapers', ingredientId: 'capers' },
];
