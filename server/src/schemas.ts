import { z } from 'zod';

// PostgreSQL returns UUIDs in lowercase, and ids are compared as strings.
export const uuidSchema = z
  .uuid()
  .refine((id) => id === id.toLowerCase(), 'Invalid UUID: expected lowercase');

export const idParamsSchema = z.object({ id: uuidSchema });

export const noContentSchema = z.undefined().describe('No content');

export function formatIssues(issues: readonly z.core.$ZodIssue[]): string {
  return issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
