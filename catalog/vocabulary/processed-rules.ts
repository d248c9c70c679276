import { RESTRICTING_TRAITS, TREATMENT_TRAITS, type ProductRule } from './types';

const ANY_VARIETY = RESTRICTING_TRAITS;
const ANY_PORK = ['pork', ...TREATMENT_TRAITS] as const;

export const COLD_CUT_RULES: readonly ProductRule[] = [
  { terms: 'bacon', ingredientId: 'bacon', allows: ANY_PORK },
  {
    terms: 'pølser wienerpølse grillpølse frankfurter',
    ingredientId: 'sausages',
    allows: ANY_PORK,
  },
  { terms: 'skinke', ingredientId: 'ham', allows: ANY_PORK },
  { terms: 'salami spegepølse', ingredientId: 'salami', allows: ANY_VARIETY },
  { terms: 'postej leverpostej', ingredientId: 'liver-pate', allows: ANY_PORK },
  { terms: 'kød', ingredientId: 'smoked-salmon', requires: ['salmon', 'smoked'] },
  { terms: 'sild', ingredientId: 'pickled-herring', allows: ANY_VARIETY, excludes: ['frozen'] },
];

export const READY_MEAL_RULES: readonly ProductRule[] = [
  { terms: 'kød', ingredientId: 'breaded-fish', requires: ['breaded', 'otherFish'] },
  { terms: 'kød', ingredientId: 'breaded-fish', requires: ['breaded', 'whiteFish'] },
  { terms: 'kartoffel kartofler', ingredientId: null, allows: ANY_VARIETY },
  { terms: 'fiskepind', ingredientId: 'breaded-fish', allows: ANY_VARIETY },
  { terms: 'nuggets', ingredientId: 'chicken-nuggets', allows: ['chicken', 'breaded'] },
  { terms: 'pizza', ingredientId: 'frozen-pizza', allows: ANY_VARIETY },
];

export const SWEET_RULES: readonly ProductRule[] = [
  {
    terms: 'is flødeis isbæger ispind isvafler',
    ingredientId: 'ice-cream',
    allows: ['mixed', 'salted'],
  },
  { terms: 'chokolade chokoladeplade', ingredientId: 'chocolate', allows: TREATMENT_TRAITS },
  { terms: 'slik slikpose vingummi lakrids', ingredientId: 'sweets', allows: TREATMENT_TRAITS },
  { terms: 'kiks småkage cookies', ingredientId: 'biscuits', allows: TREATMENT_TRAITS },
  { terms: 'chips kartoffelchips', ingredientId: 'crisps', allows: ['salted', 'seasoned'] },
];
