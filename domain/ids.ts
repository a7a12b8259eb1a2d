/** Lower-case letters and digits, in order of creation time. Unique on one device, and not a secret. */
export function createId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 10).padEnd(8, '0');
}
