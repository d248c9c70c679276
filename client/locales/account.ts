import { defineTranslations } from './define-translations';

export const account = defineTranslations({
  en: {},
  da: {},
});
