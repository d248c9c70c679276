export const DISH_IMAGES = new Map<string, number>([]);
export const FALLBACK_DISH_IMAGES = {
  breakfast: require('./fallback-breakfast.webp'),
  lunch: require('./fallback-lunch.webp'),
  dinner: require('./fallback-dinner.webp'),
  snack: require('./fallback-snack.webp'),
  dessert: require('./fallback-dessert.webp'),
};
