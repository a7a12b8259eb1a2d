import type { PageWord } from '@/domain/view/text';
import { createHighlight, selectWords } from './highlight';

function createWord(text: string, x: number, lineIndex: number): PageWord {
  return { text, lineIndex, rotation: 0, rect: { x, y: lineIndex * 20, width: 40, height: 10 } };
}

const WORDS = [
  createWord('one', 0, 0),
  createWord('two', 45, 0),
  createWord('three', 0, 1),
  createWord('cell', 200, 1),
];

function selectTexts([startX, startY]: number[], [endX, endY]: number[]) {
  return selectWords(WORDS, { x: startX, y: startY }, { x: endX, y: endY }, 20).map(({ text }) => text);
}

describe('selectWords', () => {
  it('snaps a drag to whole words in reading order', () => {
    expect(selectTexts([80, 5], [3, 25])).toEqual(['two', 'three']);
  });

  it('selects the same words for a drag backwards', () => {
    expect(selectTexts([3, 25], [80, 5])).toEqual(['two', 'three']);
  });

  it('selects nothing for a drag far from any text', () => {
    expect(selectTexts([0, 300], [90, 300])).toEqual([]);
  });
});

describe('createHighlight', () => {
  it('covers the spaces between the words of a line', () => {
    expect(createHighlight(WORDS.slice(0, 2), '#FFFF00').rects).toEqual([{ x: 0, y: 0, width: 85, height: 10 }]);
  });

  it('leaves the gap between table cells unmarked', () => {
    expect(createHighlight(WORDS.slice(2), '#FFFF00').rects).toEqual([WORDS[2].rect, WORDS[3].rect]);
  });
});
