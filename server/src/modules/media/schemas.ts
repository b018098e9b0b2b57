import { z } from 'zod';

import { uuidSchema } from '../../schemas.js';
import { MEDIA_VARIANTS } from './mediaStore.js';

const binarySchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value))
  .meta({ type: 'string', format: 'binary' });

export const uploadQuerySchema = z.object({
  id: uuidSchema.describe('The `photoRemoteId` of a live exhibit.'),
});

export const uploadBodySchema = z
  .object({ file: binarySchema })
  .describe('A JPEG, PNG or WebP file of at most 25 MB and 65 megapixels.');

export const mediaResponseSchema = z.object({ id: uuidSchema }).meta({ id: 'MediaResponse' });

export const downloadQuerySchema = z.object({ variant: z.enum(MEDIA_VARIANTS).default('full') });

export const imageResponse = {
  description: 'A photo as JPEG, or a cut-out as WebP.',
  content: { 'image/jpeg': { schema: binarySchema }, 'image/webp': { schema: binarySchema } },
};
