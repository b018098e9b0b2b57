import { randomUUID } from 'node:crypto';

import type { Database } from '@/database/database';
import type { EditContext } from '@/domain/edits/editContext';
import { createExhibit } from '@/domain/exhibits/createExhibit';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';
import titlePhrases from '@/locales/en/titles.json';
import { addExhibits } from '@/repositories/exhibitWriteRepository';

export const TEST_TODAY = '2026-06-15';
export const TEST_NOW = `${TEST_TODAY}T12:00:00.000Z`;

export function buildEditContext(overrides: Partial<EditContext> = {}): EditContext {
  return { nowMs: Date.parse(TEST_NOW), today: TEST_TODAY, titlePhrases, ...overrides };
}

export function buildExhibitInput(overrides: Partial<ExhibitInput> = {}): ExhibitInput {
  return {
    name: 'Wool sweater',
    editedTitle: null,
    kind: 'object',
    editedCategory: null,
    reasonCode: 'never_used',
    reasonText: null,
    disposalMethod: null,
    priceMinor: null,
    priceCurrency: null,
    boughtAt: null,
    lastUsedAt: null,
    letGoAt: TEST_TODAY,
    photoRemoteId: null,
    ...overrides,
  };
}

export function buildExhibit(overrides: Partial<Exhibit> = {}): Exhibit {
  const identity = { id: randomUUID(), number: 1 };
  return { ...createExhibit(identity, buildExhibitInput(), buildEditContext()), ...overrides };
}

/** Saves an exhibit as Capture does. */
export function addTestExhibit(
  database: Database,
  input: Partial<ExhibitInput> = {},
  context: Partial<EditContext> = {},
): Exhibit {
  const newExhibit = { id: randomUUID(), input: buildExhibitInput(input) };
  return addExhibits(database, [newExhibit], buildEditContext(context))[0] as Exhibit;
}
