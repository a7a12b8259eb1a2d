import { hexToBytes } from '@noble/hashes/utils.js';
import type { PDFContext } from 'pdf-lib';
import type { ConversionContext, Converter } from '@/engine/convert/converter';
import { embedDocumentImage } from '@/engine/convert/documentImage';
import { createPageSetup, type InlineImage, type PageSetup, type Section } from '@/engine/convert/layout/model';
import { TWIPS_PER_POINT } from '@/engine/convert/office/units';
import { renderDocument } from '@/engine/convert/layout/renderDocument';
import { createPdf } from '@/engine/pdf/PdfFile';
import { encodeLatin1 } from '@/engine/runtime/bytes';
import { HeaderTables } from './HeaderTables';
import { findControlValue, findGroups, getDestination, parseRtf, type RtfGroup } from './parseRtf';
import { RtfReader, type RtfEnvironment } from './RtfReader';

const TWIPS_PER_PIXEL = 15;

/** The defaults are those of the RTF specification. */
function readPageSetup(root: RtfGroup): PageSetup {
  const getPoints = (name: string, defaultTwips: number): number =>
    (findControlValue(root, name) ?? defaultTwips) / TWIPS_PER_POINT;
  return createPageSetup(
    { width: getPoints('paperw', 12240), height: getPoints('paperh', 15840) },
    {
      top: getPoints('margt', 1440),
      right: getPoints('margr', 1800),
      bottom: getPoints('margb', 1440),
      left: getPoints('margl', 1800),
    },
  );
}

function readPictureBytes({ nodes }: RtfGroup): Uint8Array {
  const getData = (kind: 'text' | 'binary'): string =>
    nodes.map((node) => (node.kind === kind ? node.data : '')).join('');
  const hex = getData('text').replace(/[^\da-f]/gi, '');
  return hex ? hexToBytes(hex.slice(0, hex.length - (hex.length % 2))) : encodeLatin1(getData('binary'));
}

async function embedPictures(
  root: RtfGroup,
  pdfContext: PDFContext,
  context: ConversionContext,
): Promise<Map<RtfGroup, InlineImage>> {
  const pictures = new Map<RtfGroup, InlineImage>();
  // The other two destinations hold metafile copies of a picture for older readers.
  for (const group of findGroups(root, 'pict', 'nonshppict', 'shprslt')) {
    const frame =
      getDestination(group).name === 'pict' && (await embedDocumentImage(pdfContext, readPictureBytes(group), context));
    if (!frame) continue;
    const getLength = (goalName: string, scaleName: string, pixels: number): number =>
      Math.abs(
        (findControlValue(group, goalName) || pixels * TWIPS_PER_PIXEL) * (findControlValue(group, scaleName) || 100),
      ) /
      100 /
      TWIPS_PER_POINT;
    const [width, height] = [
      getLength('picwgoal', 'picscalex', frame.width),
      getLength('pichgoal', 'picscaley', frame.height),
    ];
    pictures.set(group, { kind: 'image', ref: frame.ref, width, height });
  }
  return pictures;
}

function createMarginReader(group: RtfGroup | undefined, environment: RtfEnvironment): Section['createHeader'] {
  if (!group) return undefined;
  return (pageNumber, pageCount) => {
    const fieldTexts = new Map(Object.entries({ PAGE: `${pageNumber}`, NUMPAGES: `${pageCount}` }));
    return new RtfReader({ ...environment, fieldTexts }).readStory(group);
  };
}

export const convertRtf: Converter = async (bytes, context) => {
  const root = parseRtf(bytes);
  const file = await createPdf();
  const environment = {
    tables: new HeaderTables(root),
    pictures: await embedPictures(root, file.document.context, context),
  };
  if (findGroups(root, 'object').length > 0) context.omissions.add('embeddedObjects');
  const section: Section = {
    ...readPageSetup(root),
    blocks: new RtfReader(environment).readStory(root),
    createHeader: createMarginReader(findGroups(root, 'header', 'headerr')[0], environment),
    createFooter: createMarginReader(findGroups(root, 'footer', 'footerr')[0], environment),
  };
  return renderDocument(file, { sections: [section] }, context);
};
