import { z } from 'zod';

import { formatIssues, uuidSchema } from '../../schemas.js';
import {
  createTextSchema,
  currencySchema,
  dateSchema,
  editedAtSchema,
  timestampSchema,
} from './fieldSchemas.js';

const MAX_PRICE_MINOR = 9_999_999_999;

const categorySchema = z
  .enum([
    'clothing',
    'shoes',
    'electronics',
    'books',
    'kitchen',
    'furniture',
    'toys',
    'beauty',
    'stationery',
    'decor',
    'digital',
    'other',
  ])
  .meta({ id: 'Category' });

const reasonCodeSchema = z
  .enum(['never_used', 'broken', 'outgrown', 'duplicate', 'no_space', 'changed_taste', 'other'])
  .meta({ id: 'ReasonCode' });

const disposalMethodSchema = z
  .enum(['donated', 'sold', 'given_away', 'recycled', 'thrown_away', 'deleted'])
  .meta({ id: 'DisposalMethod' });

function isInOrder(earlierDate: string | null, laterDate: string | null): boolean {
  return earlierDate === null || laterDate === null || earlierDate <= laterDate;
}

const tombstoneSchema = z
  .object({
    id: uuidSchema,
    number: z.int32().min(1),
    createdAt: timestampSchema,
    deletedAt: timestampSchema,
  })
  .meta({ id: 'ExhibitTombstone' });

const exhibitSchema = z
  .object({
    ...tombstoneSchema.shape,
    deletedAt: z.null(),
    updatedAt: timestampSchema,
    name: createTextSchema(80),
    kind: z.enum(['object', 'photo', 'file']),
    category: categorySchema,
    isCategoryEdited: z.boolean(),
    title: createTextSchema(240),
    isTitleEdited: z.boolean(),
    reasonCode: reasonCodeSchema,
    reasonText: createTextSchema(140).nullable(),
    disposalMethod: disposalMethodSchema.nullable(),
    priceMinor: z.int().min(0).max(MAX_PRICE_MINOR).nullable(),
    priceCurrency: currencySchema.nullable(),
    boughtAt: dateSchema.nullable(),
    lastUsedAt: dateSchema.nullable(),
    letGoAt: dateSchema,
    photoRemoteId: uuidSchema.nullable(),
    cutoutRemoteId: uuidSchema.nullable().describe('Set by the server; ignored in a request.'),
    editedAt: z.object({
      name: editedAtSchema,
      title: editedAtSchema,
      kind: editedAtSchema,
      category: editedAtSchema,
      reason: editedAtSchema,
      disposalMethod: editedAtSchema,
      price: editedAtSchema,
      dates: editedAtSchema,
      photo: editedAtSchema,
    }),
  })
  .refine(
    ({ priceMinor, priceCurrency }) => priceMinor === null || priceCurrency !== null,
    'Expected a priceCurrency with priceMinor',
  )
  .refine(
    ({ boughtAt, lastUsedAt, letGoAt }) =>
      isInOrder(boughtAt, lastUsedAt) && isInOrder(lastUsedAt ?? boughtAt, letGoAt),
    'Expected boughtAt <= lastUsedAt <= letGoAt',
  )
  .meta({ id: 'Exhibit' });

export const exhibitRecordSchema = z
  .union([exhibitSchema, tombstoneSchema], {
    // Reports the issues of the variant that `deletedAt` selects, in place of "Invalid input".
    error: ({ errors }) => {
      const issues = errors.find((variant) => variant.every(({ path }) => path[0] !== 'deletedAt'));
      return issues ? formatIssues(issues) : 'deletedAt: expected null or a timestamp';
    },
  })
  .meta({ id: 'ExhibitRecord' });

export const reviewSchema = z
  .object({
    id: uuidSchema.describe("The exhibit's id."),
    dueAt: dateSchema,
    outcome: z.enum(['answered', 'skipped']).nullable(),
    answer: z.enum(['no_regret', 'some_regret']).nullable(),
    answeredAt: timestampSchema.nullable(),
    updatedAt: timestampSchema,
    editedAt: z.object({ schedule: editedAtSchema, outcome: editedAtSchema }),
  })
  .refine(
    ({ outcome, answer }) => (outcome === 'answered') === (answer !== null),
    'Expected an answer if and only if outcome is "answered"',
  )
  .meta({ id: 'Review' });

export const settingsSchema = z
  .object({
    displayCurrency: currencySchema,
    notificationsOn: z.boolean(),
    editedAt: z.object({ displayCurrency: editedAtSchema, notificationsOn: editedAtSchema }),
  })
  .meta({ id: 'Settings' });

export type Exhibit = z.infer<typeof exhibitSchema>;
export type ExhibitTombstone = z.infer<typeof tombstoneSchema>;
export type ExhibitRecord = Exhibit | ExhibitTombstone;
export type Review = z.infer<typeof reviewSchema>;
export type Settings = z.infer<typeof settingsSchema>;
