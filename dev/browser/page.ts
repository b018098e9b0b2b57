import './preview.css';

import { resolveLocale } from '@/domain/locale/locale';
import type { Localization } from '@/services/localization';

/** Makes the page behave like a phone's screen. */
export function preparePage(localization: Localization): void {
  // react-native-web takes the window's width from the visual viewport.
  Object.defineProperty(window.visualViewport, 'width', { get: () => document.body.clientWidth });
  window.visualViewport?.dispatchEvent(new Event('resize'));

  function applyLanguage(): void {
    document.documentElement.lang = resolveLocale(localization.getLocales()).language;
  }
  localization.subscribe(applyLanguage);
  applyLanguage();
}
