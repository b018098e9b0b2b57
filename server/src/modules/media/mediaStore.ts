export const MEDIA_VARIANTS = ['full', 'thumbnail'] as const;

export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

/** File storage. Keys are relative paths that the server generates, never client input. */
export interface MediaStore {
  /** Resolves once `content` is durable. */
  writeFile(key: string, content: Buffer): Promise<void>;
  readFile(key: string): Promise<Buffer | undefined>;
  /** Succeeds when the file does not exist. */
  deleteFile(key: string): Promise<void>;
}

export function getFileKey(storageKey: string, variant: MediaVariant): string {
  return `${storageKey}.${variant}`;
}
