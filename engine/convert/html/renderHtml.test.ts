import { convertFiles, readLinks, readWords, repeatLines } from '@/testing/conversion';
import { createSolidPng } from '@/testing/conversionFixtures';
import { readBookmarks } from '@/testing/navigationInspection';
import { getPixel, renderPdfPage } from '@/testing/pdfInspection';

const PAGE_BREAK = '<div style="page-break-before: always"></div>';

function convertHtml(html: string) {
  return convertFiles({ 'page.html': html });
}

async function layOutWords(html: string) {
  return readWords((await convertHtml(html)).bytes);
}

describe('text and styles', () => {
  it('collapses white space across elements', async () => {
    expect((await convertHtml('<p>one\n  <b> two </b> th<i>ree</i></p>')).text).toBe('one two three');
  });

  it('applies the most specific rule', async () => {
    const { word } = await layOutWords(
      '<style>#a { font-size: 30pt } p.b { font-size: 20pt }</style><p id=a class=b>word',
    );
    expect(word.style.fontSize).toBe(30);
  });

  it('lets an important declaration override the style attribute', async () => {
    const { word } = await layOutWords('<style>p { font-size: 30pt !important }</style><p style="font-size: 8pt">word');
    expect(word.style.fontSize).toBe(30);
  });

  it('substitutes custom properties', async () => {
    const { word } = await layOutWords(
      '<style>:root { --size: 25pt } p { font: bold var(--size) serif }</style><p>word',
    );
    expect(word.style).toMatchObject({ fontSize: 25, isBold: true });
  });

  it('ignores invalid declarations and selectors', async () => {
    expect((await convertHtml('<style>p::x:y( { a }</style><p style="color: foo; width: abc">word')).text).toBe('word');
  });

  it('follows print rules and not screen rules', async () => {
    const css = '@media print { .a { display: none } } @media screen { .b { display: none } }';
    expect((await convertHtml(`<style>${css}</style><p class=a>screen<p class=b>paper`)).text).toBe('paper');
  });

  it('darkens white text whose background image is missing', async () => {
    const { bytes } = await convertHtml('<div style="color: white; background: url(a.jpg); font-size: 90pt">█</div>');
    expect(getPixel(await renderPdfPage(bytes), 85, 120)).toEqual([0, 0, 0]);
  });

  it('numbers list items from their start', async () => {
    expect((await convertHtml('<ol start=4 type=I><li>four<li>five</ol>')).text).toBe('IV. four V. five');
  });

  it('puts the items of a flex row side by side', async () => {
    const { left, right } = await layOutWords('<div style="display: flex"><div>left</div><div>right</div></div>');
    expect(right.rect.y).toBeCloseTo(left.rect.y);
  });
});

describe('pagination', () => {
  it('keeps every word of a long document in order', async () => {
    const words = repeatLines(3000, (index) => `word${index}`).join(' ');
    expect((await convertHtml(`<p align=justify>${words}`)).text).toBe(words);
  });

  it('breaks a word that is wider than the page', async () => {
    expect(Object.keys(await layOutWords(repeatLines(100, String).join(''))).join('')).toBe(
      repeatLines(100, String).join(''),
    );
  });

  it('repeats the header of a table on every page', async () => {
    const rows = repeatLines(120, (index) => `<tr><td>row${index}`).join('');
    const { pageTexts } = await convertHtml(`<table><thead><tr><th>Header<tbody>${rows}</table>`);
    expect(pageTexts.map((text) => text.split(' ')[0])).toEqual(['Header', 'Header', 'Header', 'Header']);
  });

  it('continues a cell that is taller than a page', async () => {
    const lines = repeatLines(150, (index) => `line${index}`);
    expect((await convertHtml(`<table><tr><td>${lines.join('<br>')}</table>`)).text).toBe(lines.join(' '));
  });

  it('scales down a table that is wider than the page', async () => {
    const words = await layOutWords(`<table><tr>${repeatLines(20, (index) => `<td>column${index}`).join('')}</table>`);
    expect(words.column19.rect.x + words.column19.rect.width).toBeLessThan(540);
  });
});

describe('navigation', () => {
  it('turns headings into bookmarks', async () => {
    const { bytes } = await convertHtml(`<h1>One</h1>${PAGE_BREAK}<h2>Two</h2>`);
    expect(await readBookmarks(bytes)).toEqual([
      ['One', 0],
      ['Two', 1],
    ]);
  });

  it('links to an anchor inside a paragraph', async () => {
    const { bytes } = await convertHtml(`<a href="#note">see</a>${PAGE_BREAK}<p>a <span id="note">note</span>`);
    expect(await readLinks(bytes)).toEqual([1]);
  });

  it('links only to web, mail and telephone addresses', async () => {
    const urls = [
      'https://example.com/é(1)',
      'javascript:print()',
      'file:///notes.txt',
      'other.html',
      'mailto:a@example.com',
    ];
    const { bytes } = await convertHtml(urls.map((url) => `<p><a href="${url}">link</a>`).join(''));
    expect(await readLinks(bytes)).toEqual(['https://example.com/%C3%A9(1)', 'mailto:a@example.com']);
  });
});

describe('resources', () => {
  it('draws an image that the page contains', async () => {
    const { bytes } = await convertHtml(
      `<img src="data:image/png;base64,${Buffer.from(createSolidPng([255, 0, 0])).toString('base64')}">`,
    );
    expect(getPixel(await renderPdfPage(bytes), 65, 65)).toEqual([255, 0, 0]);
  });

  it.each(['https://example.com/a.png', 'file:///a.png', 'a.png'])(
    'shows the description of the image at %s',
    async (url) => {
      expect(await convertHtml(`<img src="${url}" alt="Logo">`)).toMatchObject({
        text: '[Logo]',
        omissions: ['externalResources'],
      });
    },
  );

  it.each([
    '<p style="background: #fff url(a.jpg) no-repeat">word',
    `<p style="background-image: url(data:image/png;base64,${'A'.repeat(600)})">word`,
    '<body background="a.jpg">word',
  ])('reports that a background image is left out (%#)', async (html) => {
    expect((await convertHtml(html)).omissions).toEqual(['layout']);
  });

  it('does not report a background image that a later rule removes', async () => {
    const html = '<style>p { background-image: url(a.jpg) }</style><p style="background: white">word';
    expect((await convertHtml(html)).omissions).toEqual([]);
  });

  it('neither runs nor shows a script', async () => {
    expect(await convertHtml('<p>before</p><script>document.write("after")</script>')).toMatchObject({
      text: 'before',
      omissions: ['scripts'],
    });
  });

  it('refuses nesting past the limit', async () => {
    await expect(convertHtml('<div>'.repeat(50_000))).rejects.toMatchObject({ code: 'nestingTooDeep' });
  });
});
