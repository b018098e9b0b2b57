/** Expo's native modules identify a rejection by its `code` property. */
export function hasErrorCode(error: unknown, expectedCode: string): boolean {
  return error instanceof Object && 'code' in error && error.code === expectedCode;
}
