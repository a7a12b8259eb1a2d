import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { LibraryDocument } from '@/domain/document';
import { hasErrorCode, type ErrorCode } from '@/domain/errors';
import { createId } from '@/domain/ids';
import type { CountProgress } from '@/domain/operations';
import type { CallOptions } from '@/domain/rpc';
import type { PhotoAnalysis } from '@/domain/scan/operations';
import type { ScanAppearance, ScanPage } from '@/domain/scan/page';
import { FULL_FRAME } from '@/domain/scan/quad';
import { sessionPageSchema, type SessionPage } from '@/domain/scan/sessionPage';
import { createServiceGetter, type AppServices } from '@/services/AppServices';
import { joinUri } from '@/services/device/FileStore';
import { StoredValue } from '@/services/StoredValue';

const DIRECTORY_NAME = 'scan';
const PHOTO_FILE_NAME = 'photo';
const DISPLAY_FILE_NAME = 'display.jpg';
const UNUSABLE_IMAGE_CODES: ErrorCode[] = ['unsupportedFile', 'damagedImage', 'imageTooLarge', 'heicNotSupported'];

type SessionServices = Pick<AppServices, 'engine' | 'fileStore' | 'keyValueStore' | 'library' | 'temporaryFiles'>;

export type PageChanges = Partial<Omit<ScanPage, 'imageUri'>>;

/** The scan in progress. A page is stored before it is analysed, so that it survives the app being killed. */
export class ScanSession {
  readonly pages: StoredValue<SessionPage[]>;
  readonly failedPageIds = createStore<string[]>(() => []);
  private readonly directoryUri: string;
  private restoration: Promise<void> | null = null;

  constructor(private readonly services: SessionServices) {
    this.pages = new StoredValue(services.keyValueStore, 'scanSession', z.array(sessionPageSchema), []);
    this.directoryUri = joinUri(services.fileStore.dataDirectoryUri, DIRECTORY_NAME);
  }

  /** Loads the pages of an earlier launch and finishes their analysis. A call after a failure tries again. */
  restorePages(): Promise<void> {
    this.restoration ??= this.reconcilePages().catch((error: unknown) => {
      this.restoration = null;
      throw error;
    });
    return this.restoration;
  }

  /** Moves the photo at `photoUri` into the session as its last page, and returns the page's ID. */
  async storePhoto(photoUri: string, { mode, contrast, brightness }: ScanAppearance): Promise<string> {
    await this.restorePages();
    const id = createId();
    await this.services.fileStore.moveFile(photoUri, this.getPhotoUri(id));
    const geometry = { imageSize: null, detectedCorners: null, corners: FULL_FRAME, rotation: 0 } as const;
    await this.pages.updateValue((pages) => [...pages, { id, ...geometry, mode, contrast, brightness }]);
    return id;
  }

  /**
   * Finds the corners of a stored page. A page whose file is not a usable image is deleted; after any other
   * failure it stays, listed in `failedPageIds`, and can be analysed again.
   */
  async analyzePage(pageId: string): Promise<void> {
    this.failedPageIds.setState((ids) => ids.filter((id) => id !== pageId), true);
    try {
      const { imageSize, corners } = await this.preparePhoto(pageId);
      await this.mergePage(pageId, { imageSize, detectedCorners: corners, corners: corners ?? FULL_FRAME });
    } catch (error) {
      if (hasErrorCode(error, ...UNUSABLE_IMAGE_CODES)) await this.deletePage(pageId);
      else this.failedPageIds.setState((ids) => [...ids, pageId], true);
      throw error;
    }
  }

  updatePage(pageId: string, changes: PageChanges): Promise<void> {
    return this.mergePage(pageId, changes);
  }

  applyToAllPages({ mode, contrast, brightness }: ScanAppearance): Promise<void> {
    return this.pages.updateValue((pages) => pages.map((page) => ({ ...page, mode, contrast, brightness })));
  }

  movePage(pageId: string, targetIndex: number): Promise<void> {
    return this.pages.updateValue((pages) => {
      const otherPages = pages.filter(({ id }) => id !== pageId);
      otherPages.splice(targetIndex, 0, ...pages.filter(({ id }) => id === pageId));
      return otherPages;
    });
  }

  /** Completes a retake: the new page takes the position of the old one, which is deleted. */
  async replacePage(oldPageId: string, newPageId: string): Promise<void> {
    const oldIndex = this.pages.getValue().findIndex(({ id }) => id === oldPageId);
    if (oldIndex < 0) return;
    await this.movePage(newPageId, oldIndex);
    await this.deletePage(oldPageId);
  }

  async deletePage(pageId: string): Promise<void> {
    await this.pages.updateValue((pages) => pages.filter(({ id }) => id !== pageId));
    await this.services.temporaryFiles.discardEntry(joinUri(this.directoryUri, pageId));
  }

  async deleteAllPages(): Promise<void> {
    await this.pages.updateValue(() => []);
    await this.services.temporaryFiles.discardEntry(this.directoryUri);
  }

  /** The screen-sized copy of a page's photo, which exists once the page has been analysed. */
  getDisplayUri(pageId: string): string {
    return joinUri(this.directoryUri, pageId, DISPLAY_FILE_NAME);
  }

  /** Adds the scan to the library. The pages stay until the caller deletes them. */
  saveDocument(name: string, options?: CallOptions<CountProgress>): Promise<LibraryDocument> {
    const { engine, library, temporaryFiles } = this.services;
    const pages = this.pages
      .getValue()
      .map((page) => ({ ...page, imageUri: this.getPhotoUri(page.id), corners: page.imageSize ? page.corners : null }));
    return temporaryFiles.withFileUri(async (outputUri) => {
      const { summary } = await engine.run('scan.createPdf', { pages, outputUri }, options);
      return library.addDocument({ uri: outputUri, summary }, name, 'scan');
    });
  }

  private getPhotoUri(pageId: string): string {
    return joinUri(this.directoryUri, pageId, PHOTO_FILE_NAME);
  }

  private preparePhoto(pageId: string): Promise<PhotoAnalysis> {
    const { engine, fileStore, temporaryFiles } = this.services;
    return temporaryFiles.withFileUri(async (outputUri) => {
      const analysis = await engine.run('scan.preparePhoto', { imageUri: this.getPhotoUri(pageId), outputUri });
      await fileStore.deleteEntry(this.getDisplayUri(pageId));
      await fileStore.moveFile(outputUri, this.getDisplayUri(pageId));
      return analysis;
    }, 'jpg');
  }

  private mergePage(pageId: string, changes: Partial<SessionPage>): Promise<void> {
    return this.pages.updateValue((pages) =>
      pages.map((page) => (page.id === pageId ? { ...page, ...changes } : page)),
    );
  }

  private async reconcilePages(): Promise<void> {
    const { fileStore } = this.services;
    const pages = await this.pages.loadValue();
    for (const name of await fileStore.listNames(this.directoryUri)) {
      if (!pages.some(({ id }) => id === name)) await this.deletePage(name);
    }
    for (const { id, imageSize } of pages) {
      if (!(await fileStore.getInfo(this.getPhotoUri(id)))) await this.deletePage(id);
      // The page shows its own failure, which must not hold back the others.
      else if (!imageSize) await this.analyzePage(id).catch(() => undefined);
    }
  }
}

export const getScanSession = createServiceGetter((services) => new ScanSession(services));
