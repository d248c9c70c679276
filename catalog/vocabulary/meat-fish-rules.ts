import type { ProductRule } from './types';

const COLD_CUT_MAX_G = 160;

/** A name with only a species has the head "kød": "kyllingefilet" is kød, chicken and fillet. */
export const MEAT_FISH_RULES: readonly ProductRule[] = [
  { terms: 'kød', ingredientId: 'minced-beef', requires: ['chopped', 'beef'], excludes: ['green'] },
  { terms: 'kød', ingredientId: 'minced-pork', requires: ['chopped', 'pork'], excludes: ['green'] },
  { terms: 'kød', ingredientId: 'minced-pork-veal', requires: ['chopped', 'pork', 'veal'] },
  { terms: 'kød bryst lår', ingredientId: 'minced-chicken', requires: ['chopped', 'chicken'] },
  { terms: 'fars', ingredientId: 'minced-beef', requires: ['beef'] },
  { terms: 'fars', ingredientId: 'minced-chicken', requires: ['chicken'] },

  { terms: 'kød', ingredientId: 'chicken-thigh', requires: ['chicken', 'leg'] },
  // Frozen schnitzels are breaded, and frozen strips are cooked.
  {
    terms: 'schnitzel schnitzler',
    ingredientId: 'chicken-breast',
    requires: ['chicken'],
    excludes: ['frozen'],
  },
  {
    terms: 'bryst inderfilet',
    ingredientId: 'chicken-breast',
    requires: ['chicken'],
    excludes: ['amongColdCuts', 'sliced'],
    minPackG: COLD_CUT_MAX_G,
  },
  {
    terms: 'kød',
    ingredientId: 'chicken-breast',
    requires: ['chicken', 'fillet'],
    minPackG: COLD_CUT_MAX_G,
  },
  {
    terms: 'kød',
    ingredientId: 'chicken-breast',
    requires: ['chicken', 'diced'],
    excludes: ['frozen'],
    minPackG: 220,
  },
  {
    terms: 'lår lårmix lårsteak lårsteaks',
    ingredientId: 'chicken-thigh',
    requires: ['chicken'],
  },
  { terms: 'drumstick drumsticks', ingredientId: 'chicken-thigh', allows: ['chicken'] },
  {
    terms: 'kød',
    ingredientId: 'whole-chicken',
    requires: ['chicken', 'whole'],
    excludes: ['fillet', 'diced'],
  },
  {
    terms: 'kød',
    ingredientId: 'whole-chicken',
    requires: ['chicken'],
    excludes: ['assorted', 'fillet', 'diced', 'unknownEnding'],
    minPackG: 1000,
  },
  {
    terms: 'bryst inderfilet schnitzel schnitzler mørbrad',
    ingredientId: 'turkey-breast',
    requires: ['turkey'],
    excludes: ['amongColdCuts', 'sliced', 'chopped'],
    minPackG: COLD_CUT_MAX_G,
  },
  {
    terms: 'kød',
    ingredientId: 'turkey-breast',
    requires: ['turkey', 'fillet'],
    excludes: ['leg'],
    minPackG: COLD_CUT_MAX_G,
  },
  {
    terms: 'kød',
    ingredientId: 'turkey-breast',
    requires: ['turkey', 'diced'],
    excludes: ['leg'],
    minPackG: 220,
  },
  {
    terms: 'bryst',
    ingredientId: 'duck-breast',
    requires: ['duck'],
    excludes: ['sliced', 'amongColdCuts'],
  },
  { terms: 'lår', ingredientId: 'duck-leg', requires: ['duck'] },

  {
    terms: 'mørbrad mørbradbøf',
    ingredientId: 'pork-tenderloin',
    requires: ['pork'],
    minPackG: COLD_CUT_MAX_G,
  },
  // Without a species, only the price tells pork tenderloin from beef.
  {
    terms: 'mørbrad mørbradbøf',
    ingredientId: 'pork-tenderloin',
    excludes: ['expensive'],
    minPackG: COLD_CUT_MAX_G,
  },
  { terms: 'kotelet', ingredientId: 'pork-chop', allows: ['pork'] },
  {
    terms:
      'flæskesteg ribbensteg ribbenssteg kamsteg svinekam grisekam kam nakke nakkesteg nakkekam',
    ingredientId: 'pork-roast',
    allows: ['pork', 'salted'],
    excludes: ['sliced', 'diced'],
    minPackG: 300,
  },
  { terms: 'stegeflæsk', ingredientId: 'pork-belly-sliced', allows: ['pork', 'salted'] },
  { terms: 'kød', ingredientId: 'pork-belly-sliced', requires: ['pork', 'sliced'], minPackG: 220 },
  { terms: 'kød skinke', ingredientId: 'diced-pork', requires: ['pork', 'diced'], minPackG: 280 },

  { terms: 'kød', ingredientId: 'diced-beef', requires: ['beef', 'diced'] },
  { terms: 'tykkam bov grydesteg bankekød', ingredientId: 'diced-beef', requires: ['beef'] },
  {
    terms: 'bøf bøffer medaljon mørbradbøf mignon',
    ingredientId: 'beef-steak',
    requires: ['beef'],
    excludes: ['chopped'],
  },
  {
    terms: `steak steaks entrecote entrecotes ribeye ribeyes striploin sirloin rumpsteak flanksteak flankesteak flatiron flapmeat bavette
      tbone tbonesteak tomahawk cotedeboeuf ribeyesteak ribeyesteaks ribeyebøf
      engelskbøf engelskebøffer tournedos chateaubriand filetmignon porterhouse
      striploinsteak sirloinsteak flatironsteak tomahawksteak entrecotebøf`,
    ingredientId: 'beef-steak',
    allows: ['beef'],
  },
  {
    terms: 'culotte cuvette roastbeef culottesteg cuvettesteg picanha',
    ingredientId: 'beef-roast',
    allows: ['beef'],
    excludes: ['amongColdCuts'],
    minPackG: 400,
  },
  {
    terms: 'steg tyksteg tyndsteg højreb inderlår',
    ingredientId: 'beef-roast',
    requires: ['beef'],
    minPackG: 400,
  },
  { terms: 'kød', ingredientId: 'beef-roast', requires: ['beef', 'fillet'], minPackG: 400 },

  {
    terms: 'kød steak steaks kotelet',
    ingredientId: 'salmon',
    requires: ['salmon'],
    allows: ['otherFish'],
    excludes: ['sliced', 'unknownEnding'],
    minPackG: 250,
  },
  {
    terms: 'kød',
    ingredientId: 'salmon',
    requires: ['salmon', 'fillet'],
    allows: ['otherFish'],
    excludes: ['sliced'],
    minPackG: 100,
  },
  { terms: 'kød', ingredientId: 'white-fish', requires: ['whiteFish'], allows: ['otherFish'] },
  { terms: 'reje', ingredientId: 'prawns', allows: ['shellfish', 'cooked'] },
  { terms: 'musling', ingredientId: 'mussels' },
  { terms: 'medister medisterpølse', ingredientId: 'medister', allows: ['pork', 'seasoned'] },
];
