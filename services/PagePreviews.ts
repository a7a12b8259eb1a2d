import QuickLru from 'quick-lru';
import { hasErrorCode } from '@/domain/errors';
import type { Engine } from '@/domain/operations';
import type { PdfSource } from '@/domain/pdf';
import type { PdfInfo, RenderPageRequest } from '@/domain/view/operations';
import { joinUri, type FileStore } from './device/FileStore';
import type { DocumentLibrary } from './library/DocumentLibrary';
import type { TemporaryFiles } from './TemporaryFiles';

export type PageImageRequest = Omit<RenderPageRequest, 'outputUri'>;

const MAX_THUMBNAIL_WIDTH_PIXELS = 512;

function isThumbnail({ widthPixels, region, hiddenAnnotationIndexes }: PageImageRequest): boolean {
  return widthPixels <= MAX_THUMBNAIL_WIDTH_PIXELS && !region && !hiddenAnnotationIndexes?.length;
}

/** Page images and page sizes. Thumbnails of unprotected documents are cached as files; all else stays in memory. */
export class PagePreviews {
  private readonly thumbnailUris = new QuickLru<string, string>({ maxSize: 100 });
  private readonly largeImageUris = new QuickLru<string, string>({ maxSize: 4 });
  private readonly pdfInfos = new QuickLru<string, PdfInfo>({ maxSize: 4 });

  constructor(
    private readonly engine: Engine,
    private readonly fileStore: FileStore,
    private readonly library: DocumentLibrary,
    private readonly temporaryFiles: TemporaryFiles,
  ) {}

  async loadPdfInfo({ uri, password }: PdfSource, signal?: AbortSignal): Promise<PdfInfo> {
    const source = { uri, password };
    const key = JSON.stringify(source);
    const info =
      this.pdfInfos.get(key) ?? (await this.engine.run('view.inspectPdf', { source, usesCache: true }, { signal }));
    this.pdfInfos.set(key, info);
    return info;
  }

  getCachedImageUri(request: PageImageRequest): string | undefined {
    return this.getImageCache(request).get(JSON.stringify(request));
  }

  /** Resolves to a URI for an image component. */
  async loadImageUri(request: PageImageRequest, signal?: AbortSignal): Promise<string> {
    const imageUri = this.getCachedImageUri(request) ?? (await this.renderImage(request, signal));
    this.getImageCache(request).set(JSON.stringify(request), imageUri);
    return imageUri;
  }

  /** Drops everything that was made with a password. */
  clearProtectedEntries(): void {
    for (const cache of [this.thumbnailUris, this.largeImageUris, this.pdfInfos]) {
      [...cache.keys()].filter((key) => key.includes('"password":')).forEach((key) => cache.delete(key));
    }
  }

  private getImageCache(request: PageImageRequest): QuickLru<string, string> {
    return isThumbnail(request) ? this.thumbnailUris : this.largeImageUris;
  }

  private async renderImage(request: PageImageRequest, signal?: AbortSignal): Promise<string> {
    const directoryUri = isThumbnail(request) && this.library.getThumbnailDirectoryUri(request.source.uri);
    try {
      if (directoryUri) return await this.renderToFile(request, directoryUri, signal);
    } catch (error) {
      // A full device must still show its documents, so that the user can choose what to delete.
      if (!hasErrorCode(error, 'storageFull')) throw error;
    }
    return (await this.engine.run('view.renderPage', request, { signal })).imageUri;
  }

  private async renderToFile(request: PageImageRequest, directoryUri: string, signal?: AbortSignal): Promise<string> {
    const { engine, fileStore } = this;
    const thumbnailUri = joinUri(directoryUri, `${request.pageIndex}-${request.widthPixels}.jpg`);
    if (!(await fileStore.getInfo(thumbnailUri))) {
      await this.temporaryFiles.withFileUri(async (outputUri) => {
        await engine.run('view.renderPage', { ...request, outputUri }, { signal });
        // Meanwhile another request may have stored it, or the document may have been protected or deleted.
        const isStored = (await fileStore.getInfo(thumbnailUri)) !== null;
        if (!isStored && this.library.getThumbnailDirectoryUri(request.source.uri)) {
          await fileStore.moveFile(outputUri, thumbnailUri);
        }
      }, 'jpg');
    }
    return fileStore.getImageUri(thumbnailUri);
  }
}
