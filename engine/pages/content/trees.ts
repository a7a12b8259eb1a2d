// Name trees and number trees (ISO 32000-2, 7.9.6 and 7.9.7) as maps.
import { PDFName, PDFNumber, type PDFContext, type PDFDict, type PDFObject, type PDFRef } from 'pdf-lib';
import { getArray, getDictionaries, isString } from '@/engine/pdf/objects';
import { createByteString, getStringBytes } from '@/engine/pdf/syntax/strings';
import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';

/** A key has one character per byte, because a name tree compares bytes. */
export type NameTree = Map<string, PDFObject>;
export type NumberTree = Map<number, PDFObject>;

export function toNameKey(object: PDFObject | undefined): string | undefined {
  if (object instanceof PDFName) return decodeLatin1(object.asBytes());
  return isString(object) ? decodeLatin1(getStringBytes(object)) : undefined;
}

export function createKeyString(key: string): PDFObject {
  return createByteString(encodeLatin1(key));
}

function readTree<Key>(
  root: PDFDict | undefined,
  pairsKey: string,
  toKey: (object: PDFObject | undefined) => Key | undefined,
): Map<Key, PDFObject> {
  const tree = new Map<Key, PDFObject>();
  const nodes = new Set([root]);
  for (const node of nodes) {
    getDictionaries(node, 'Kids').forEach((kid) => nodes.add(kid));
    const pairs = getArray(node, pairsKey);
    for (let index = 0; pairs && index + 1 < pairs.size(); index += 2) {
      const key = toKey(pairs.lookup(index));
      if (key !== undefined && !tree.has(key)) tree.set(key, pairs.get(index + 1));
    }
  }
  return tree;
}

export function readNameTree(root: PDFDict | undefined): NameTree {
  return readTree(root, 'Names', toNameKey);
}

export function readNumberTree(root: PDFDict | undefined): NumberTree {
  return readTree(root, 'Nums', (key) => (key instanceof PDFNumber ? key.asNumber() : undefined));
}

/** Returns undefined for an empty tree. */
export function writeNameTree(context: PDFContext, tree: NameTree): PDFRef | undefined {
  if (tree.size === 0) return undefined;
  const entries = [...tree].sort(([first], [second]) => (first < second ? -1 : 1));
  return context.register(context.obj({ Names: entries.flatMap(([key, value]) => [createKeyString(key), value]) }));
}

/** Returns undefined for an empty tree. */
export function writeNumberTree(context: PDFContext, tree: NumberTree): PDFRef | undefined {
  if (tree.size === 0) return undefined;
  return context.register(context.obj({ Nums: [...tree].sort(([first], [second]) => first - second).flat() }));
}
