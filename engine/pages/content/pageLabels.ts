import { PDFDict, type PDFContext, type PDFRef } from 'pdf-lib';
import { getName, getNumber, getText } from '@/engine/pdf/objects';
import { createTextString } from '@/engine/pdf/syntax/strings';
import { readNumberTree, writeNumberTree, type NumberTree } from './trees';

export interface PageLabel {
  /** The numbering style: D, R, r, A or a. Without one, the label is only `prefix`. */
  style: string | undefined;
  prefix: string;
  number: number;
}

function createDefaultLabel(pageIndex: number): PageLabel {
  return { style: 'D', prefix: '', number: pageIndex + 1 };
}

function isSuccessor(label: PageLabel, previous: PageLabel): boolean {
  return label.style === previous.style && label.prefix === previous.prefix && label.number === previous.number + 1;
}

/** Returns a label per page. Labels that only count 1, 2, 3 are null, so that such pages are renumbered. */
export function readPageLabels(root: PDFDict | undefined, pageCount: number): (PageLabel | null)[] {
  const ranges = readNumberTree(root);
  let label = createDefaultLabel(-1);
  const labels = Array.from({ length: pageCount }, (_, pageIndex) => {
    const range = root?.context.lookup(ranges.get(pageIndex));
    label =
      range instanceof PDFDict
        ? { style: getName(range, 'S'), prefix: getText(range, 'P') ?? '', number: getNumber(range, 'St') ?? 1 }
        : { ...label, number: label.number + 1 };
    return label;
  });
  const isDefault = labels.every((pageLabel, pageIndex) => isSuccessor(pageLabel, createDefaultLabel(pageIndex - 1)));
  return isDefault ? labels.map(() => null) : labels;
}

/** Returns undefined if no page has a label. */
export function writePageLabels(context: PDFContext, pageLabels: (PageLabel | null)[]): PDFRef | undefined {
  if (pageLabels.every((label) => label === null)) return undefined;
  const labels = pageLabels.map((label, pageIndex) => label ?? createDefaultLabel(pageIndex));
  const ranges: NumberTree = new Map();
  labels.forEach((label, pageIndex) => {
    if (pageIndex > 0 && isSuccessor(label, labels[pageIndex - 1])) return;
    const prefix = label.prefix ? createTextString(label.prefix) : undefined;
    ranges.set(pageIndex, context.obj({ S: label.style, P: prefix, St: label.number }));
  });
  return writeNumberTree(context, ranges);
}
