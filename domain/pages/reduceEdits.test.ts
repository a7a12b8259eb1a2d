import type { Rect } from '@/domain/geometry';
import { createEditedPages, getDisplaySize } from './editedPage';
import type { Edit } from './edits';
import { reduceEdits } from './reduceEdits';

const pages = createEditedPages(Array(4).fill({ width: 200, height: 400 }));
const rotateEdit: Edit = { type: 'rotate', pageIndexes: [0], payload: { degrees: 90 } };

function createCropEdit(rect: Rect, unit: 'point' | 'fraction' = 'point'): Edit {
  return { type: 'crop', pageIndexes: [0], payload: { rect, unit } };
}

describe('reduceEdits', () => {
  it('puts the first moved page at targetIndex', () => {
    const result = reduceEdits(pages, [{ type: 'reorder', pageIndexes: [0, 1], payload: { targetIndex: 1 } }]);
    expect(result.map((page) => page.sourceIndex)).toEqual([2, 0, 1, 3]);
  });

  it('reads the indexes of an edit against the result of the previous one', () => {
    const [firstPage] = reduceEdits(pages, [{ type: 'delete', pageIndexes: [0], payload: null }, rotateEdit]);
    expect(firstPage).toMatchObject({ sourceIndex: 1, rotation: 90 });
  });

  it('refuses to delete every page', () => {
    const edit: Edit = { type: 'delete', pageIndexes: [0, 1, 2, 3], payload: null };
    expect(() => reduceEdits(pages, [edit])).toThrow(expect.objectContaining({ code: 'noPagesLeft' }));
  });

  it('measures a crop on the rotated page', () => {
    const [page] = reduceEdits(pages, [rotateEdit, createCropEdit({ x: 0, y: 0, width: 100, height: 50 })]);
    expect(page.cropRect).toEqual({ x: 0, y: 300, width: 50, height: 100 });
  });

  it('clips a crop to the page', () => {
    const [page] = reduceEdits(pages, [createCropEdit({ x: 150, y: 0, width: 100, height: 50 })]);
    expect(getDisplaySize(page)).toEqual({ width: 50, height: 50 });
  });

  it('removes a pending crop when the whole page is chosen', () => {
    const wholePageEdit = createCropEdit({ x: 0, y: 0, width: 1, height: 1 }, 'fraction');
    const [page] = reduceEdits(pages, [createCropEdit({ x: 9, y: 9, width: 50, height: 50 }), wholePageEdit]);
    expect(page.cropRect).toBeNull();
  });

  it('rejects a crop outside the page', () => {
    const edit = createCropEdit({ x: 300, y: 0, width: 50, height: 50 });
    expect(() => reduceEdits(pages, [edit])).toThrow(expect.objectContaining({ code: 'emptyCrop' }));
  });

  it('returns the same object for an unchanged page', () => {
    expect(reduceEdits(pages, [rotateEdit])[1]).toBe(pages[1]);
  });
});
