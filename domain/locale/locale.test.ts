import { toDeviceLocale } from '@/dev/fakes/FakeLocalization';

import { resolveLocale } from './locale';

it.each([
  [['es-MX'], { language: 'es', localeTag: 'es-MX', regionalCurrency: 'MXN' }],
  [['fr-FR'], { language: 'en', localeTag: 'en-FR', regionalCurrency: 'EUR' }],
  [['fr-FR', 'ja-JP'], { language: 'ja', localeTag: 'ja-FR', regionalCurrency: 'EUR' }],
  [['ko', 'ko-KR'], { language: 'ko', localeTag: 'ko-KR', regionalCurrency: 'KRW' }],
  [['ja'], { language: 'ja', localeTag: 'ja', regionalCurrency: 'USD' }],
  [[], { language: 'en', localeTag: 'en', regionalCurrency: 'USD' }],
])('resolves the preferences %j', (localeTags, expected) => {
  expect(resolveLocale(localeTags.map(toDeviceLocale))).toEqual(expected);
});
