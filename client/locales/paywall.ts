import { defineTranslations } from './define-translations';

export const paywall = defineTranslations({
  en: {},
  da: {},
});
