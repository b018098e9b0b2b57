import type { TFunction } from 'i18next';

import type { DevSettings } from '@/dev/devSettings';
import { DAY_MS } from '@/dev/fakes/FakeClock';
import { SAMPLE_ITEMS } from '@/dev/sample-museum/sampleItems';
import { type Language, LANGUAGES } from '@/domain/locale/locale';
import { createI18n } from '@/lib/i18n';
import type { Catalogue } from '@/locales/catalogues';

import type { OpenPhone } from '../support/fixtures';
import type { Phone } from '../support/Phone';

export const SCENARIO_TIMEOUT_MS = 480_000;

// The sample museum's dates are relative to today, and December gives it a full year.
const START_TIME_MS = Date.parse('2026-12-12T12:00:00Z');
const LOCALE_TAGS = { en: 'en-US', es: 'es-ES', ja: 'ja-JP', ko: 'ko-KR' };

interface StateOptions {
  /** The content may be longer than the screen. */
  isTall?: boolean;
}

export interface StepContext {
  phone: Phone;
  language: Language;
  t: TFunction<['common', ...(keyof Catalogue)[]]>;
  getSampleName: (englishName: string) => string;
  /** Waits until the screen is idle, and hands it to the inspector. */
  inspectState: (stateName: string, options?: StateOptions) => Promise<void>;
  /** `createImage` returns a file path. It runs only if the inspector takes images. */
  inspectImage: (imageName: string, createImage: () => Promise<string>) => Promise<void>;
  openSecondPhone: () => Promise<StepContext>;
}

/** Steps that run in order on one phone. Each starts and ends on a tab, except for the last. */
export interface Scenario {
  name: string;
  devSettings?: Partial<DevSettings>;
  steps: ((context: StepContext) => Promise<void>)[];
}

interface RunOptions {
  openPhone: OpenPhone;
  language: Language;
  devSettings?: Partial<DevSettings>;
  onState: (phone: Phone, stateName: string, options: StateOptions) => Promise<void>;
  onImage?: StepContext['inspectImage'];
}

export async function runScenario(scenario: Scenario, options: RunOptions) {
  const { openPhone, language, devSettings, onState, onImage } = options;
  const localeTag = LOCALE_TAGS[language];
  const phoneSettings = {
    localeTag,
    clockOffsetDays: (START_TIME_MS - Date.now()) / DAY_MS,
    ...scenario.devSettings,
    ...devSettings,
  };
  const phone = await openPhone(phoneSettings);

  const context: StepContext = {
    phone,
    language,
    t: createI18n(localeTag).t,
    getSampleName(englishName) {
      const item = SAMPLE_ITEMS.find(({ names }) => names[0] === englishName);
      const name = item?.names[LANGUAGES.indexOf(language)];
      if (!name) throw new Error(`Invalid englishName "${englishName}": expected a sample item`);
      return name;
    },
    async inspectState(stateName, stateOptions = {}) {
      await phone.waitUntilIdle();
      await onState(phone, stateName, stateOptions);
    },
    inspectImage: async (imageName, createImage) => onImage?.(imageName, createImage),
    openSecondPhone: async () => ({ ...context, phone: await openPhone(phoneSettings) }),
  };
  for (const runStep of scenario.steps) await runStep(context);
}
