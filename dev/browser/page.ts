import './preview.css';

import { resolveLocale } from '@/domain/locale/locale';
import type { Localization } from '@/services/localization';

import type { DevSettingsStore } from '../devSettings';
import { simulateFontScale } from './fontScale';

function applyDisplaySettings({ getSettings, subscribe }: DevSettingsStore): void {
  const { fontScale, hasSafeAreaInsets } = getSettings();
  if (fontScale !== 1) simulateFontScale(fontScale);
  document.body.classList.toggle('safe-area', hasSafeAreaInsets);

  subscribe(() => {
    if (getSettings().fontScale !== fontScale) location.reload();
    document.body.classList.toggle('safe-area', getSettings().hasSafeAreaInsets);
  });
}

/** Makes the page behave like a phone's screen. */
export function preparePage(localization: Localization, settingsStore: DevSettingsStore): void {
  // react-native-web takes the window's width from the visual viewport.
  Object.defineProperty(window.visualViewport, 'width', { get: () => document.body.clientWidth });
  window.visualViewport?.dispatchEvent(new Event('resize'));
  applyDisplaySettings(settingsStore);

  function applyLanguage(): void {
    document.documentElement.lang = resolveLocale(localization.getLocales()).language;
  }
  localization.subscribe(applyLanguage);
  applyLanguage();
}
