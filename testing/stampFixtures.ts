import { PDFDocument, PDFName, degrees } from 'pdf-lib';
import { uniteRects, type Rect } from '@/domain/geometry';
import type { Edit } from '@/domain/pages/edits';
import type { Annotation, Highlight, TextBox } from '@/domain/stamp/annotations';
import { DEFAULT_NUMBER_STYLE, type PageNumberStyle } from '@/domain/stamp/pageNumbers';
import type { Watermark } from '@/domain/stamp/watermark';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { flattenAlpha } from '@/engine/codecs/channels';

export const PAGE_SIZE = { width: 300, height: 400 };

export const SAMPLE_TEXTS = {
  Latin: 'Größe, ação, año, naïve, İşğı',
  Hungarian: 'Szigorúan őrzött űr',
  Russian: 'Черновик',
  Japanese: '社外秘のコピー',
  Korean: '대외비 초안',
  Chinese: '机密草稿',
  Arabic: 'مسودة سرية',
};

export const SOLID_WATERMARK: Watermark = {
  kind: 'text',
  text: 'Fig',
  layout: 'centered',
  opacity: 100,
  rotationDeg: 0,
  scale: 1,
};

export const HIGHLIGHT: Highlight = {
  kind: 'highlight',
  id: 'highlight',
  savedIndex: null,
  color: '#FFFF00',
  rotation: 0,
  rects: [{ x: 40, y: 50, width: 120, height: 20 }],
};

export const TEXT_BOX: TextBox = {
  kind: 'textBox',
  id: 'textBox',
  savedIndex: null,
  color: '#FF0000',
  rotation: 0,
  rect: { x: 40, y: 200, width: 200, height: 60 },
  text: 'Проверить (a\\b)',
  fontSize: 18,
};

/** One page that is displayed at PAGE_SIZE, whatever its rotation and the offset of its /CropBox. */
export async function createBlankPdf({ rotation = 0, offset = 0, content = '' } = {}) {
  const document = await PDFDocument.create();
  const [width, height] =
    rotation % 180 === 0 ? [PAGE_SIZE.width, PAGE_SIZE.height] : [PAGE_SIZE.height, PAGE_SIZE.width];
  const page = document.addPage([width + 3 * offset, height + 3 * offset]);
  page.setCropBox(offset, 2 * offset, width, height);
  page.setRotation(degrees(rotation));
  page.node.set(PDFName.Contents, document.context.register(document.context.stream(content)));
  return document.save();
}

export function createWatermarkEdit(changes: Partial<Watermark> = {}, pageIndexes = [0]): Edit {
  return { type: 'watermark', pageIndexes, payload: { ...SOLID_WATERMARK, ...changes } as Watermark };
}

export function createNumberEdit(changes: Partial<PageNumberStyle> = {}, pageIndexes = [0]): Edit {
  return { type: 'number', pageIndexes, payload: { ...DEFAULT_NUMBER_STYLE, ...changes } };
}

export function createAnnotationEdit(annotation: Annotation, isDeleted = false): Edit {
  return { type: 'annotate', pageIndexes: [0], payload: { annotation, isDeleted } };
}

/** Returns the bounds of the pixels whose blue channel is clearly below that of white. */
export function findInkBounds(image: Bitmap) {
  const bitmap = flattenAlpha(image);
  let bounds: Rect | null = null;
  for (let y = 0; y < bitmap.height; y++) {
    for (let x = 0; x < bitmap.width; x++) {
      if (bitmap.data[(y * bitmap.width + x) * bitmap.channelCount + 2] > 200) continue;
      const pixel = { x, y, width: 1, height: 1 };
      bounds = uniteRects(bounds ?? pixel, pixel);
    }
  }
  if (!bounds) throw new Error('the bitmap is blank');
  return bounds;
}
