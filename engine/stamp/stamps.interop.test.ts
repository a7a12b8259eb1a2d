import { readFileSync } from 'node:fs';
import { flattenAlpha } from '@/engine/codecs/channels';
import { decodeImageFile } from '@/engine/images/files/decodeImageFile';
import { runCommand, setUpTemporaryDirectory } from '@/testing/commands';
import { installedAssets } from '@/testing/memoryHost';
import { applyEdits } from '@/testing/pageOperations';
import { computeMeanDifference, renderPdfPage } from '@/testing/pdfInspection';
import {
  HIGHLIGHT,
  PAGE_SIZE,
  SAMPLE_TEXTS,
  TEXT_BOX,
  createAnnotationEdit,
  createBlankPdf,
  createNumberEdit,
  createWatermarkEdit,
} from '@/testing/stampFixtures';

const directory = setUpTemporaryDirectory();
const PIXELS_PER_POINT = 3;

const EDITS = Object.entries({
  'a highlight': createAnnotationEdit(HIGHLIGHT),
  'a text box': createAnnotationEdit({ ...TEXT_BOX, fontSize: 32 }),
  'a boxed page number': createNumberEdit({ background: 'box', bgColor: '#000000', sizePt: 40 }),
  'a translucent tiled watermark': createWatermarkEdit({ layout: 'tiled', opacity: 30, rotationDeg: -30 }),
  ...Object.fromEntries(
    Object.entries(SAMPLE_TEXTS).map(([script, text]) => [
      `${script} text`,
      createWatermarkEdit({ text, rotationDeg: -30 }),
    ]),
  ),
});

async function renderWithPoppler(bytes: Uint8Array) {
  const options = ['-png', '-singlefile', '-cropbox', '-r', String(72 * PIXELS_PER_POINT)];
  await runCommand('pdftoppm', [...options, directory.writeFile('stamped.pdf', bytes), directory.getPath('page')]);
  return flattenAlpha(await decodeImageFile(readFileSync(directory.getPath('page.png')), installedAssets));
}

async function renderWithPdfium(bytes: Uint8Array) {
  return flattenAlpha(await renderPdfPage(bytes, { widthPixels: PAGE_SIZE.width * PIXELS_PER_POINT }));
}

it.each(EDITS)('poppler draws %s on a rotated, cropped page as PDFium does', async (_, edit) => {
  const blank = await createBlankPdf({ rotation: 90, offset: 30 });
  const stamped = await applyEdits(blank, [edit]);
  const expected = await renderWithPdfium(stamped);
  const inkAmount = computeMeanDifference(expected, await renderWithPdfium(blank));
  expect(computeMeanDifference(await renderWithPoppler(stamped), expected)).toBeLessThan(inkAmount / 4);
});

it('qpdf accepts a file with every kind of stamp', async () => {
  const bytes = await applyEdits(
    await createBlankPdf(),
    EDITS.map(([, edit]) => edit),
  );
  expect(await runCommand('qpdf', ['--check', directory.writeFile('stamped.pdf', bytes)])).toMatchObject({
    exitCode: 0,
  });
});
