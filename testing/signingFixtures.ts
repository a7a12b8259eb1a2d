import { PDFDocument, PDFHexString, PDFName, PDFString } from 'pdf-lib';
import { uniteRects, type Rect } from '@/domain/geometry';
import type { DrawnGraphic } from '@/domain/security/signature';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { WEB_CRYPTO, createHttpTimestampClient } from '@/services/signing/httpTimestampClient';
import { signFile, type SignFileContext, type SignFileRequest } from '@/services/signing/signFile';
import { TEST_PASSPHRASE } from './certificateFixtures';
import { MemoryHost } from './memoryHost';
import { getPixel } from './pdfInspection';
import { createTestEngine } from './testEngine';

/** An "L", twice as wide as it is high: no rotation or reflection maps it to itself. */
export const DRAWN_GRAPHIC: DrawnGraphic = {
  kind: 'drawn',
  strokes: [
    [
      { x: 0, y: 0, t: 0 },
      { x: 0, y: 94, t: 10 },
    ],
    [
      { x: 0, y: 94, t: 20 },
      { x: 194, y: 94, t: 30 },
    ],
  ],
};

export const SIGNATURE_RECT: Rect = { x: 100, y: 250, width: 200, height: 100 };

interface SignOptions extends Partial<SignFileRequest> {
  password?: string;
  certificateFile?: Uint8Array;
}

/** Signs in memory with the real engine and timestamp client. Without a `serverUrl` it makes no request. */
export async function signBytes(input: Uint8Array, options: SignOptions = {}, context: Partial<SignFileContext> = {}) {
  const { password, certificateFile, ...overrides } = options;
  const host = new MemoryHost();
  const request: SignFileRequest = {
    source: { uri: host.addFile(input), password },
    certificate: certificateFile && { uri: host.addFile(certificateFile), passphrase: TEST_PASSPHRASE },
    graphic: DRAWN_GRAPHIC,
    pageIndex: 0,
    rect: SIGNATURE_RECT,
    removeSignatures: false,
    outputDirectoryUri: 'output',
    serverUrl: null,
    ...overrides,
  };
  const signedFile = await signFile(request, {
    engine: createTestEngine(host),
    timestampClient: createHttpTimestampClient({ ...WEB_CRYPTO, fetch }),
    signal: new AbortController().signal,
    ...context,
  });
  return { ...signedFile, bytes: await host.readFile(signedFile.uri) };
}

export async function verifyBytes(bytes: Uint8Array, password?: string) {
  const host = new MemoryHost();
  const request = { source: { uri: host.addFile(bytes), password }, revisions: [] };
  return (await createTestEngine(host).run('security.verifySignatures', request)).reports;
}

export function isInkPixel(bitmap: Bitmap, x: number, y: number) {
  const [red, , blue] = getPixel(bitmap, x, y);
  return blue > red + 40;
}

/** Returns the bounding box of the pixels in the signature's colour. */
export function findInkBounds(bitmap: Bitmap) {
  let bounds: Rect | null = null;
  for (let y = 0; y < bitmap.height; y++) {
    for (let x = 0; x < bitmap.width; x++) {
      const pixel = { x, y, width: 1, height: 1 };
      if (isInkPixel(bitmap, x, y)) bounds = uniteRects(bounds ?? pixel, pixel);
    }
  }
  return bounds;
}

/** In display space on an A4 page. */
export const EMPTY_FIELD_RECT: Rect = { x: 300, y: 642, width: 200, height: 50 };

/** Adds an empty signature field and, with `certificationLevel`, a certification whose value is not a valid signature. */
export async function addEmptySignatureField(bytes: Uint8Array, certificationLevel?: number) {
  const document = await PDFDocument.load(bytes);
  const { context } = document;
  const widget = { Type: 'Annot', Subtype: 'Widget', FT: 'Sig', T: PDFString.of('Client'), Rect: [300, 150, 500, 200] };
  const fields = [context.register(context.obj({ ...widget, F: 4 }))];
  document.getPage(0).node.addAnnot(fields[0]);
  if (certificationLevel) {
    const Reference = [{ TransformMethod: 'DocMDP', TransformParams: { P: certificationLevel } }];
    const value = context.obj({ Type: 'Sig', ByteRange: [0, 1, 2, 1], Contents: PDFHexString.of('3000'), Reference });
    fields.push(context.register(context.obj({ FT: 'Sig', T: PDFString.of('Author'), V: context.register(value) })));
  }
  document.catalog.set(PDFName.of('AcroForm'), context.obj({ Fields: fields }));
  return document.save({ useObjectStreams: false });
}
