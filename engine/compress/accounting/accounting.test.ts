import { scanDocument } from '@/engine/pdf/content/scanDocument';
import { deduplicateObjects } from '@/engine/pdf/deduplicate';
import { parsePdf } from '@/engine/pdf/parsePdf';
import { serializePdf } from '@/engine/pdf/writer/serializePdf';
import { ContentFixture } from '@/testing/contentFixtures';
import { serializeToBytes } from '@/testing/pdfFixtures';
import { getByteBreakdown } from './byteBreakdown';
import { measurePageSizes } from './pageSizes';
import { measureSourceObjects } from './sourceSizes';

let fixture: ContentFixture;

beforeEach(async () => {
  fixture = await ContentFixture.createEmpty();
});

const addData = (kilobytes: number, subtype?: string) =>
  fixture.addStream(new Uint8Array(1000 * kilobytes), { Subtype: subtype });
const toKilobytes = (byteCount: number) => Math.floor(byteCount / 1000);

async function measureSourcePages() {
  const file = await parsePdf(await serializeToBytes(fixture.file));
  const sizes = measureSourceObjects(file, deduplicateObjects(file.document));
  return measurePageSizes(await scanDocument(file.document), sizes).map(toKilobytes);
}

it('divides a shared image equally among the pages that draw it', async () => {
  const resources = fixture.addObject({ XObject: { Shared: addData(20, 'Image'), Own: addData(5, 'Image') } });
  for (const content of ['/Shared Do', '/Shared Do /Own Do', '']) fixture.addPage(content, resources);
  expect(await measureSourcePages()).toEqual([10, 15, 0]);
});

it('counts duplicates in the source size of their pages', async () => {
  for (let index = 0; index < 2; index++) fixture.addPage('/I Do', { XObject: { I: addData(20, 'Image') } });
  expect(await measureSourcePages()).toEqual([20, 20]);
});

it('attributes the bytes of a file to images, fonts, content and attachments', async () => {
  const descriptor = fixture.addObject({ Type: 'FontDescriptor', FontFile2: addData(20) });
  const resources = { XObject: { I: addData(10, 'Image') }, Font: { F: { FontDescriptor: descriptor } } };
  fixture.addPage(' '.repeat(30_000), resources);
  fixture.setCatalogEntry('AF', [fixture.addObject({ EF: { F: addData(40) } })]);
  const { images, fonts, content, attachments, other } = getByteBreakdown(
    fixture.document,
    await serializePdf(fixture.file),
  );
  expect([images, fonts, content, attachments, other].map(toKilobytes)).toEqual([10, 20, 30, 40, 0]);
});
