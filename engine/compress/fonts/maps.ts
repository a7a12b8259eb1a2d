/** Tells whether every key of both maps has values with the same `getText`. */
export function agreeOnSharedKeys<Key, Value>(
  first: Map<Key, Value>,
  second: Map<Key, Value>,
  getText: (value: Value) => string,
): boolean {
  for (const [key, value] of second) {
    const other = first.get(key);
    if (other !== undefined && getText(other) !== getText(value)) return false;
  }
  return true;
}

export function addEntries<Key, Value>(target: Map<Key, Value>, source: Map<Key, Value>): void {
  source.forEach((value, key) => target.set(key, value));
}
