import type { Language, LocalizedText } from '@sparegryde/domain/schemas/common';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'da' ? 'da' : 'en';
}

/** Returns a function that selects the current language from a catalog text. */
export function useLocalizedText(): (text: LocalizedText) => string {
  const language = useLanguage();
  return useCallback((text) => text[language], [language]);
}
