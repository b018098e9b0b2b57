import type { DeviceLocale } from '@/domain/locale/locale';
import type { Subscribe } from '@/lib/emitter';

export interface Localization {
  /** In the user's order of preference. */
  getLocales: () => readonly DeviceLocale[];
  /** Notifies when the locales may have changed. */
  subscribe: Subscribe;
}
