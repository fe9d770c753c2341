const MAX_ENTRY_COUNT = 10_000;

/** Caches the results of a pure function of a text. Callers must not modify a result. */
export function memoizeByText<Result extends NonNullable<unknown>>(compute: (text: string) => Result) {
  const resultsByText = new Map<string, Result>();
  return (text: string): Result => {
    const cachedResult = resultsByText.get(text);
    if (cachedResult !== undefined) return cachedResult;
    if (resultsByText.size >= MAX_ENTRY_COUNT) resultsByText.clear();
    const result = compute(text);
    resultsByText.set(text, result);
    return result;
  };
}
