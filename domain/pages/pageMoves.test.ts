import { createEditedPages } from './editedPage';
import { createDragEdit } from './pageMoves';
import { reduceEdits } from './reduceEdits';

function dragPage(fromIndex: number, dropIndex: number, selectedIndexes: number[]) {
  const pages = createEditedPages(Array(5).fill({ width: 9, height: 9 }));
  return reduceEdits(pages, [createDragEdit(fromIndex, dropIndex, selectedIndexes)]).map((page) => page.sourceIndex);
}

describe('createDragEdit', () => {
  it('moves only the dragged page when it is not selected', () => {
    expect(dragPage(0, 3, [1, 2])).toEqual([1, 2, 3, 0, 4]);
  });

  it('gathers the selection at a later position', () => {
    expect(dragPage(0, 2, [0, 4])).toEqual([1, 2, 0, 4, 3]);
  });

  it('gathers the selection at an earlier position', () => {
    expect(dragPage(4, 2, [0, 4])).toEqual([1, 0, 4, 2, 3]);
  });
});
