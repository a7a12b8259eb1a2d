import { PDFHexString, PDFName, type PDFArray, type PDFDocument, type PDFRef } from 'pdf-lib';

export interface Bookmark {
  title: string;
  /** A bookmark is nested under the nearest one before it that has a lower level. */
  level: number;
  destination: PDFArray;
}

interface OutlineNode {
  ref: PDFRef;
  level: number;
  children: (OutlineNode & Bookmark)[];
}

function getChildEntries({ children }: OutlineNode): Record<string, PDFRef> {
  return children.length > 0 ? { First: children[0].ref, Last: children[children.length - 1].ref } : {};
}

function writeChildren(document: PDFDocument, parent: OutlineNode): void {
  parent.children.forEach((node, index) => {
    const item = document.context.obj({
      Title: PDFHexString.fromText(node.title),
      Dest: node.destination,
      Parent: parent.ref,
      Prev: parent.children[index - 1]?.ref,
      Next: parent.children[index + 1]?.ref,
      // A negative count shows the item collapsed.
      Count: -node.children.length || undefined,
      ...getChildEntries(node),
    });
    document.context.assign(node.ref, item);
    writeChildren(document, node);
  });
}

export function writeOutline(document: PDFDocument, bookmarks: Bookmark[]): void {
  if (bookmarks.length === 0) return;
  const { context, catalog } = document;
  const root: OutlineNode = { ref: context.nextRef(), level: -Infinity, children: [] };
  const ancestors = [root];
  for (const bookmark of bookmarks) {
    while (ancestors[0].level >= bookmark.level) ancestors.shift();
    const node = { ...bookmark, ref: context.nextRef(), children: [] };
    ancestors[0].children.push(node);
    ancestors.unshift(node);
  }
  writeChildren(document, root);
  context.assign(root.ref, context.obj({ Type: 'Outlines', Count: root.children.length, ...getChildEntries(root) }));
  catalog.set(PDFName.of('Outlines'), root.ref);
}
