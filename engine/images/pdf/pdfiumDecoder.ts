import type { Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { createBitmap } from '@/engine/codecs/channels';
import { getHeap, withPdfium, type Pdfium } from '@/engine/pdfium/pdfium';
import { PdfiumDocument } from '@/engine/pdfium/PdfiumDocument';
import { concatBytes, encodeLatin1 } from '@/engine/runtime/bytes';
import type { AssetLoader } from '@/engine/runtime/host';

export interface PdfiumImage extends Size {
  /** The dictionary entries, other than the size and length, as PDF syntax. */
  entries: string;
  data: Uint8Array;
  dependencies: Uint8Array[];
}

/** By FPDFBitmap format: Gray, BGR and BGRx. */
const BYTES_PER_PIXEL: Record<number, number | undefined> = { 1: 1, 2: 3, 3: 4 };
const HEADER = '%PDF-1.7\n';
const CONTENT = '/Image Do';

/** Written without pdf-lib, which a worker would take longer to load than to decode most images. */
function createImagePdf({ width, height, entries, data, dependencies }: PdfiumImage): Uint8Array {
  const imageDictionary = `<</Subtype/Image/Width ${width}/Height ${height}${entries}/Length ${data.length}>>`;
  const objects = [
    ...[
      '<</Type/Catalog/Pages 2 0 R>>',
      '<</Type/Pages/Count 1/Kids[3 0 R]>>',
      '<</Type/Page/Parent 2 0 R/MediaBox[0 0 1 1]/Contents 4 0 R/Resources<</XObject<</Image 5 0 R>>>>>>',
      `<</Length ${CONTENT.length}>>stream\n${CONTENT}\nendstream`,
    ].map((body, index) => encodeLatin1(`${index + 1} 0 obj\n${body}\nendobj\n`)),
    concatBytes([encodeLatin1(`5 0 obj\n${imageDictionary}stream\n`), data, encodeLatin1('\nendstream\nendobj\n')]),
    ...dependencies,
  ];
  let offset = HEADER.length;
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const object of objects) {
    table += `${String(offset).padStart(10, '0')} 00000 n \n`;
    offset += object.length;
  }
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${offset}\n%%EOF\n`;
  return concatBytes([encodeLatin1(HEADER), ...objects, encodeLatin1(table + trailer)]);
}

function copyBitmap(pdfium: Pdfium, handle: number): Bitmap {
  const format = pdfium.FPDFBitmap_GetFormat(handle);
  const bytesPerPixel = BYTES_PER_PIXEL[format];
  if (!bytesPerPixel) throw new Error(`PDFium bitmap format ${format} is not an opaque image`);
  const [width, height] = [pdfium.FPDFBitmap_GetWidth(handle), pdfium.FPDFBitmap_GetHeight(handle)];
  const [pointer, stride] = [pdfium.FPDFBitmap_GetBuffer(handle), pdfium.FPDFBitmap_GetStride(handle)];
  const bitmap = createBitmap({ width, height }, bytesPerPixel === 1 ? 1 : 3);
  for (let y = 0; y < height; y++) {
    const row = getHeap(pdfium).subarray(pointer + y * stride, pointer + y * stride + width * bytesPerPixel);
    if (bytesPerPixel === 1) bitmap.data.set(row, y * width);
    else copyBgrRow(row, bytesPerPixel, bitmap.data.subarray(y * width * 3));
  }
  return bitmap;
}

function copyBgrRow(row: Uint8Array, bytesPerPixel: number, output: Uint8Array): void {
  for (let offset = 0, outputOffset = 0; offset < row.length; offset += bytesPerPixel, outputOffset += 3) {
    output[outputOffset] = row[offset + 2];
    output[outputOffset + 1] = row[offset + 1];
    output[outputOffset + 2] = row[offset];
  }
}

/** Returns the image's grey or RGB pixels as PDFium displays them. Throws if it cannot decode them. */
export function decodeWithPdfium(image: PdfiumImage, assets: AssetLoader): Promise<Bitmap> {
  return withPdfium(assets, (pdfium) => {
    const document = new PdfiumDocument(pdfium, createImagePdf(image));
    let handle = 0;
    try {
      handle = document.withPage(0, (page) => pdfium.FPDFImageObj_GetBitmap(pdfium.FPDFPage_GetObject(page, 0)));
      return copyBitmap(pdfium, handle);
    } finally {
      pdfium.FPDFBitmap_Destroy(handle);
      document.close();
    }
  });
}
