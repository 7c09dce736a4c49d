// Hermes may lack Intl.PluralRules, without which i18next treats 0 as plural in French.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { useDeviceSettings } from '@/hooks/use-device-settings';
import { en } from './locales/en';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, fr },
  lng: useDeviceSettings.getState().locale,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only show entities.
  interpolation: { escapeValue: false },
});

useDeviceSettings.subscribe(({ locale }) => {
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
});
