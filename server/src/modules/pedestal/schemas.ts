import { z } from 'zod';

import { uuidSchema } from '../../schemas.js';

const MIN_REGION_SIZE = 0.05;
// A frame dragged to the photo's edge can sum to slightly more than 1 after rounding.
const MAX_REGION_END = 1.001;

const offsetSchema = z.number().min(0).max(1);
const sizeSchema = z.number().min(MIN_REGION_SIZE).max(1);

const regionSchema = z
  .object({ x: offsetSchema, y: offsetSchema, width: sizeSchema, height: sizeSchema })
  .refine(({ x, y, width, height }) => Math.max(x + width, y + height) <= MAX_REGION_END, {
    message: 'x + width and y + height must not exceed 1',
  })
  .meta({
    id: 'PedestalRegion',
    description: 'The frame around the object, in fractions of the upright photo',
  });

export const pedestalRequestSchema = z
  .object({ region: regionSchema.optional() })
  .meta({ id: 'PedestalRequest' });

export const pedestalResponseSchema = z
  .object({ cutoutRemoteId: uuidSchema })
  .meta({ id: 'PedestalResponse' });

export type Region = z.infer<typeof regionSchema>;

export const FULL_REGION: Region = { x: 0, y: 0, width: 1, height: 1 };
