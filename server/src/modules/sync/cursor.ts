export interface Cursor {
  ownerId: string;
  epoch: string;
  version: number;
}

export function encodeCursor({ ownerId, epoch, version }: Cursor): string {
  return Buffer.from(`${ownerId}:${epoch}:${version}`).toString('base64url');
}

/**
 * Returns the version in `encodedCursor`, or undefined if the cursor is not from the history that
 * ends at `latest`: it is malformed, has another owner or epoch, or is ahead of the server.
 */
export function decodeCursorVersion(encodedCursor: string, latest: Cursor): number | undefined {
  const text = Buffer.from(encodedCursor, 'base64url').toString();
  const [, ownerId, epoch, digits] = /^(.+):(.+):(\d+)$/.exec(text) ?? [];
  const version = Number(digits);
  const isValid = ownerId === latest.ownerId && epoch === latest.epoch && version <= latest.version;
  return isValid ? version : undefined;
}
