import { defineTranslations } from './define-translations';

export const onboarding = defineTranslations({
  en: {},
  da: {},
});
