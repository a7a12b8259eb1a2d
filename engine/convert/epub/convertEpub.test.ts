import { convertFiles, readLinks } from '@/testing/conversion';
import { createEpub, createSolidPng } from '@/testing/conversionFixtures';
import { readBookmarks } from '@/testing/navigationInspection';
import { getPixel, renderPdfPage } from '@/testing/pdfInspection';

function convertBook(...book: Parameters<typeof createEpub>) {
  return convertFiles({ 'book.epub': createEpub(...book) });
}

function createEncryptionEntry(algorithm: string) {
  return {
    'META-INF/encryption.xml': `<encryption><e:EncryptedData><e:EncryptionMethod Algorithm="${algorithm}"/></e:EncryptedData></encryption>`,
  };
}

describe('EPUB', () => {
  it('bookmarks each chapter on its own page', async () => {
    const { bytes } = await convertBook({ First: '<p>one</p>', Second: '<p>two</p>' });
    expect(await readBookmarks(bytes)).toEqual([
      ['First', 0],
      ['Second', 1],
    ]);
  });

  it('reads the navigation map of EPUB 2', async () => {
    const map =
      '<ncx><navMap><navPoint><navLabel><text>Old</text></navLabel><content src="1.xhtml#a"/></navPoint></navMap></ncx>';
    const { bytes } = await convertBook({ First: 'one', Second: '<a id="a"/>two' }, { 'book/nav.xhtml': map });
    expect(await readBookmarks(bytes)).toEqual([['Old', 1]]);
  });

  it('links to another chapter that has the same anchor name', async () => {
    const { bytes } = await convertBook({
      First: '<a id="note" href="1.xhtml#note">see</a>',
      Second: '<p id="note">note</p>',
    });
    expect(await readLinks(bytes)).toEqual([1]);
  });

  it('draws an image from the archive', async () => {
    const { bytes } = await convertBook(
      { Cover: '<img src="../art/red%20cover.png"/>' },
      { 'art/red cover.png': createSolidPng([255, 0, 0]) },
    );
    expect(getPixel(await renderPdfPage(bytes), 75, 80)).toEqual([255, 0, 0]);
  });

  it('refuses a book with DRM', async () => {
    const entries = createEncryptionEntry('http://www.w3.org/2001/04/xmlenc#aes128-cbc');
    await expect(convertBook({ First: 'one' }, entries)).rejects.toMatchObject({ code: 'drmProtectedBook' });
  });

  it('accepts a book whose fonts are obfuscated', async () => {
    expect(
      (await convertBook({ First: 'one' }, createEncryptionEntry('http://www.idpf.org/2008/embedding'))).text,
    ).toBe('one');
  });
});
