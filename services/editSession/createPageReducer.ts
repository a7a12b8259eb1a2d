import type { EditedPage } from '@/domain/pages/editedPage';
import type { Edit } from '@/domain/pages/edits';
import { reduceEdits } from '@/domain/pages/reduceEdits';

/**
 * Returns a function that gives the pages after the edits of a session. It caches the result of each edit, which is
 * valid because a history is a stack: an edit always follows the same edits. So an undo costs nothing, a new edit
 * costs one step, and the pages that it leaves alone keep their identity and are not rendered again.
 */
export function createPageReducer(sourcePages: EditedPage[]): (edits: readonly Edit[]) => EditedPage[] {
  const pagesAfterEdit = new WeakMap<Edit, EditedPage[]>();
  function applyEdit(pages: EditedPage[], edit: Edit): EditedPage[] {
    const nextPages = pagesAfterEdit.get(edit) ?? reduceEdits(pages, [edit]);
    pagesAfterEdit.set(edit, nextPages);
    return nextPages;
  }
  return (edits) => edits.reduce(applyEdit, sourcePages);
}
