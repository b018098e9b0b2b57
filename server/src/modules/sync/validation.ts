import { z } from 'zod';

import { formatIssues } from '../../schemas.js';
import {
  type ExhibitRecord,
  exhibitRecordSchema,
  reviewSchema,
  settingsSchema,
} from './recordSchemas.js';
import type { PushEnvelope, RecordBatch, RejectedRecord } from './schemas.js';

const compiledExhibitSchema = z.compile(exhibitRecordSchema);
const compiledReviewSchema = z.compile(reviewSchema);
const identifiedSchema = z.object({ id: z.string() });

export interface FilteredBatch {
  batch: RecordBatch;
  rejectedRecords: RejectedRecord[];
}

/** Only the server sets `cutoutRemoteId`; the merge keeps the stored value. */
function clearCutout(exhibit: ExhibitRecord): ExhibitRecord {
  return exhibit.deletedAt === null ? { ...exhibit, cutoutRemoteId: null } : exhibit;
}

export function validateRecords(envelope: PushEnvelope): FilteredBatch {
  const rejectedRecords: RejectedRecord[] = [];

  function parseRecords<Parsed>(
    type: RejectedRecord['type'],
    schema: z.ZodType<Parsed>,
    records: unknown[],
  ): Parsed[] {
    return records.flatMap((record) => {
      const result = schema.safeParse(record);
      if (result.success) return [result.data];
      rejectedRecords.push({
        type,
        id: identifiedSchema.safeParse(record).data?.id ?? null,
        code: 'invalid_record',
        message: formatIssues(result.error.issues),
      });
      return [];
    });
  }

  const exhibits = parseRecords('exhibit', compiledExhibitSchema, envelope.exhibits).map(
    clearCutout,
  );
  const reviews = parseRecords('review', compiledReviewSchema, envelope.reviews);
  const [settings = null] =
    envelope.settings === null ? [] : parseRecords('settings', settingsSchema, [envelope.settings]);
  return { batch: { exhibits, reviews, settings }, rejectedRecords };
}
