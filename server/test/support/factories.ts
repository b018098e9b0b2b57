import { randomUUID } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';

import type {
  Exhibit,
  ExhibitTombstone,
  Review,
  Settings,
} from '../../src/modules/sync/recordSchemas.js';

const CREATED_AT = '2026-03-01T10:00:00.000Z';
const EDITED_AT = Date.parse(CREATED_AT);

export function buildExhibit(overrides: Partial<Exhibit> = {}): Exhibit {
  return {
    id: randomUUID(),
    number: 1,
    name: 'Wool sweater',
    kind: 'object',
    category: 'clothing',
    isCategoryEdited: false,
    title: 'Wool sweater, never once worn',
    isTitleEdited: false,
    reasonCode: 'never_used',
    reasonText: null,
    disposalMethod: null,
    priceMinor: null,
    priceCurrency: null,
    boughtAt: null,
    lastUsedAt: null,
    letGoAt: '2026-03-01',
    photoRemoteId: null,
    cutoutRemoteId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    editedAt: {
      name: EDITED_AT,
      title: EDITED_AT,
      kind: EDITED_AT,
      category: EDITED_AT,
      reason: EDITED_AT,
      disposalMethod: EDITED_AT,
      price: EDITED_AT,
      dates: EDITED_AT,
      photo: EDITED_AT,
    },
    ...overrides,
  };
}

/** Builds exhibits numbered from 1 to `exhibitCount`. */
export function buildExhibits(exhibitCount: number): Exhibit[] {
  return Array.from({ length: exhibitCount }, (_, index) => buildExhibit({ number: index + 1 }));
}

/** Applies `changes` and advances the clock of `group` by `delayMs`. */
export function editExhibit(
  exhibit: Exhibit,
  group: keyof Exhibit['editedAt'],
  changes: Partial<Exhibit>,
  delayMs = 1,
): Exhibit {
  const editedAt = { ...exhibit.editedAt, [group]: exhibit.editedAt[group] + delayMs };
  return { ...exhibit, ...changes, editedAt };
}

export function buildTombstone({ id, number, createdAt }: Exhibit): ExhibitTombstone {
  return { id, number, createdAt, deletedAt: '2026-03-02T10:00:00.000Z' };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: randomUUID(),
    dueAt: '2026-03-31',
    outcome: null,
    answer: null,
    answeredAt: null,
    updatedAt: CREATED_AT,
    editedAt: { schedule: EDITED_AT, outcome: 0 },
    ...overrides,
  };
}

export function answerReview(
  review: Review,
  answer: NonNullable<Review['answer']>,
  editedAt = EDITED_AT,
): Review {
  return {
    ...review,
    outcome: 'answered',
    answer,
    answeredAt: '2026-03-31T11:00:00.000Z',
    editedAt: { ...review.editedAt, outcome: editedAt },
  };
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    displayCurrency: 'USD',
    notificationsOn: true,
    editedAt: { displayCurrency: 0, notificationsOn: 0 },
    ...overrides,
  };
}

export function createImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'blue' } });
}
