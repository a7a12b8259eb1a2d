import type { Size } from '@/domain/geometry';
import type { PhotoAnalysis, ScanInput } from '@/domain/scan/operations';
import { FULL_FRAME, rotateCornerOrder } from '@/domain/scan/quad';
import type { EncodedImage } from '@/engine/images/encodedImage';
import type { Task } from '@/engine/runtime/task';
import { analyzePage, cleanPage } from './clean/cleanPage';
import { decodePhoto } from './decodePhoto';
import { detectPage } from './detect/detectPage';
import { encodePage, getOutputLongEdge } from './encodePage';
import type { Photo } from './Photo';

export interface ScannedPage extends PhotoAnalysis {
  paperSize: Size;
  images: EncodedImage[];
}

export function scanPhoto(photo: Photo, input: ScanInput): ScannedPage {
  const corners = input.corners ?? detectPage(photo);
  const analysis = analyzePage(photo, rotateCornerOrder(corners ?? FULL_FRAME, input.rotation));
  const { paperSize } = analysis;
  const page = cleanPage(analysis, input, getOutputLongEdge(analysis, input.mode));
  return { imageSize: photo.size, corners, paperSize, images: encodePage(page, paperSize, input.mode) };
}

export const scanPageTask: Task<{ bytes: Uint8Array; input: ScanInput }, ScannedPage> = {
  name: 'scanPage',
  run: async ({ bytes, input }, assets) => scanPhoto(await decodePhoto(bytes, assets), input),
};
