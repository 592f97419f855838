/** Expo's native modules and expo-iap name the cause of a failure in `code`. */
export function codeOf(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
