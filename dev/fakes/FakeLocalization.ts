import type { DeviceLocale } from '@/domain/locale/locale';
import { createEmitter } from '@/lib/emitter';
import type { Localization } from '@/services/localization';

const CURRENCIES_BY_REGION: Partial<Record<string, string>> = {
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  JP: 'JPY',
  KR: 'KRW',
  MX: 'MXN',
  US: 'USD',
};

/** Returns what a phone set to `localeTag` reports. */
export function toDeviceLocale(localeTag: string): DeviceLocale {
  const [languageCode = null, regionCode = null] = localeTag.split('-');
  return { languageCode, regionCode, currencyCode: CURRENCIES_BY_REGION[regionCode ?? ''] ?? null };
}

export class FakeLocalization implements Localization {
  private readonly changes = createEmitter();
  readonly subscribe = this.changes.subscribe;

  constructor(private locales: readonly DeviceLocale[]) {}

  getLocales = (): readonly DeviceLocale[] => this.locales;

  setLocales(locales: readonly DeviceLocale[]): void {
    this.locales = locales;
    this.changes.emit();
  }

  setLocaleTag(localeTag: string): void {
    this.setLocales([toDeviceLocale(localeTag)]);
  }
}
