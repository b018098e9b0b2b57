import { isCurrencyCode } from '@/domain/prices/currencies';

export const LANGUAGES = ['en', 'es', 'ja', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One entry of the device's language preferences. */
export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
  currencyCode: string | null;
}

export interface AppLocale {
  language: Language;
  /** The BCP 47 tag that formats dates, numbers and money, such as `es-MX`. */
  localeTag: string;
  regionalCurrency: string;
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function resolveLocale(deviceLocales: readonly DeviceLocale[]): AppLocale {
  const language = deviceLocales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en';
  const regionCode = deviceLocales.find((locale) => locale.regionCode)?.regionCode;
  const currencyCode = deviceLocales
    .map((locale) => locale.currencyCode ?? '')
    .find(isCurrencyCode);
  return {
    language,
    localeTag: regionCode ? `${language}-${regionCode}` : language,
    regionalCurrency: currencyCode ?? 'USD',
  };
}
