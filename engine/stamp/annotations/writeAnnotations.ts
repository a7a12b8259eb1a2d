import { PDFDict, PDFName, PDFString, type PDFObject, type PDFPage } from 'pdf-lib';
import type { EditedPage } from '@/domain/pages/editedPage';
import { getAnnotationChanges, toDisplaySpace, type Annotation } from '@/domain/stamp/annotations';
import { getArray, getDictionary, getElements } from '@/engine/pdf/objects';
import { getPageGeometry } from '@/engine/pdf/pageGeometry';
import { createTextString } from '@/engine/pdf/syntax/strings';
import type { StampTarget } from '@/engine/stamp/stampForm';
import { ANNOTATION_NAME_PREFIX, createAnnotationEntries } from './annotationEntries';
import { readAnnotations } from './readAnnotations';

const PRINT_FLAG = 4;
const CONTENT_KEYS = ['Contents', 'RC', 'AP'].map(PDFName.of);

function createAnnotationDictionary(page: PDFPage, { id }: Annotation): PDFDict {
  const NM = createTextString(ANNOTATION_NAME_PREFIX + id);
  return page.doc.context.obj({ Type: 'Annot', P: page.ref, F: PRINT_FLAG, NM });
}

/** Returns `annotations` with their pop-up windows and replies, and those of the replies. */
function includeDependents(annotations: PDFObject[], pageAnnotations: PDFObject[]): Set<PDFDict> {
  const candidates = pageAnnotations.filter((candidate) => candidate instanceof PDFDict);
  const included = new Set(annotations.filter((annotation) => annotation instanceof PDFDict));
  for (const owner of included) {
    candidates
      .filter((candidate) => (getDictionary(candidate, 'IRT') ?? getDictionary(candidate, 'Parent')) === owner)
      .forEach((dependent) => included.add(dependent));
  }
  return included;
}

/** A changed annotation keeps its dictionary, and with it its author, comment and replies. */
export async function writeAnnotationChanges(
  target: StampTarget,
  page: PDFPage,
  editedPage: EditedPage,
): Promise<void> {
  const { annotations, deletedIds } = getAnnotationChanges(editedPage);
  if (annotations.length === 0 && deletedIds.length === 0) return;
  const { context } = target;
  const geometry = getPageGeometry(page.node);
  const savedAnnotations = getElements(page.node, 'Annots');
  const savedIndexes = new Map(readAnnotations(page.node).map(({ id, savedIndex }) => [id, savedIndex]));
  const findSaved = (id: string): PDFObject | undefined => savedAnnotations[savedIndexes.get(id) ?? -1];
  const elements = getArray(page.node, 'Annots')?.asArray() ?? [];

  for (const annotation of annotations) {
    const saved = findSaved(annotation.id);
    const dictionary = saved instanceof PDFDict ? saved : createAnnotationDictionary(page, annotation);
    const entries = await createAnnotationEntries(target, toDisplaySpace(annotation, editedPage), geometry);
    entries.entries().forEach(([key, value]) => dictionary.set(key, value));
    dictionary.set(PDFName.of('M'), PDFString.fromDate(new Date()));
    if (dictionary !== saved) elements.push(context.register(dictionary));
  }

  const deletedAnnotations = deletedIds.flatMap((id) => findSaved(id) ?? []);
  const removed = includeDependents(deletedAnnotations, savedAnnotations);
  // The structure tree may still refer to a removed annotation, which would keep its text in the file.
  removed.forEach((dictionary) => CONTENT_KEYS.forEach((key) => dictionary.delete(key)));
  const isRemoved = (object?: PDFObject): boolean => object instanceof PDFDict && removed.has(object);
  page.node.set(PDFName.Annots, context.obj(elements.filter((element) => !isRemoved(context.lookup(element)))));
}
