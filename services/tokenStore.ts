export interface TokenStore {
  /** Resolves with null when there is no token. A rejection means "retry later". */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
