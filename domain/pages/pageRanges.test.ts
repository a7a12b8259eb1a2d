import { parsePageIndexes, parsePageOrder } from './pageRanges';

describe('parsePageIndexes', () => {
  it.each(['2,5-7', ' 2 , 5 - 7 ,', '2 5–7', '2; 5—7', '２，５－７', '２、５〜７'])('reads "%s"', (text) => {
    expect(parsePageIndexes(text, 10)).toEqual([1, 4, 5, 6]);
  });

  it('ends an open range at the last page', () => {
    expect(parsePageIndexes('9-', 10)).toEqual([8, 9]);
  });

  it('keeps the typed order and drops repeats', () => {
    expect(parsePageIndexes('3,1-3', 10)).toEqual([2, 0, 1]);
  });

  it.each(['', 'abc', '5-3', '1-2-3', '-2', '1.5'])('rejects the syntax of "%s"', (text) => {
    expect(() => parsePageIndexes(text, 10)).toThrow(expect.objectContaining({ code: 'invalidPageRange' }));
  });

  it.each(['0', '11', '1-99999999999'])('rejects "%s" for ten pages', (text) => {
    expect(() => parsePageIndexes(text, 10)).toThrow(expect.objectContaining({ code: 'pageOutOfRange' }));
  });
});

describe('parsePageOrder', () => {
  it('reads a descending range', () => {
    expect(parsePageOrder('4-2,1', 4)).toEqual([3, 2, 1, 0]);
  });

  it.each(['1,2', '1,2,2', '1,2,3,1'])('rejects "%s" as an order of three pages', (text) => {
    expect(() => parsePageOrder(text, 3)).toThrow(expect.objectContaining({ code: 'invalidPageOrder' }));
  });
});
