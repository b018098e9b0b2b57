import { type Draft, EMPTY_DRAFT } from '@/domain/capture/draft';
import type { DraftContext } from '@/domain/capture/draftValidation';

import { TEST_TODAY } from './factories';

export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return { ...EMPTY_DRAFT, name: 'Wool sweater', reasonCode: 'never_used', ...overrides };
}

export function buildDraftContext(overrides: Partial<DraftContext> = {}): DraftContext {
  return {
    today: TEST_TODAY,
    displayCurrency: 'USD',
    localeTag: 'en-US',
    photoId: null,
    ...overrides,
  };
}
