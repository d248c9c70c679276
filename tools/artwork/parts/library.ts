import { BAKED_PARTS } from './baked';
import { BREAD_PARTS } from './bread';
import { DAIRY_PARTS } from './dairy';
import { FRUIT_PARTS } from './fruit';
import { GRAIN_PARTS } from './grains';
import { LEAF_PARTS } from './leaves';
import { LEGUME_AND_NUT_PARTS } from './legumes';
import { MEAT_PARTS } from './meat';
import { ONION_PARTS } from './onions';
import { PACKAGING_PARTS } from './packaging';
import type { Part, Piece, Surface } from './part';
import { PASTA_PARTS } from './pasta';
import { POULTRY_PARTS } from './poultry';
import { PRODUCE_PARTS } from './produce';
import { ROOT_PARTS } from './roots';
import { SAUCE_PARTS } from './sauces';
import { SEAFOOD_PARTS } from './seafood';
import { TOPPING_PARTS } from './toppings';
import { VEGETABLE_PARTS } from './vegetables';

export const PARTS: ReadonlyMap<string, Part> = new Map(
  [
    BAKED_PARTS,
    BREAD_PARTS,
    DAIRY_PARTS,
    FRUIT_PARTS,
    GRAIN_PARTS,
    LEAF_PARTS,
    LEGUME_AND_NUT_PARTS,
    MEAT_PARTS,
    ONION_PARTS,
    PACKAGING_PARTS,
    PASTA_PARTS,
    POULTRY_PARTS,
    PRODUCE_PARTS,
    ROOT_PARTS,
    SAUCE_PARTS,
    SEAFOOD_PARTS,
    TOPPING_PARTS,
    VEGETABLE_PARTS,
  ].flatMap((library) => Object.entries(library)),
);

export function getPiece(name: string): Piece {
  const part = PARTS.get(name);
  if (part?.kind !== 'piece') throw new Error(`name must identify a piece, received ${name}`);
  return part;
}

export function getSurface(name: string): Surface {
  const part = PARTS.get(name);
  if (part?.kind !== 'surface') throw new Error(`name must identify a surface, received ${name}`);
  return part;
}
