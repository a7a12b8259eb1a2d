import { convertFiles, readLinks, readWords } from '@/testing/conversion';

describe('plain text', () => {
  it('shows markup as it is written', async () => {
    expect((await convertFiles({ 'a.txt': '<b>a</b> &amp; *b*' })).text).toBe('<b>a</b> &amp; *b*');
  });

  it('aligns a tab with eight spaces', async () => {
    const { first, second } = await readWords((await convertFiles({ 'a.txt': 'a\tfirst\r\nb       second' })).bytes);
    expect(first.rect.x).toBeCloseTo(second.rect.x, 1);
  });

  it('starts a page at a form feed', async () => {
    expect((await convertFiles({ 'a.txt': 'one\ftwo' })).pageTexts).toEqual(['one', 'two']);
  });
});

describe('Markdown', () => {
  it('lays out a table in columns', async () => {
    const { Price, cheap } = await readWords(
      (await convertFiles({ 'a.md': '|Item|Price|\n|-|-|\n|Long name|cheap|' })).bytes,
    );
    expect(cheap.rect.x).toBeCloseTo(Price.rect.x, 1);
  });

  it('keeps the indentation of code', async () => {
    const { outer, inner } = await readWords((await convertFiles({ 'a.md': '```\nouter\n     inner\n```' })).bytes);
    expect(inner.rect.x).toBeCloseTo(outer.rect.x + outer.rect.width, 0);
  });

  it('links to a heading by its name', async () => {
    expect(await readLinks((await convertFiles({ 'a.md': '[Go](#second-part)\n\n## Second part' })).bytes)).toEqual([
      0,
    ]);
  });

  it('shows the boxes of a task list', async () => {
    expect((await convertFiles({ 'a.md': '- [x] done\n- [ ] open' })).text).toBe('☑ done ☐ open');
  });
});
