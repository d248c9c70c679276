import type { ProductRule } from './types';

const FIRM_CHEESE_TERMS = `danbo havarti flødehavarti gouda edam edamer tilsiter elbo maribo
  samsøost cheddar cheddarost goudaost emmentaler emmental maasdam maasdamer leerdammer jarlsberg jarlsbergost emmentalerost havartiost danboost`;

export const DAIRY_RULES: readonly ProductRule[] = [
  { terms: 'æg hønseæg slotsæg buræg helårsæg', ingredientId: 'egg', excludes: ['unknownPrefix'] },
  { terms: 'mælk', ingredientId: 'milk', excludes: ['unknownPrefix'] },
  { terms: 'kærnemælk', ingredientId: 'buttermilk' },
  {
    terms: 'fløde piskefløde madlavningsfløde madfløde',
    ingredientId: 'cream',
    excludes: ['unknownPrefix'],
  },
  { terms: 'fraiche cremefraiche', ingredientId: 'creme-fraiche' },
  { terms: 'skyr', ingredientId: 'skyr' },
  { terms: 'skyr', ingredientId: 'skyr', requires: ['plain'], allows: ['mixed'] },
  { terms: 'yoghurt yogurt yog', ingredientId: 'plain-yoghurt', requires: ['plain'] },
  { terms: 'a38 greekstyle', ingredientId: 'plain-yoghurt' },
  { terms: 'hytteost cottagecheese', ingredientId: 'cottage-cheese' },
  { terms: 'flødeost friskost creamcheese', ingredientId: 'cream-cheese' },
  {
    terms: 'parmesan parmesanost parmesanflage parmigiano reggiano granapadano padano',
    ingredientId: 'parmesan',
  },
  {
    terms: `ost oste mozzarella mozarella mozzarellaost topping ${FIRM_CHEESE_TERMS}`,
    ingredientId: 'grated-cheese',
    requires: ['grated'],
    allows: ['mixed', 'seasoned'],
  },
  { terms: 'pizzatopping pizzaost gratinost ostetopping pastaost', ingredientId: 'grated-cheese' },
  // A fresh mozzarella weighs 125 g; larger bags are grated.
  {
    terms: 'mozzarella mozarella mozzarellaost',
    ingredientId: 'grated-cheese',
    excludes: ['fresh', 'ballSized', 'diced', 'sliced'],
    minPackG: 150,
  },
  {
    terms: 'mozzarella mozarella mozzarellaost bøffelmozzarella minimozzarella mozzarellakugle',
    ingredientId: 'mozzarella',
  },
  { terms: 'feta fetaost salatost salattern hvidost', ingredientId: 'feta', allows: ['mixed'] },
  { terms: 'ost', ingredientId: 'feta', requires: ['brined'] },
  { terms: 'halloumi grillost', ingredientId: 'halloumi' },
  { terms: 'skæreost skiveost osteskive', ingredientId: 'firm-cheese', allows: ['mixed'] },
  { terms: FIRM_CHEESE_TERMS, ingredientId: 'firm-cheese', allows: ['mixed'], excludes: ['diced'] },
  { terms: 'ost', ingredientId: 'firm-cheese', requires: ['sliced'] },
  {
    terms: 'ost oste',
    ingredientId: 'firm-cheese',
    excludes: ['unknownPrefix', 'assorted', 'white'],
    minPackG: 400,
  },
  { terms: 'ricotta', ingredientId: 'ricotta' },
  { terms: 'smør', ingredientId: 'butter', allows: ['salted'], excludes: ['unknownPrefix'] },
  { terms: 'tofu', ingredientId: 'tofu', allows: ['processed'] },
  { terms: 'havredrik', ingredientId: 'oat-drink', allows: ['processed'] },
  { terms: 'gær', ingredientId: 'yeast' },
];
