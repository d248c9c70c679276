import { useMemo } from 'react';
import { createDateFormat, type DateFormat } from '../locales/date-format';
import { useLanguage } from './use-language';

export function useDateFormat(): DateFormat {
  const language = useLanguage();
  return useMemo(() => createDateFormat(language), [language]);
}
