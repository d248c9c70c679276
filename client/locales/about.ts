import { defineTranslations } from './define-translations';

export const about = defineTranslations({
  en: {},
  da: {},
});
