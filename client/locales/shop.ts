import { defineTranslations } from './define-translations';

export const shop = defineTranslations({
  en: {},
  da: {},
});
