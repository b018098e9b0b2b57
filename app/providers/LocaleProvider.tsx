import { type PropsWithChildren, type ReactNode, useMemo, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';

import { type AppLocale, resolveLocale } from '@/domain/locale/locale';
import { LocaleContext } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { createFormatters } from '@/lib/formatters';
import { createI18n } from '@/lib/i18n';
import { CATALOGUES } from '@/locales/catalogues';

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { localization } = useServices();
  const getAppLocale = (): AppLocale => resolveLocale(localization.getLocales());
  const language = useSyncExternalStore(localization.subscribe, () => getAppLocale().language);
  const localeTag = useSyncExternalStore(localization.subscribe, () => getAppLocale().localeTag);

  const i18n = useMemo(() => createI18n(localeTag), [localeTag]);
  const locale = useMemo(
    () => ({
      language,
      localeTag,
      titlePhrases: CATALOGUES[language].titles,
      ...createFormatters(localeTag),
    }),
    [language, localeTag],
  );

  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}
