/** Removes the differences that a search ignores: letter case, accents, soft hyphens, ligatures and full-width forms. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\u00ad/g, '')
    .replaceAll('ı', 'i')
    .toLowerCase();
}

/** True if `text` contains every word of `query`, in any order. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
