export const INGREDIENT_ICONS = new Map<string, number>([]);
export const CATEGORY_ICONS = {
  'meat-fish': require('./category-meat-fish.webp'),
  produce: require('./category-produce.webp'),
  dairy: require('./category-dairy.webp'),
  bread: require('./category-bread.webp'),
  pantry: require('./category-pantry.webp'),
  'cold-cuts': require('./category-cold-cuts.webp'),
  'ready-meals': require('./category-ready-meals.webp'),
  'sweets-snacks': require('./category-sweets-snacks.webp'),
  drinks: require('./category-drinks.webp'),
  household: require('./category-household.webp'),
  other: require('./category-other.webp'),
};
