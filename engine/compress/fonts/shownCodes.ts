import type { PDFDict, PDFObject } from 'pdf-lib';
import type { SelectedFont } from '@/engine/pdf/content/graphicsState';
import type { DocumentContent } from '@/engine/pdf/content/scanDocument';
import { getDictionaries, getName } from '@/engine/pdf/objects';

export function getDescendantFont(font: PDFDict): PDFDict | undefined {
  return getName(font, 'Subtype') === 'Type0' ? getDictionaries(font, 'DescendantFonts')[0] : undefined;
}

/** Returns undefined for a composite font unless each code is two bytes and its own CID. */
export function listShownCodes({ dictionary, subtype, codes }: SelectedFont): number[] | undefined {
  if (subtype !== 'Type0') return [...codes.byteFlags.keys()].filter((code) => codes.byteFlags[code]);
  const isIdentity = /^Identity-[HV]$/.test(getName(dictionary, 'Encoding') ?? '');
  return isIdentity && !codes.hasOddLengthString ? [...codes.bytePairs] : undefined;
}

/** For each part that fonts can share, such as a /ToUnicode stream, returns the codes of all its fonts, if known. */
export function groupShownCodes<Part extends PDFObject>(
  { graph, unknownObjects }: DocumentContent,
  getPart: (font: PDFDict) => Part | undefined,
): Map<Part, number[]> {
  const codeSets = new Map<Part, Set<number>>();
  const unknownParts = new Set<Part>();
  for (const font of graph.fonts.values()) {
    const part = getPart(font.dictionary);
    if (!part) continue;
    const codes = listShownCodes(font);
    const codeSet = codeSets.get(part) ?? new Set();
    codes?.forEach((code) => codeSet.add(code));
    codeSets.set(part, codeSet);
    if (!codes || unknownObjects.has(part)) unknownParts.add(part);
  }
  return new Map([...codeSets].filter(([part]) => !unknownParts.has(part)).map(([part, codes]) => [part, [...codes]]));
}
