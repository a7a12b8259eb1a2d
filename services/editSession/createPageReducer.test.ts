import { createEditedPages } from '@/domain/pages/editedPage';
import type { Edit } from '@/domain/pages/edits';
import { createPageReducer } from './createPageReducer';

const sourcePages = createEditedPages(Array(3).fill({ width: 200, height: 300 }));

function createRotation(pageIndex: number): Edit {
  return { type: 'rotate', pageIndexes: [pageIndex], payload: { degrees: 90 } };
}

describe('createPageReducer', () => {
  it('keeps the identity of an edited page through a later edit of another page', () => {
    const getPages = createPageReducer(sourcePages);
    const firstEdit = createRotation(0);
    expect(getPages([firstEdit])[0]).toBe(getPages([firstEdit, createRotation(1)])[0]);
  });

  it('leaves out an undone edit when another replaces it', () => {
    const getPages = createPageReducer(sourcePages);
    const firstEdit = createRotation(0);
    getPages([firstEdit, createRotation(1)]);
    expect(getPages([firstEdit, createRotation(2)]).map((page) => page.rotation)).toEqual([90, 0, 90]);
  });
});
