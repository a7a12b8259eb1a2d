import { PDFNumber, type PDFContext, type PDFDict, type PDFRef } from 'pdf-lib';
import { assertNestingDepth } from '@/domain/limits';
import { getDictionary, getName, getNumber } from '@/engine/pdf/objects';
import { deleteEntries, getRawEntry, setEntry } from './dictionaries';
import type { ObjectCopier } from './ObjectCopier';

export interface OutlineItem {
  /** Without the entries that link it to other items. */
  dictionary: PDFDict;
  isOpen: boolean;
  children: OutlineItem[];
}

const LINK_KEYS = ['Parent', 'Prev', 'Next', 'First', 'Last', 'Count'];

/** Returns the items under `parent`, and unlinks their dictionaries. */
export function detachOutline(parent: PDFDict | undefined, visited = new Set([parent]), depth = 0): OutlineItem[] {
  assertNestingDepth(depth);
  const items: OutlineItem[] = [];
  let dictionary = getDictionary(parent, 'First');
  for (; dictionary && !visited.has(dictionary); dictionary = getDictionary(dictionary, 'Next')) {
    const children = detachOutline(dictionary, visited.add(dictionary), depth + 1);
    items.push({ dictionary, isOpen: (getNumber(dictionary, 'Count') ?? 0) > 0, children });
  }
  items.forEach((item) => deleteEntries(item.dictionary, LINK_KEYS));
  return items;
}

function findItemWithDestination(items: OutlineItem[]): PDFDict | undefined {
  for (const { dictionary, children } of items) {
    const hasDestination = getRawEntry(dictionary, 'Dest') || getName(getDictionary(dictionary, 'A'), 'S') === 'GoTo';
    const item = hasDestination ? dictionary : findItemWithDestination(children);
    if (item) return item;
  }
  return undefined;
}

/** A chapter whose first page is removed stays if a section of it does, and then opens that section. */
function retargetItem(item: OutlineItem, children: OutlineItem[], copier: ObjectCopier): PDFDict | undefined {
  const descendant = findItemWithDestination(children);
  if (!descendant) return undefined;
  const title = copier.copyObject(getRawEntry(item.dictionary, 'Title'));
  return copier.target.obj({ Title: title, Dest: getRawEntry(descendant, 'Dest'), A: getRawEntry(descendant, 'A') });
}

export function copyOutline(items: OutlineItem[], copier: ObjectCopier): OutlineItem[] {
  const copies: OutlineItem[] = [];
  for (const item of items) {
    const children = copyOutline(item.children, copier);
    const dictionary = copier.copyObject(item.dictionary) ?? retargetItem(item, children, copier);
    if (!dictionary) continue;
    const copy = { dictionary, isOpen: item.isOpen, children };
    const hasLostEveryDestination = !findItemWithDestination([copy]) && findItemWithDestination([item]);
    if (!hasLostEveryDestination) copies.push(copy);
  }
  return copies;
}

/** Returns how many descendants are visible when `parent` is open. */
function linkChildren(parent: OutlineItem, parentRef: PDFRef): number {
  const { dictionary, children, isOpen } = parent;
  const refs = children.map((child) => dictionary.context.register(child.dictionary));
  let visibleCount = children.length;
  children.forEach((child, index) => {
    setEntry(child.dictionary, 'Parent', parentRef);
    setEntry(child.dictionary, 'Prev', refs[index - 1]);
    setEntry(child.dictionary, 'Next', refs[index + 1]);
    const descendantCount = linkChildren(child, refs[index]);
    if (child.isOpen) visibleCount += descendantCount;
  });
  setEntry(dictionary, 'First', refs[0]);
  setEntry(dictionary, 'Last', refs.at(-1));
  if (visibleCount > 0) setEntry(dictionary, 'Count', PDFNumber.of(isOpen ? visibleCount : -visibleCount));
  return visibleCount;
}

/** Returns undefined for an empty outline. */
export function writeOutline(context: PDFContext, items: OutlineItem[]): PDFRef | undefined {
  if (items.length === 0) return undefined;
  const dictionary = context.obj({ Type: 'Outlines' });
  const rootRef = context.register(dictionary);
  linkChildren({ dictionary, isOpen: true, children: items }, rootRef);
  return rootRef;
}
