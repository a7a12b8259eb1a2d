const UTF16_BYTE_ORDER_MARK = '\xfe\xff';

function appendSuffix(name: string, copyNumber: number): string {
  const suffix = `_${copyNumber}`;
  return name + (name.startsWith(UTF16_BYTE_ORDER_MARK) ? suffix.replace(/./g, '\0$&') : suffix);
}

/** One namespace of a merged document, such as its field names. */
export class UniqueNames {
  private readonly usedNames = new Set<string>();

  /** Reserves one document's names. Returns the replacement for each name that an earlier document uses. */
  reserveNames(names: Iterable<string>): Map<string, string> {
    const documentNames = new Set(names);
    const collidingNames = [...documentNames].filter((name) => this.usedNames.has(name));
    documentNames.forEach((name) => this.usedNames.add(name));
    return new Map(collidingNames.map((name) => [name, this.reserveReplacement(name)]));
  }

  private reserveReplacement(name: string): string {
    let copyNumber = 2;
    while (this.usedNames.has(appendSuffix(name, copyNumber))) copyNumber++;
    this.usedNames.add(appendSuffix(name, copyNumber));
    return appendSuffix(name, copyNumber);
  }
}
