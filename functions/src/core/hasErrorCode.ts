/** Tests the `code` property that Firestore and Auth errors carry. */
export function hasErrorCode(
  error: unknown,
  codes: readonly (number | string)[],
): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    codes.some((code) => code === error.code)
  );
}
