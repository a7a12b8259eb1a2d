import { removeFromMetadata } from '@/engine/pdf/conformance';
import { createPdf, type PdfFile } from '@/engine/pdf/PdfFile';
import { removeUnusedResources } from '@/engine/pdf/unusedResources';
import { copyContent } from './content/copyContent';
import { attachContent, detachContent, type SourceContent } from './content/DocumentContent';
import { PageDependencies } from './content/PageDependencies';
import { SharedResources, unshareFormResources } from './content/SharedResources';

/** InDesign and Illustrator store JPEG previews of pages in the XMP metadata. */
const PAGE_PREVIEW_PATTERN = /<((?:xmp|xap):(?:Thumbnails|PageInfo))>[^]*?<\/\1>/g;

/** Makes documents from the pages of one file, which it takes apart once and reuses for every selection. */
export class PageSelector {
  private readonly content: SourceContent;
  private dependencies: PageDependencies | undefined;
  private sharedResources: SharedResources | undefined;

  constructor(
    private readonly source: PdfFile,
    private readonly signal: AbortSignal,
  ) {
    this.content = detachContent(source.document);
  }

  /** `pageIndexes` are distinct and in output order. The result has the source's protection. */
  async selectPages(pageIndexes: number[]): Promise<PdfFile> {
    const { document } = await createPdf();
    if (pageIndexes.length === this.content.pageRefs.length) {
      attachContent(document, copyContent(this.content, document.context, pageIndexes));
    } else {
      this.dependencies ??= new PageDependencies(this.content);
      this.sharedResources ??= new SharedResources(this.content);
      const isKept = this.dependencies.createFilter(pageIndexes);
      attachContent(document, copyContent(this.content, document.context, pageIndexes, isKept));
      removeFromMetadata(document, PAGE_PREVIEW_PATTERN);
      if (this.sharedResources.hasUnusedResources(pageIndexes)) {
        unshareFormResources(document.catalog);
        await removeUnusedResources(document, this.signal);
      }
    }
    return { document, version: this.source.version, encryption: this.source.encryption };
  }
}
