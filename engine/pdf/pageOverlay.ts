import { PDFName, type PDFDict, type PDFRef } from 'pdf-lib';
import type { Matrix } from '@/domain/geometry';
import { decodeContent, listPageStreams } from './content/contentStreams';
import { OperatorReader } from './content/OperatorReader';
import { getArray, getDictionary, getRef, getStream } from './objects';
import { findInheritedOwner } from './pageGeometry';
import { formatNumbers } from './writer/formatNumbers';

/** Returns how many `q` before the page's content, and `Q` after it, restore the initial graphics state. */
function countIsolationOperators(page: PDFDict): { saveCount: number; restoreCount: number } {
  let depth = 0;
  let minDepth = 0;
  try {
    const reader = new OperatorReader(decodeContent(listPageStreams(page)));
    for (let operator = reader.readOperator(); operator !== null; operator = reader.readOperator()) {
      if (operator === 'q') depth++;
      else if (operator === 'Q') minDepth = Math.min(minDepth, --depth);
    }
  } catch {
    // Content that cannot be read to its end is assumed to be balanced.
    return { saveCount: 1, restoreCount: 1 };
  }
  return { saveCount: 1 - minDepth, restoreCount: 1 - minDepth + depth };
}

/** Copies the dictionaries on the way, which other pages may share. */
function addFormResource(page: PDFDict, formRef: PDFRef): PDFName {
  const { context } = page;
  const resources = getDictionary(findInheritedOwner(page, 'Resources'), 'Resources')?.clone() ?? context.obj({});
  const forms = getDictionary(resources, 'XObject')?.clone() ?? context.obj({});
  let nameNumber = 1;
  while (forms.has(PDFName.of(`Overlay${nameNumber}`))) nameNumber++;
  const name = PDFName.of(`Overlay${nameNumber}`);
  forms.set(name, formRef);
  resources.set(PDFName.XObject, forms);
  page.set(PDFName.Resources, resources);
  return name;
}

/** Draws a form XObject above a page's content, whatever graphics state that content leaves. `matrix` maps to user space. */
export function drawFormOverPage(page: PDFDict, formRef: PDFRef, matrix: Matrix): void {
  const { context } = page;
  const { saveCount, restoreCount } = countIsolationOperators(page);
  const drawing = `q ${formatNumbers(matrix, 6)} cm${addFormResource(page, formRef)} Do Q\n`;
  const prefix = context.register(context.stream('q\n'.repeat(saveCount)));
  const suffix = context.register(context.stream(`\n${'Q\n'.repeat(restoreCount)}${drawing}`));
  const contents = getStream(page, 'Contents') ? [getRef(page, 'Contents')] : getArray(page, 'Contents')?.asArray();
  page.set(PDFName.Contents, context.obj([prefix, ...(contents ?? []), suffix]));
}
