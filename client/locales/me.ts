import { defineTranslations } from './define-translations';

export const me = defineTranslations({
  en: {},
  da: {},
});
