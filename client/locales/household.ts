import { defineTranslations } from './define-translations';

export const household = defineTranslations({
  en: {},
  da: {},
});
