import { defineTranslations } from './define-translations';

export const plan = defineTranslations({
  en: {},
  da: {},
});
