import { PDFDocument } from 'pdf-lib';
import type { PdfSource } from '@/domain/pdf';
import { MemoryHost } from '@/testing/memoryHost';
import { applyEdits } from '@/testing/pageOperations';
import { createBlankPdf, createNumberEdit, createWatermarkEdit } from '@/testing/stampFixtures';
import { createTestEngine } from '@/testing/testEngine';

const host = new MemoryHost();
const engine = createTestEngine(host);
const scope = { pageIndex: 0, region: null };
let source: PdfSource;

beforeAll(async () => {
  const document = await PDFDocument.create();
  const text = 'The Café isn’t far. More infor-\nmation on the well-\nknown cafe (a+b) is\nhere.';
  document.addPage([300, 400]).drawText(text, { x: 20, y: 370, size: 12, lineHeight: 20 });
  source = { uri: host.addFile(await document.save()) };
});

describe('text search', () => {
  it.each([
    ['ignores case and accents', 'CAFE', 2],
    ['takes a straight apostrophe for a curly one', "isn't", 1],
    ['joins a word that is hyphenated across lines', 'information', 1],
    ['finds a hyphen at the end of a line', 'well-known', 1],
    ['finds a phrase across a line break', 'is  here', 1],
    ['takes the query as literal text', '(a+b)', 1],
    ['does not join separate words', 'onthe', 0],
    ['finds nothing for a blank query', ' ', 0],
  ])('%s', async (_, query, expectedCount) => {
    expect((await engine.run('view.countMatches', { source, scopes: [scope], query })).matchCounts).toEqual([
      expectedCount,
    ]);
  });

  it('returns one rectangle for each line of a match', async () => {
    const { matches } = await engine.run('view.findMatches', { source, scope, query: 'information' });
    expect(matches.map((rects) => rects.map(({ y, height }) => Math.floor((y + height / 2) / 20)))).toEqual([[1, 2]]);
  });

  it.each(['ЧЕРНОВИК', '社外秘', '초안'])('finds %s', async (query) => {
    const edit = createNumberEdit({ format: 'nOfTotal', totalTemplate: 'Черновик 社外秘のコピー 대외비 초안' });
    const uri = host.addFile(await applyEdits(await createBlankPdf(), [edit]));
    expect((await engine.run('view.countMatches', { source: { uri }, scopes: [scope], query })).matchCounts).toEqual([
      1,
    ]);
  });

  it('reports a page without text', async () => {
    const uri = host.addFile(await createBlankPdf());
    expect((await engine.run('view.countMatches', { source: { uri }, scopes: [scope], query: 'a' })).hasText).toBe(
      false,
    );
  });

  it('leaves out text that a pending crop hides', async () => {
    const scopes = [{ pageIndex: 0, region: { x: 0, y: 0, width: 300, height: 35 } }];
    expect((await engine.run('view.countMatches', { source, scopes, query: 'cafe' })).matchCounts).toEqual([1]);
  });
});

describe('view.readWords', () => {
  it('returns the words with their lines', async () => {
    const { words } = await engine.run('view.readWords', { source, scope });
    expect(words.at(-1)).toMatchObject({ text: 'here.', lineIndex: 3, rotation: 0 });
  });

  it('leaves out a watermark', async () => {
    const uri = host.addFile(await applyEdits(await createBlankPdf(), [createWatermarkEdit({ layout: 'tiled' })]));
    expect(await engine.run('view.readWords', { source: { uri }, scope })).toEqual({ words: [] });
  });
});
