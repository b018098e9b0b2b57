import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

// Changing this value would make every file that was already imported add its rows again.
const IMPORT_NAMESPACE = parseUuid('6f1c1a52-8c0e-4b7d-9a35-0d2f6be4c971');

/** Returns the same UUID for the same `parts`, on every device. */
export function deriveId(...parts: (string | number)[]): string {
  return createUuidV5(JSON.stringify(parts), IMPORT_NAMESPACE);
}
