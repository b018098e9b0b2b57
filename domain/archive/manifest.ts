import { z } from 'zod';

import { CATEGORIES } from '@/domain/categories/category';
import {
  DISPOSAL_METHODS,
  EXHIBIT_KINDS,
  FIELD_GROUPS,
  REASON_CODES,
} from '@/domain/exhibits/exhibit';
import { validateExhibit } from '@/domain/exhibits/validation';
import { MAX_PRICE_MINOR } from '@/domain/prices/parsePrice';
import { REVIEW_ANSWERS, REVIEW_OUTCOMES } from '@/domain/reviews/review';
import { cleanText } from '@/domain/text/cleanText';
import { TransferError } from '@/domain/transfer/transferError';

export const MANIFEST_FILE_NAME = 'museum.json';
export const CSV_FILE_NAME = 'exhibits.csv';
export const ARCHIVE_FORMAT = 'vitrine-museum';
export const ARCHIVE_VERSION = 1;

// The exporting device's day can be ahead of this one's, so archived dates have no upper bound.
const MAX_ARCHIVED_DATE = '9999-12-31';

// Leaves room for later exhibits within the server's 32-bit numbers.
const MAX_EXHIBIT_NUMBER = 1_000_000_000;

const idSchema = z.uuid().lowercase();
const textSchema = z.string().overwrite(cleanText);
const timestampSchema = z.iso.datetime({ precision: 3 });
const currencySchema = z.string().regex(/^[A-Z]{3}$/);
const editedAtSchema = z.int().min(0);

const reviewSchema = z
  .object({
    dueAt: z.iso.date(),
    outcome: z.enum(REVIEW_OUTCOMES).nullable(),
    answer: z.enum(REVIEW_ANSWERS).nullable(),
    answeredAt: timestampSchema.nullable(),
    updatedAt: timestampSchema,
    editedAt: z.object({ schedule: editedAtSchema, outcome: editedAtSchema }),
  })
  .refine(
    ({ outcome, answer }) => (outcome === 'answered') === (answer !== null),
    'Expected an answer if and only if outcome is "answered"',
  );

const exhibitSchema = z
  .object({
    id: idSchema,
    number: z.int().min(1).max(MAX_EXHIBIT_NUMBER),
    name: textSchema,
    title: textSchema,
    isTitleEdited: z.boolean(),
    kind: z.enum(EXHIBIT_KINDS),
    category: z.enum(CATEGORIES),
    isCategoryEdited: z.boolean(),
    reasonCode: z.enum(REASON_CODES),
    reasonText: textSchema.nullable(),
    disposalMethod: z.enum(DISPOSAL_METHODS).nullable(),
    priceMinor: z.int().min(0).max(MAX_PRICE_MINOR).nullable(),
    priceCurrency: currencySchema.nullable(),
    boughtAt: z.string().nullable(),
    lastUsedAt: z.string().nullable(),
    letGoAt: z.string(),
    photoRemoteId: idSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    editedAt: z.record(z.enum(FIELD_GROUPS.map((group) => group.name)), editedAtSchema),
    review: reviewSchema.nullable(),
    isOnPedestal: z.boolean(),
    photoPath: z.string().nullable(),
    cutoutPath: z.string().nullable(),
  })
  .refine(
    ({ priceMinor, priceCurrency }) => priceMinor === null || priceCurrency !== null,
    'Expected a priceCurrency with priceMinor',
  )
  .refine(
    (exhibit) => validateExhibit(exhibit, MAX_ARCHIVED_DATE).length === 0,
    'Expected text lengths and dates that validateExhibit accepts',
  );

const versionSchema = z.object({ format: z.literal(ARCHIVE_FORMAT), version: z.int().min(1) });

const manifestSchema = versionSchema.extend({
  exportedAt: timestampSchema,
  highestNumber: z.int().min(0).max(MAX_EXHIBIT_NUMBER),
  preferences: z.object({ displayCurrency: currencySchema, notificationsOn: z.boolean() }),
  exhibits: z.array(z.unknown()),
});

/** Paths are relative to the manifest, and null for a file that the archive does not hold. */
export type ArchivedExhibit = z.infer<typeof exhibitSchema>;

type Manifest = z.infer<typeof manifestSchema>;
export type ManifestHeader = Omit<Manifest, 'exhibits'>;

/** Leaves `exhibits` to `parseArchivedExhibit`, so that the caller can validate them in batches. */
export function parseManifest(json: unknown): Manifest {
  const version = versionSchema.safeParse(json).data?.version;
  if (version === undefined) {
    throw new TransferError('notAnArchive', `Expected format "${ARCHIVE_FORMAT}" and a version`);
  }
  if (version > ARCHIVE_VERSION) {
    throw new TransferError('archiveTooNew', `Version ${version} exceeds ${ARCHIVE_VERSION}`);
  }
  return parseManifestValue(manifestSchema, json);
}

export function parseArchivedExhibit(json: unknown): ArchivedExhibit {
  return parseManifestValue(exhibitSchema, json);
}

function parseManifestValue<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  throw new TransferError('archiveDamaged', `Invalid manifest: ${z.prettifyError(result.error)}`);
}
