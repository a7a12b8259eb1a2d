import QuickLru from 'quick-lru';
import { throwIfCancelled } from '@/domain/errors';
import type { Engine } from '@/domain/operations';
import { SerialQueue } from '@/domain/SerialQueue';
import type { RenderStampRequest, StampImage } from '@/domain/stamp/operations';
import { createServiceGetter } from '@/services/AppServices';

/** Images of pending stamps, in memory only. Pages of one size share the image of a watermark. */
class StampPreviews {
  private readonly images = new QuickLru<string, StampImage>({ maxSize: 40 });
  private readonly queue = new SerialQueue();

  constructor(private readonly engine: Engine) {}

  getCachedImage(request: RenderStampRequest): StampImage | undefined {
    return this.images.get(JSON.stringify(request));
  }

  /** Requests wait for each other, so that all but the first of several equal ones find the cache filled. */
  loadImage(request: RenderStampRequest, signal: AbortSignal): Promise<StampImage> {
    return this.queue.runTask(async () => {
      throwIfCancelled(signal);
      const image = this.getCachedImage(request) ?? (await this.engine.run('stamp.renderStamp', request));
      this.images.set(JSON.stringify(request), image);
      return image;
    });
  }
}

export const getStampPreviews = createServiceGetter(({ engine }) => new StampPreviews(engine));
