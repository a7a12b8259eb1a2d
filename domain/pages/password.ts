export const MIN_PASSWORD_LENGTH = 4;

/** Counts code points, so a composed and a decomposed accent count the same. */
export function isPasswordLongEnough(password: string): boolean {
  return Array.from(password.normalize('NFC')).length >= MIN_PASSWORD_LENGTH;
}
