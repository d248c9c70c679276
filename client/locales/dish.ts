import { defineTranslations } from './define-translations';

export const dish = defineTranslations({
  en: {},
  da: {},
});
