import fc from 'fast-check';
import { intersectRects } from '@/domain/geometry';
import { readPageLines } from '@/engine/pdfium/pageText';
import { convertFiles, repeatLines } from '@/testing/conversion';
import { inspectWithPdfium } from '@/testing/pdfInspection';

const WORD_PLACEHOLDER = '@';

const { block: htmlArbitrary } = fc.letrec<{ block: string }>((tie) => {
  const blocks = fc.array(tie('block'), { minLength: 1, maxLength: 3 });
  const span = fc.integer({ min: 1, max: 2 });
  const cell = fc
    .tuple(tie('block'), span, span)
    .map(([html, columnSpan, rowSpan]) => `<td colspan=${columnSpan} rowspan=${rowSpan}>${html}`);
  const row = fc.array(cell, { minLength: 1, maxLength: 3 }).map((cells) => `<tr>${cells.join('')}`);
  return {
    block: fc.oneof(
      { maxDepth: 3, depthSize: 'max' },
      fc.constantFrom(1, 8, 120).map((wordCount) => `<p>${`${WORD_PLACEHOLDER} `.repeat(wordCount)}</p>`),
      blocks.map((items) => `<h2>${WORD_PLACEHOLDER}</h2><ul><li>${items.join('<li>')}</ul>`),
      blocks.map((items) => `<div style="margin: 20pt; padding: 10pt; border: solid">${items.join('')}</div>`),
      fc
        .array(row, { minLength: 1, maxLength: 3 })
        .map((rows) => `<table><thead><tr><th>Header<tbody>${rows.join('')}</table>`),
    ),
  };
});

/** Numbers the words of `template`, and returns them with the words that are visible on each page. */
async function layOutTemplate(template: string) {
  let wordCount = 0;
  const { bytes } = await convertFiles({ 'a.html': template.replaceAll(WORD_PLACEHOLDER, () => `w${wordCount++}`) });
  const pages = await inspectWithPdfium(bytes, undefined, (document) =>
    Array.from({ length: document.pageCount }, (_, pageIndex) =>
      readPageLines(document, pageIndex).flatMap(({ words }) => words),
    ),
  );
  return { sourceWords: repeatLines(wordCount, (index) => `w${index}`), pages };
}

describe('any nesting of boxes, lists and tables', () => {
  const layouts: Awaited<ReturnType<typeof layOutTemplate>>[] = [];

  beforeAll(async () => {
    for (const template of fc.sample(htmlArbitrary, { seed: 7, numRuns: 20 }))
      layouts.push(await layOutTemplate(template));
  });

  it('shows every word once', () => {
    for (const { sourceWords, pages } of layouts) {
      const shownWords = pages
        .flat()
        .map(({ text }) => text)
        .filter((text) => text.startsWith('w'));
      expect(shownWords.sort()).toEqual(sourceWords.sort());
    }
  });

  it('draws no word over another', () => {
    const overlappingWords = layouts
      .flatMap(({ pages }) => pages)
      .flatMap((words) =>
        words.filter((word, index) =>
          words.slice(0, index).some(({ rect }) => (intersectRects(rect, word.rect)?.height ?? 0) > rect.height / 4),
        ),
      );
    expect(overlappingWords.map(({ text }) => text)).toEqual([]);
  });
});
