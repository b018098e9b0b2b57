import { z } from 'zod';

import { errorCodeSchema } from '../../errors.js';
import { uuidSchema } from '../../schemas.js';
import { linkStateSchema } from '../auth/schemas.js';
import { exhibitRecordSchema, reviewSchema, settingsSchema } from './recordSchemas.js';

export const MAX_BATCH_SIZE = 500;

const recordBatchSchema = z.object({
  exhibits: z.array(exhibitRecordSchema),
  reviews: z.array(reviewSchema),
  settings: settingsSchema.nullable(),
});

export const pullQuerySchema = z.object({
  since: z.string().max(256).optional().describe('The `cursor` of the previous response.'),
});

export const pullResponseSchema = z
  .object({
    ...recordBatchSchema.shape,
    ...linkStateSchema.shape,
    cursor: z.string(),
    hasMore: z.boolean(),
    remainingCount: z.int().min(0).describe('An upper bound of the records after this page.'),
    requiresFullSync: z
      .boolean()
      .describe('`since` is not valid for this owner and epoch: queue every local record.'),
  })
  .meta({ id: 'PullResponse' });

export const pushRequestSchema = recordBatchSchema
  .partial()
  .meta({ id: 'PushRequest', description: `At most ${MAX_BATCH_SIZE} records in total.` });

/** Leaves the records unvalidated, so that one invalid record cannot fail its batch. */
export const pushEnvelopeSchema = z
  .strictObject({
    exhibits: z.array(z.unknown()).default([]),
    reviews: z.array(z.unknown()).default([]),
    settings: z.unknown().default(null),
  })
  .refine(
    ({ exhibits, reviews, settings }) =>
      exhibits.length + reviews.length + (settings === null ? 0 : 1) <= MAX_BATCH_SIZE,
    `Expected at most ${MAX_BATCH_SIZE} records`,
  );

const rejectedRecordSchema = z
  .object({
    type: z.enum(['exhibit', 'review', 'settings']),
    id: z.string().nullable().describe('Null for settings, and for a record without an id.'),
    code: errorCodeSchema,
    message: z.string(),
  })
  .meta({ id: 'RejectedRecord' });

export const pushResponseSchema = z
  .object({
    rejectedRecords: z.array(rejectedRecordSchema),
    missingMediaIds: z
      .array(uuidSchema)
      .describe('Photos that the pushed exhibits reference and the server does not have.'),
  })
  .meta({ id: 'PushResponse' });

export type RecordBatch = z.infer<typeof recordBatchSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;
