import type { LibraryDocument } from './document';
import type { SortOrder } from './preferences';

type CompareDocuments = (first: LibraryDocument, second: LibraryDocument) => number;

/** ISO 8601 dates in UTC sort as text. */
const compareModificationDates: CompareDocuments = (first, second) =>
  Number(first.modifiedAt > second.modifiedAt) - Number(first.modifiedAt < second.modifiedAt);

export function sortDocuments(documents: LibraryDocument[], order: SortOrder, language?: string): LibraryDocument[] {
  const collator = new Intl.Collator(language, { numeric: true });
  const comparators: Record<SortOrder, CompareDocuments> = {
    newest: (first, second) => compareModificationDates(second, first),
    oldest: compareModificationDates,
    name: (first, second) => collator.compare(first.name, second.name),
    largest: (first, second) => second.sizeBytes - first.sizeBytes,
  };
  return [...documents].sort(comparators[order]);
}
