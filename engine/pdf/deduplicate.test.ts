import { ContentFixture } from '@/testing/contentFixtures';
import { deduplicateObjects } from './deduplicate';

let fixture: ContentFixture;

beforeEach(async () => {
  fixture = await ContentFixture.createEmpty();
});

it('merges objects that differ only in references to equal objects', () => {
  const [first, second] = [0, 1].map(() => fixture.addImage(7, { SMask: fixture.addImage(9) }));
  fixture.addPage('', { XObject: { A: first, B: second } });
  expect(deduplicateObjects(fixture.document).get(second)).toBe(first);
});

it('tells apart streams of one length by their bytes', () => {
  const [A, B, C, D] = [1, 2, 3, 2].map((level) => fixture.addImage(level));
  fixture.addPage('', { XObject: { A, B, C, D } });
  expect([...deduplicateObjects(fixture.document)]).toEqual([[D, B]]);
});

it('keeps two layers with the same name distinct', () => {
  const [A, B] = [0, 1].map(() => fixture.addObject({ Type: 'OCG', Name: 'Layer' }));
  fixture.addPage('', { Properties: { A, B } });
  expect(deduplicateObjects(fixture.document).size).toBe(0);
});

it('keeps the equal appearances of two fields distinct', () => {
  const widgets = [0, 1].map(() => fixture.addObject({ Subtype: 'Widget', AP: { N: fixture.addForm('/Tx BMC EMC') } }));
  fixture.addPage('', {}, { Annots: widgets });
  expect(deduplicateObjects(fixture.document).size).toBe(0);
});

it('terminates on resources that contain themselves', () => {
  const { context } = fixture.document;
  const resources = context.nextRef();
  const [A, B] = [0, 1].map(() => fixture.addForm('/A Do', resources));
  context.assign(resources, context.obj({ XObject: { A, B } }));
  fixture.addPage('', resources);
  expect([...deduplicateObjects(fixture.document)]).toEqual([[B, A]]);
});
