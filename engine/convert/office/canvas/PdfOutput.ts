import { PDFName, type PDFContext, type PDFDict, type PDFPage, type PDFRef } from 'pdf-lib';
import type { Matrix, Size } from '@/domain/geometry';
import { assertPageCount } from '@/domain/limits';
import type { ConversionContext } from '@/engine/convert/converter';
import { embedDocumentImage } from '@/engine/convert/documentImage';
import { FontEmbedder } from '@/engine/fonts/FontEmbedder';
import { hasMissingGlyphs, type ShapedLine } from '@/engine/fonts/shapeLine';
import { createLineOperators } from '@/engine/fonts/textOperators';
import type { ImageFrame } from '@/engine/images/files/embedImageFile';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import { createFlateStream } from '@/engine/pdf/streams';
import { areBytesEqual, encodeLatin1 } from '@/engine/runtime/bytes';

type ResourceCategory = 'ExtGState' | 'Font' | 'Pattern' | 'Shading' | 'XObject';

const NAME_OPERAND = /\/(\w+)/g;

/**
 * The PDF that an Office document becomes. Resource names are unique in the document, so operators are plain strings
 * that can go into any content stream.
 */
export class PdfOutput {
  readonly context: PDFContext;
  private readonly embedder: FontEmbedder;
  private readonly resources = new Map<string, { category: ResourceCategory; ref: PDFRef }>();
  private readonly alphaOperators = new Map([[1, '']]);
  private readonly pictures: { bytes: Uint8Array; frame: Promise<ImageFrame | null> }[] = [];

  constructor(
    readonly file: PdfFile,
    private readonly conversion: ConversionContext,
  ) {
    this.context = file.document.context;
    this.embedder = new FontEmbedder(this.context);
  }

  /** Returns the name operand, with its slash. */
  addResource(category: ResourceCategory, ref: PDFRef): string {
    const name = `R${ref.objectNumber}`;
    this.resources.set(name, { category, ref });
    return `/${name}`;
  }

  /** Registers a form XObject or a tiling pattern, with the resources that `operators` names. */
  registerContent(dictionary: PDFDict, operators: string): PDFRef {
    dictionary.set(PDFName.Resources, this.collectResources(operators));
    return this.context.register(createFlateStream(dictionary, encodeLatin1(operators)));
  }

  collectResources(operators: string): PDFDict {
    const categories: Record<string, Record<string, PDFRef>> = {};
    for (const [, name] of operators.matchAll(NAME_OPERAND)) {
      const resource = this.resources.get(name);
      if (resource) (categories[resource.category] ??= {})[name] = resource.ref;
    }
    return this.context.obj(categories);
  }

  formatAlpha(alpha: number): string {
    let operators = this.alphaOperators.get(alpha);
    if (operators === undefined) {
      const ref = this.context.register(this.context.obj({ ca: alpha, CA: alpha }));
      operators = `${this.addResource('ExtGState', ref)} gs `;
      this.alphaOperators.set(alpha, operators);
    }
    return operators;
  }

  formatText(line: ShapedLine, fontSize: number, matrix: Matrix): string {
    if (hasMissingGlyphs(line)) this.conversion.omissions.add('missingGlyphs');
    const { operators, fonts } = createLineOperators(line, fontSize, matrix, this.embedder);
    for (const name in fonts) this.resources.set(name, { category: 'Font', ref: fonts[name] });
    return operators;
  }

  /** Embeds each distinct picture once. Resolves to null, and reports the omission, if it cannot be decoded. */
  embedPicture(bytes: Uint8Array): Promise<ImageFrame | null> {
    let picture = this.pictures.find((candidate) => areBytesEqual(candidate.bytes, bytes));
    if (!picture) {
      picture = { bytes, frame: embedDocumentImage(this.context, bytes, this.conversion) };
      this.pictures.push(picture);
    }
    return picture.frame;
  }

  addPage({ width, height }: Size): PDFPage {
    assertPageCount(this.file.document.getPageCount() + 1);
    return this.file.document.addPage([width, height]);
  }

  setPageContent(page: PDFPage, operators: string): void {
    const contents = createFlateStream(this.context.obj({}), encodeLatin1(operators));
    page.node.set(PDFName.Contents, this.context.register(contents));
    page.node.set(PDFName.Resources, this.collectResources(operators));
  }

  finishFile(): PdfFile {
    this.embedder.writeFonts();
    return this.file;
  }
}
