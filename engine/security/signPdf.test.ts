import { PDFName, degrees } from 'pdf-lib';
import { HANDWRITING_FONT_FAMILIES } from '@/domain/fonts';
import { getPdfaPart } from '@/engine/pdf/conformance';
import { parsePdf } from '@/engine/pdf/parsePdf';
import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';
import { createCertificateFile } from '@/testing/certificateFixtures';
import { createTextDocument, createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { getPixel, readPageTexts, renderPdfPage } from '@/testing/pdfInspection';
import {
  EMPTY_FIELD_RECT,
  SIGNATURE_RECT,
  addEmptySignatureField,
  findInkBounds,
  isInkPixel,
  signBytes,
  verifyBytes,
} from '@/testing/signingFixtures';

let certificateFile: Uint8Array;
beforeAll(async () => {
  certificateFile = await createCertificateFile();
});

async function getIntegrities(bytes: Uint8Array, password?: string) {
  return (await verifyBytes(bytes, password)).map(({ integrity }) => integrity);
}

function breakCrossReference(bytes: Uint8Array) {
  return encodeLatin1(decodeLatin1(bytes).replace(/startxref\s+\d+\s+%%EOF\s*$/, 'startxref\n1\n%%EOF'));
}

describe.each(['without', 'with'])('placement %s a certificate', (mode) => {
  it.each([0, 90, 180, 270])('is upright in its rectangle on a cropped page rotated by %i degrees', async (angle) => {
    const document = await createTextDocument();
    document.getPage(0).setCropBox(40, 60, 500, 500);
    document.getPage(0).setRotation(degrees(angle));

    const { bytes } = await signBytes(await document.save(), mode === 'with' ? { certificateFile } : {});

    const bitmap = await renderPdfPage(bytes, { widthPixels: 500 });
    const edgeMidpoints = [
      [103, 300],
      [200, 347],
      [297, 300],
      [200, 253],
    ];
    expect(edgeMidpoints.map(([x, y]) => isInkPixel(bitmap, x, y))).toEqual([true, true, false, false]);
  });
});

describe('appearance', () => {
  it('keeps the aspect ratio in a rectangle of another shape', async () => {
    const { application } = await signBytes(await createTextPdf(), { rect: { x: 0, y: 0, width: 400, height: 100 } });

    expect(application.rect).toEqual({ x: 100, y: 0, w: 200, h: 100 });
  });

  it('defaults to the last page', async () => {
    const { bytes } = await signBytes(await createTextPdf(3), { pageIndex: undefined, rect: undefined });

    expect(findInkBounds(await renderPdfPage(bytes, { pageIndex: 2 }))).not.toBeNull();
  });

  it('has no background', async () => {
    const document = await createTextDocument();
    document.getPage(0).drawRectangle({ x: 0, y: 0, width: 595, height: 842 });

    const { bytes } = await signBytes(await document.save(), { certificateFile });

    expect(getPixel(await renderPdfPage(bytes), 200, 300)).toEqual([0, 0, 0]);
  });

  it('ignores a transform that the page content leaves active', async () => {
    const document = await createTextDocument();
    const content = document.context.register(document.context.stream('0.5 0 0 -0.5 0 842 cm q q'));
    document.getPage(0).node.set(PDFName.Contents, content);

    const { bytes } = await signBytes(await document.save());

    expect(isInkPixel(await renderPdfPage(bytes), 200, 347)).toBe(true);
  });

  it('draws a stroke of one point as a dot', async () => {
    const { bytes } = await signBytes(await createTextPdf(), {
      graphic: { kind: 'drawn', strokes: [[{ x: 5, y: 5, t: 0 }]] },
    });

    expect(isInkPixel(await renderPdfPage(bytes), 200, 300)).toBe(true);
  });

  it.each(HANDWRITING_FONT_FAMILIES)('fills the width of its rectangle with text in %s', async (font) => {
    const { bytes } = await signBytes(await createTextPdf(), {
      graphic: { kind: 'typed', text: 'Jeff Quigley', font },
    });

    const bounds = findInkBounds(await renderPdfPage(bytes));
    expect(bounds?.width).toBeGreaterThan(SIGNATURE_RECT.width - 12);
    expect(bounds?.width).toBeLessThan(SIGNATURE_RECT.width);
  });

  it.each(['Çağla Öz', 'Иван Петров', '山田 たろう', '김민준', 'A (B) \\ C'])('writes %s as text', async (text) => {
    const { bytes } = await signBytes(await createTextPdf(), { graphic: { kind: 'typed', text, font: 'Caveat' } });

    expect((await readPageTexts(bytes))[0]).toContain(text);
  });

  it('refuses text that no bundled font can show', async () => {
    const signing = signBytes(await createTextPdf(), { graphic: { kind: 'typed', text: 'ᏣᎳᎩ', font: 'Caveat' } });

    await expect(signing).rejects.toMatchObject({ code: 'unsupportedSignatureText' });
  });

  it('refuses a rectangle outside the page', async () => {
    const signing = signBytes(await createTextPdf(), { rect: { ...SIGNATURE_RECT, x: 500 } });

    await expect(signing).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  it.each([
    [3, 2],
    [4, undefined],
  ])('with an output intent of %i components leaves the PDF/A part %s', async (componentCount, expectedPart) => {
    const document = await createTextDocument();
    const { catalog, context } = document;
    const DestOutputProfile = context.register(context.stream('', { N: componentCount }));
    catalog.set(PDFName.of('OutputIntents'), context.obj([{ DestOutputProfile }]));
    catalog.set(PDFName.of('Metadata'), context.register(context.stream('<pdfaid:part>2</pdfaid:part>')));

    const { bytes } = await signBytes(await document.save());

    expect(getPdfaPart((await parsePdf(bytes)).document)).toBe(expectedPart);
  });
});

describe('certificate signing', () => {
  it('leaves the first signature valid after a second', async () => {
    const first = await signBytes(await createTextPdf(), { certificateFile });

    const second = await signBytes(first.bytes, { certificateFile });

    expect(await getIntegrities(second.bytes)).toEqual(['appended', 'unchanged']);
  });

  it.each(['without', 'with'])('leaves the content of a signed page untouched %s a certificate', async (mode) => {
    const getContent = async (bytes: Uint8Array) => {
      const { node } = (await parsePdf(bytes)).document.getPage(0);
      return `${node.Contents()} ${node.Resources()}`;
    };
    const first = await signBytes(await createTextPdf(), { certificateFile });

    const second = await signBytes(first.bytes, mode === 'with' ? { certificateFile } : {});

    expect(await getContent(second.bytes)).toBe(await getContent(first.bytes));
  });

  it('keeps a protected file protected', async () => {
    const { bytes } = await signBytes(await encryptPdf(await createTextPdf(), 'abcd'), {
      certificateFile,
      password: 'abcd',
    });

    await expect(readPageTexts(bytes)).rejects.toMatchObject({ code: 'passwordRequired' });
    expect(await getIntegrities(bytes, 'abcd')).toEqual(['unchanged']);
  });

  it.each([
    ['certificateExpired', [-10, -1]],
    ['certificateNotYetValid', [1, 10]],
  ] as [string, [number, number]][])('fails with %s outside the validity period', async (code, validityDays) => {
    const signing = signBytes(await createTextPdf(), {
      certificateFile: await createCertificateFile({ validityDays }),
    });

    await expect(signing).rejects.toMatchObject({ code });
  });

  it('fills the empty signature field under the signature', async () => {
    const input = await addEmptySignatureField(await createTextPdf());

    const { bytes } = await signBytes(input, { certificateFile, rect: undefined });

    expect((await parsePdf(bytes)).document.getPage(0).node.Annots()?.size()).toBe(1);
    expect(findInkBounds(await renderPdfPage(bytes))).toMatchObject({ x: 351, y: 643 });
  });

  it('repairs a damaged file before signing it', async () => {
    const { bytes } = await signBytes(breakCrossReference(await createTextPdf()), { certificateFile });

    expect((await parsePdf(bytes)).crossReference.lastSection).not.toBeNull();
  });

  it('refuses to repair a damaged file that is signed', async () => {
    const { bytes } = await signBytes(await createTextPdf(), { certificateFile });

    await expect(signBytes(breakCrossReference(bytes))).rejects.toMatchObject({ code: 'signaturePresent' });
  });
});

describe('a certified file', () => {
  it.each([
    [1, true, EMPTY_FIELD_RECT, 'signingForbidden'],
    [2, true, EMPTY_FIELD_RECT, 'signed'],
    [2, true, SIGNATURE_RECT, 'signatureFieldRequired'],
    [2, false, EMPTY_FIELD_RECT, 'signatureFieldRequired'],
    [3, false, SIGNATURE_RECT, 'signed'],
  ])('of level %i, with certificate %s at %j, gives %s', async (level, hasCertificate, rect, expectedOutcome) => {
    const input = await addEmptySignatureField(await createTextPdf(), level);

    const signing = signBytes(input, { rect, certificateFile: hasCertificate ? certificateFile : undefined });

    expect(
      await signing.then(
        () => 'signed',
        ({ code }) => code,
      ),
    ).toBe(expectedOutcome);
  });

  it('loses a certification that forbids signing only with consent', async () => {
    const input = await addEmptySignatureField(await createTextPdf(), 1);

    const { bytes } = await signBytes(input, { certificateFile, removeSignatures: true });

    expect(await getIntegrities(bytes)).toEqual(['unchanged']);
  });
});
