import { defineTranslations } from './define-translations';

export const deals = defineTranslations({
  en: {},
  da: {},
});
