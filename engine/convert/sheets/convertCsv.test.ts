import { convertFiles, repeatLines } from '@/testing/conversion';
import { parseCsv } from './parseCsv';

describe('parseCsv', () => {
  it.each([
    ['commas', 'Item,Price\nTea,"1,50"\n'],
    ['semicolons and decimal commas', 'Item;Price\r\nTea;1,50\r\n'],
    ['tabs', 'Item\tPrice\rTea\t1,50'],
    ['a line that names the delimiter', 'sep=|\r\nItem|Price\r\nTea|1,50'],
    ['blank rows', 'Item;Price\n;\n\nTea;1,50\n\n'],
  ])('reads a file with %s', (_, text) => {
    expect(parseCsv(text)).toEqual([
      ['Item', 'Price'],
      ['Tea', '1,50'],
    ]);
  });

  it('finds the delimiter below a title', () => {
    expect(parseCsv('Prices, 2024\n\nItem;Price\nTea;2')).toEqual([['Prices, 2024'], ['Item', 'Price'], ['Tea', '2']]);
  });
});

describe('CSV', () => {
  it('shows values exactly as written', async () => {
    expect((await convertFiles({ 'a.csv': '007,01/02/2024,=1+1,1e3' })).text).toBe('007 01/02/2024 =1+1 1e3');
  });

  it('repeats the header, and not the title, on later pages', async () => {
    const rows = repeatLines(60, (index) => `item${index};${index}`);
    const { pageTexts } = await convertFiles({ 'a.csv': ['Stock list', 'Name;Count', ...rows].join('\n') });
    expect(pageTexts).toEqual([
      expect.stringMatching(/^Stock list Name Count item0/),
      expect.stringMatching(/^Name Count item/),
    ]);
  });

  it('continues a very wide table on further pages', async () => {
    const names = repeatLines(80, (index) => `column${index}`);
    const { pageCount, text } = await convertFiles({ 'a.csv': names.join(',') });
    expect(pageCount).toBeGreaterThan(1);
    expect(new Set(text.split(' '))).toEqual(new Set(names));
  });
});
