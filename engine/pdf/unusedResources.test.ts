import type { PDFDict } from 'pdf-lib';
import { ContentFixture } from '@/testing/contentFixtures';
import { getDictionary } from './objects';
import { removeUnusedResources } from './unusedResources';

let fixture: ContentFixture;

beforeEach(async () => {
  fixture = await ContentFixture.createEmpty();
});

const addImages = () => ({ A: fixture.addImage(), B: fixture.addImage(), C: fixture.addImage() });

async function listRemainingNames(page: PDFDict, category = 'XObject') {
  await removeUnusedResources(fixture.document);
  return getDictionary(getDictionary(page, 'Resources'), category)
    ?.keys()
    .map((name) => name.decodeText());
}

it('reduces shared resources to those of the remaining pages', async () => {
  const resources = fixture.addObject({ XObject: addImages() });
  const [page] = ['/A Do', '/B Do', '/C Do'].map((content) => fixture.addPage(content, resources));
  fixture.document.removePage(1);
  expect(await listRemainingNames(page)).toEqual(['A', 'C']);
});

it('keeps what a form without resources takes from the page', async () => {
  const page = fixture.addPage('/X Do', { XObject: { ...addImages(), X: fixture.addForm('/B Do') } });
  expect(await listRemainingNames(page)).toEqual(['B', 'X']);
});

it('keeps what a form names but does not define', async () => {
  const page = fixture.addPage('/X Do', { XObject: { ...addImages(), X: fixture.addForm('/B Do', {}) } });
  expect(await listRemainingNames(page)).toContain('B');
});

it('matches a name that the content escapes', async () => {
  expect(await listRemainingNames(fixture.addPage('/#42 Do', { XObject: addImages() }))).toEqual(['B']);
});

it('keeps everything for undecodable content', async () => {
  const page = fixture.addPage(
    '',
    { XObject: addImages() },
    { Contents: fixture.addStream('corrupt', { Filter: 'FlateDecode' }) },
  );
  expect(await listRemainingNames(page)).toEqual(['A', 'B', 'C']);
});

it('keeps default colour spaces and that of an inline image', async () => {
  const colorSpaces = { DefaultRGB: 'DeviceRGB', Inline: 'DeviceGray', Unused: 'DeviceGray' };
  const page = fixture.addPage('BI /W 1 /H 1 /BPC 8 /CS /Inline ID x EI', { ColorSpace: colorSpaces });
  expect(await listRemainingNames(page, 'ColorSpace')).toEqual(['DefaultRGB', 'Inline']);
});
