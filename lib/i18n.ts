import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { type Catalogue, CATALOGUES } from '@/locales/catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Catalogue;
  }
}

/** `localeTag` selects the catalogue by its language and formats numbers by its region. */
export function createI18n(localeTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: localeTag,
    fallbackLng: 'en',
    resources: CATALOGUES,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text as text; code that builds HTML escapes for itself.
    interpolation: { escapeValue: false },
  });
  return instance;
}
