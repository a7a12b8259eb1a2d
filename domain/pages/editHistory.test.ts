import fc from 'fast-check';
import { createEditedPages } from './editedPage';
import { EMPTY_HISTORY, MAX_UNDO_COUNT, pushEdit, redoEdit, undoEdit, type EditHistory } from './editHistory';
import type { Edit } from './edits';
import { reduceEdits } from './reduceEdits';

const sourcePages = createEditedPages(Array.from({ length: 12 }, (_, index) => ({ width: 300 + index, height: 500 })));
const rotateEdit: Edit = { type: 'rotate', pageIndexes: [0], payload: { degrees: 90 } };

function getPages(history: EditHistory) {
  return reduceEdits(sourcePages, history.edits);
}

/** Maps three random numbers to an edit that is valid for `pageCount` pages. */
function createEdit([typeSeed, pageSeed, targetSeed]: number[], pageCount: number): Edit {
  const pageIndexes = [pageSeed % pageCount];
  const rect = { x: (targetSeed % 5) / 10, y: 0.1, width: 0.5, height: 0.5 };
  const edits: Edit[] = [
    { ...rotateEdit, pageIndexes },
    { type: 'reorder', pageIndexes, payload: { targetIndex: targetSeed % pageCount } },
    { type: 'crop', pageIndexes, payload: { rect, unit: 'fraction' } },
  ];
  if (pageCount > 1) edits.push({ type: 'delete', pageIndexes, payload: null });
  return edits[typeSeed % edits.length];
}

/** A history of random edits, with a copy of the pages before the first edit and after each one. */
const editingRun = fc
  .array(fc.tuple(fc.nat(), fc.nat(), fc.nat()), { maxLength: MAX_UNDO_COUNT, size: 'max' })
  .map((seedList) => {
    let history = EMPTY_HISTORY;
    const snapshots = [structuredClone(sourcePages)];
    for (const seeds of seedList) {
      history = pushEdit(history, createEdit(seeds, getPages(history).length));
      snapshots.push(structuredClone(getPages(history)));
    }
    return { history, snapshots };
  });

describe('the edit history', () => {
  it('restores every earlier state, and finally the document, as edits are undone', () => {
    const property = fc.property(editingRun, ({ history, snapshots }) => {
      for (const expectedPages of [...snapshots].reverse()) {
        expect(getPages(history)).toEqual(expectedPages);
        history = undoEdit(history);
      }
      expect(history.edits).toEqual([]);
    });
    fc.assert(property, { seed: 9 });
  });

  it('returns to the last state when every undone edit is redone', () => {
    const property = fc.property(editingRun, ({ history }) => {
      const undone = history.edits.reduce(undoEdit, history);
      expect(history.edits.reduce(redoEdit, undone)).toEqual(history);
    });
    fc.assert(property, { seed: 9 });
  });

  it('keeps an edit applied once it is too old to undo', () => {
    const edits = Array<Edit>(MAX_UNDO_COUNT + 1).fill(rotateEdit);
    const history = edits.reduce(pushEdit, EMPTY_HISTORY);
    expect(edits.reduce(undoEdit, history).edits).toEqual([rotateEdit]);
  });

  it('clears the redo stack on a new edit', () => {
    const undone = undoEdit(pushEdit(EMPTY_HISTORY, rotateEdit));
    expect(pushEdit(undone, rotateEdit).redoStack).toEqual([]);
  });
});
