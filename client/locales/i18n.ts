import type { Language } from '@sparegryde/domain/schemas/common';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues';
import { initReactI18next } from 'react-i18next';
import { usePreferencesStore } from '../stores/preferences-store';
import { about } from './about';
import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { deals } from './deals';
import { dish } from './dish';
import { errors } from './errors';
import { household } from './household';
import { labels } from './labels';
import { me } from './me';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { plan } from './plan';
import { prep } from './prep';
import { reasons } from './reasons';
import { settings } from './settings';
import { shop } from './shop';

const NAMESPACES = {
  about,
  account,
  auth,
  common,
  deals,
  dish,
  errors,
  household,
  labels,
  me,
  onboarding,
  paywall,
  plan,
  prep,
  reasons,
  settings,
  shop,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };
  }
}

function getPreferredLanguage(): Language {
  const { language } = usePreferencesStore.getState();
  if (language !== 'system') return language;
  return getLocales()[0].languageCode === 'da' ? 'da' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getPreferredLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: mapValues(NAMESPACES, 'en'), da: mapValues(NAMESPACES, 'da') },
  initAsync: false,
  // React Native renders no HTML.
  interpolation: { escapeValue: false },
});

export function applyPreferredLanguage(): void {
  const language = getPreferredLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

usePreferencesStore.subscribe(applyPreferredLanguage);
