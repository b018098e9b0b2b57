const MAX_ENTRY_COUNT = 10_000;
const MAX_TEXT_LENGTH = 100;

/** Caches the results of the pure `computeResult` for short texts. A full cache is cleared. */
export function memoizeByText<Result extends NonNullable<unknown>>(
  computeResult: (text: string) => Result,
): (text: string) => Readonly<Result> {
  const results = new Map<string, Result>();
  return (text) => {
    if (text.length > MAX_TEXT_LENGTH) return computeResult(text);
    const cachedResult = results.get(text);
    if (cachedResult !== undefined) return cachedResult;

    const result = computeResult(text);
    if (results.size === MAX_ENTRY_COUNT) results.clear();
    results.set(text, result);
    return result;
  };
}
