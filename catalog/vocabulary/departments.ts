import type { OfferCategory } from '@sparegryde/domain/schemas/offer';

/** Departments of the chains' own feeds that hold ingredients of one category at most. */
export const EXCLUSIVE_DEPARTMENTS: ReadonlyMap<string, OfferCategory> = new Map([
  ['frugt & grønt', 'produce'],
  ['mejeri', 'dairy'],
  ['ost m.v.', 'dairy'],
  ['slik', 'sweets-snacks'],
  ['drikkevarer', 'drinks'],
  ['husholdning', 'household'],
  ['personlig pleje', 'household'],
  ['baby og småbørn', 'household'],
  ['kiosk', 'other'],
]);
