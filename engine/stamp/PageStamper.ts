import type { PDFDict } from 'pdf-lib';
import { multiplyMatrices, type Size } from '@/domain/geometry';
import type { PageStamp } from '@/domain/stamp/pageStamps';
import type { Watermark } from '@/domain/stamp/watermark';
import { getPageGeometry } from '@/engine/pdf/pageGeometry';
import { drawFormOverPage } from '@/engine/pdf/pageOverlay';
import { createPageNumberForm } from './pageNumberForm';
import { getFormToRectMatrix, type StampForm, type StampTarget } from './stampForm';
import { createWatermarkForm, createWatermarkTile, type WatermarkTile } from './watermarkForm';

interface SharedWatermark {
  tile: WatermarkTile;
  formsByPageSize: Map<string, StampForm>;
}

/** Stamps the pages of one document. A watermark is stored once, and laid out once for each page size. */
export class PageStamper {
  private readonly watermarks = new Map<Watermark, SharedWatermark>();

  constructor(private readonly target: StampTarget) {}

  async drawStamp(page: PDFDict, stamp: PageStamp): Promise<void> {
    const { displaySize, displayToUserMatrix } = getPageGeometry(page);
    const { formRef, rect } = await this.createStampForm(stamp, displaySize);
    drawFormOverPage(page, formRef, multiplyMatrices(getFormToRectMatrix(rect), displayToUserMatrix));
  }

  createStampForm(stamp: PageStamp, pageSize: Size): Promise<StampForm> {
    return stamp.type === 'watermark'
      ? this.getWatermarkForm(stamp.watermark, pageSize)
      : createPageNumberForm(this.target, stamp.text, stamp.style, pageSize);
  }

  private async getWatermarkForm(watermark: Watermark, pageSize: Size): Promise<StampForm> {
    const shared: SharedWatermark = this.watermarks.get(watermark) ?? {
      tile: await createWatermarkTile(this.target, watermark),
      formsByPageSize: new Map(),
    };
    this.watermarks.set(watermark, shared);
    const key = `${pageSize.width}x${pageSize.height}`;
    const form = shared.formsByPageSize.get(key) ?? createWatermarkForm(this.target, shared.tile, watermark, pageSize);
    shared.formsByPageSize.set(key, form);
    return form;
  }
}
