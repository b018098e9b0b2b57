export interface Crypto {
  createUuid: () => string;
  /** Returns lowercase hexadecimal. */
  computeSha256: (text: string) => Promise<string>;
}
