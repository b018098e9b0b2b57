import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CATEGORIES } from '@/domain/categories/category';
import {
  DISPOSAL_METHODS,
  type Exhibit,
  EXHIBIT_KINDS,
  REASON_CODES,
} from '@/domain/exhibits/exhibit';
import type { PhotoRegion } from '@/domain/pedestals/pedestal';
import { type Review, REVIEW_ANSWERS, REVIEW_OUTCOMES } from '@/domain/reviews/review';
import type { Settings } from '@/domain/settings/settings';

// These definitions type the queries. migrations/ creates the tables, keys, indexes and triggers.

/** Live exhibits only; a deleted one moves to `tombstones`. */
export const exhibits = sqliteTable('exhibits', {
  id: text('id').notNull(),
  number: integer('number').notNull(),
  name: text('name').notNull(),
  title: text('title').notNull(),
  isTitleEdited: integer('is_title_edited', { mode: 'boolean' }).notNull(),
  kind: text('kind', { enum: EXHIBIT_KINDS }).notNull(),
  category: text('category', { enum: CATEGORIES }).notNull(),
  isCategoryEdited: integer('is_category_edited', { mode: 'boolean' }).notNull(),
  reasonCode: text('reason_code', { enum: REASON_CODES }).notNull(),
  reasonText: text('reason_text'),
  disposalMethod: text('disposal_method', { enum: DISPOSAL_METHODS }),
  priceMinor: integer('price_minor'),
  priceCurrency: text('price_currency'),
  boughtAt: text('bought_at'),
  lastUsedAt: text('last_used_at'),
  letGoAt: text('let_go_at').notNull(),
  photoRemoteId: text('photo_remote_id'),
  cutoutRemoteId: text('cutout_remote_id'),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  editedAt: text('edited_at', { mode: 'json' }).$type<Exhibit['editedAt']>().notNull(),
  photoFileName: text('photo_file_name'),
  photoThumbnailFileName: text('photo_thumbnail_file_name'),
  cutoutFileName: text('cutout_file_name'),
  cutoutThumbnailFileName: text('cutout_thumbnail_file_name'),
  // SQLite folds the case of ASCII letters only, so searches read `normalizeText` of the text.
  normalizedName: text('normalized_name').notNull(),
  /** Name, title and note. */
  normalizedText: text('normalized_text').notNull(),
});

export const tombstones = sqliteTable('tombstones', {
  id: text('id').notNull(),
  number: integer('number').notNull(),
  createdAt: text('created_at').notNull(),
  deletedAt: text('deleted_at').notNull(),
});

/** Maintained by triggers, so that counting costs the same at any museum size. */
export const yearCounts = sqliteTable('year_counts', {
  year: integer('year').notNull(),
  exhibitCount: integer('exhibit_count').notNull(),
});

export const reviews = sqliteTable('reviews', {
  id: text('id').notNull(),
  dueAt: text('due_at').notNull(),
  outcome: text('outcome', { enum: REVIEW_OUTCOMES }),
  answer: text('answer', { enum: REVIEW_ANSWERS }),
  answeredAt: text('answered_at'),
  updatedAt: text('updated_at').notNull(),
  editedAt: text('edited_at', { mode: 'json' }).$type<Review['editedAt']>().notNull(),
});

/** Reviews without an outcome, by due date. Maintained by triggers, like `yearCounts`. */
export const openReviewCounts = sqliteTable('open_review_counts', {
  dueAt: text('due_at').notNull(),
  reviewCount: integer('review_count').notNull(),
});

export const settings = sqliteTable('settings', {
  id: text('id').notNull(),
  displayCurrency: text('display_currency').notNull(),
  notificationsOn: integer('notifications_on', { mode: 'boolean' }).notNull(),
  editedAt: text('edited_at', { mode: 'json' }).$type<Settings['editedAt']>().notNull(),
});

/** One entry for each record that the server does not have yet. */
export const outbox = sqliteTable('outbox', {
  /** Ascends in the order of queueing. */
  rowId: integer('rowid').notNull(),
  recordType: text('record_type', { enum: ['exhibit', 'review', 'settings'] }).notNull(),
  recordId: text('record_id').notNull(),
  revision: integer('revision').notNull(),
  errorCode: text('error_code'),
});

/** The outbox of photos. Triggers add each photo that is taken on this device. */
export const photoUploads = sqliteTable('photo_uploads', {
  exhibitId: text('exhibit_id').notNull(),
  photoId: text('photo_id').notNull(),
  /** Increases whenever the server reports the photo missing. At 0 it accepts no upload yet. */
  revision: integer('revision').notNull(),
  errorCode: text('error_code'),
});

/** A request disappears with its exhibit, and when the exhibit's photo changes. */
export const pedestalRequests = sqliteTable('pedestal_requests', {
  exhibitId: text('exhibit_id').notNull(),
  action: text('action', { enum: ['create', 'remove'] }).notNull(),
  region: text('region', { mode: 'json' }).$type<PhotoRegion>(),
  errorCode: text('error_code'),
});

/** Files to delete from the file store. Triggers add those that an exhibit stops referencing. */
export const obsoleteFiles = sqliteTable('obsolete_files', {
  fileName: text('file_name').notNull(),
});

/** JSON values that never leave this device, such as the sync cursor and the Capture draft. */
export const localState = sqliteTable('local_state', {
  key: text('key').notNull(),
  value: text('value', { mode: 'json' }).notNull(),
});
