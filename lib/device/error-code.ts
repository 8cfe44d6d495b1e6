/** Returns whether an Expo module rejected with one of `codes`. */
export function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof Object && 'code' in error && codes.includes(String(error.code));
}
