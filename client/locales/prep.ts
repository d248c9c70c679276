import { defineTranslations } from './define-translations';

export const prep = defineTranslations({
  en: {},
  da: {},
});
