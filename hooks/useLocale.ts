import { createContext } from 'react';

import type { TitlePhrases } from '@/domain/exhibits/title';
import type { Language } from '@/domain/locale/locale';
import type { Formatters } from '@/lib/formatters';

import { useRequiredContext } from './useRequiredContext';

export interface Locale extends Formatters {
  language: Language;
  localeTag: string;
  titlePhrases: TitlePhrases;
}

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
