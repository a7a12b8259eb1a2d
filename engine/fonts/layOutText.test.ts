import { installedAssets } from '@/testing/memoryHost';
import { loadFontStack } from './fontStack';
import { layOutText, type TextLayoutOptions } from './layOutText';

/** Every Latin character is 6 points wide. */
function layOutMonospace(text: string, options?: TextLayoutOptions) {
  return layOutText(installedAssets, text, { family: 'Cousine', size: 10 }, options);
}

async function getLineTexts(text: string, options?: TextLayoutOptions) {
  return (await layOutMonospace(text, options)).lines.map((line) => line.text);
}

async function listFontNames(text: string) {
  return (await loadFontStack(installedAssets, { family: 'Arimo' }, text)).map(({ font }) => font.name);
}

describe('layOutText', () => {
  it('starts a line at each kind of line ending', async () => {
    expect(await getLineTexts('a\r\nb\n\nc\rd')).toEqual(['a', 'b', '', 'c', 'd']);
  });

  it('wraps between words', async () => {
    expect(await getLineTexts('one two three', { maxWidth: 45 })).toEqual(['one two', 'three']);
  });

  it('breaks a word that is wider than maxWidth', async () => {
    expect(await getLineTexts('abcdefg', { maxWidth: 20 })).toEqual(['abc', 'def', 'g']);
  });

  it('does not start a line with closing CJK punctuation', async () => {
    expect(await getLineTexts('一二三。四', { maxWidth: 31 })).toEqual(['一二', '三。四']);
  });

  it('centres shorter lines', async () => {
    const { lines } = await layOutMonospace('abcd\nab', { align: 'center' });
    expect(lines.map(({ x }) => Math.round(x))).toEqual([0, 6]);
  });

  it('orders the runs of a right-to-left paragraph from the right', async () => {
    const { lines } = await layOutMonospace('صفحة12');
    expect(lines[0].runs.map(({ text }) => text)).toEqual(['12', 'صفحة']);
  });

  it('reports characters that no bundled font has', async () => {
    expect((await layOutMonospace('สวัสดี')).hasMissingGlyphs).toBe(true);
  });
});

describe('loadFontStack', () => {
  it('loads no fallback for text that the chosen font covers', async () => {
    expect(await listFontNames('Größe\nразмер')).toEqual(['Arimo-Regular']);
  });

  it('takes Han characters from the Japanese font when the text has kana', async () => {
    expect(await listFontNames('直す')).toEqual(['Arimo-Regular', 'NotoSansJP']);
  });

  it('loads no CJK font for a script that they lack', async () => {
    expect(await listFontNames('สวัสดี')).toEqual(['Arimo-Regular']);
  });
});
