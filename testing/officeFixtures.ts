import { createZip, formatRelationships } from './conversionFixtures';

interface DocxOptions {
  /** The content of further parts by relationship type, such as "styles". The type is also the relationship's ID. */
  parts?: Record<string, string>;
  /** The target of the relationship "image": a file's bytes, or a URL. */
  image?: Uint8Array | string;
}

export const LINK_URL = 'https://example.com/report';
export const PAGE_BREAK = '<w:p><w:r><w:br w:type="page"/></w:r></w:p>';
/** Ends a body, and sends the document through the canvas. */
export const TWO_COLUMN_SECTION = '<w:sectPr><w:pgSz w:w="11900" w:h="16840"/><w:cols w:num="2"/></w:sectPr>';

const SCHEMA_URL = 'http://schemas.openxmlformats.org';
const NAMESPACES = Object.entries({
  a: 'drawingml/2006/main',
  m: 'officeDocument/2006/math',
  p: 'presentationml/2006/main',
  pic: 'drawingml/2006/picture',
  r: 'officeDocument/2006/relationships',
  w: 'wordprocessingml/2006/main',
  wp: 'drawingml/2006/wordprocessingDrawing',
})
  .map(([prefix, path]) => `xmlns:${prefix}="${SCHEMA_URL}/${path}"`)
  .join(' ');
const CONTENT_TYPES = `<Types xmlns="${SCHEMA_URL}/package/2006/content-types">
  <Default Extension="xml" ContentType="application/xml"/><Default Extension="jpg" ContentType="image/jpeg"/></Types>`;
const ROOT_NAMES: Record<string, string> = { header: 'hdr', footer: 'ftr' };

function formatPart(rootName: string, content: string) {
  return `<${rootName} ${NAMESPACES}>${content}</${rootName.split(' ')[0]}>`;
}

/** Each relationship's ID is its type. */
function formatNamedRelationships(relationships: string[][]) {
  return formatRelationships(relationships)
    .replace(/Id="r(\d+)"/g, (_, index) => `Id="${relationships[index][0]}"`)
    .replaceAll('Target="http', 'TargetMode="External" $&');
}

export function createDocx(body: string, { parts = {}, image }: DocxOptions = {}) {
  const partEntries = Object.entries(parts).map(([type, content]) => [
    `word/${type}.xml`,
    formatPart(`w:${ROOT_NAMES[type] ?? type}`, content),
  ]);
  return createZip({
    '[Content_Types].xml': CONTENT_TYPES,
    '_rels/.rels': formatRelationships([['officeDocument', 'word/document.xml']]),
    'word/document.xml': formatPart('w:document', `<w:body>${body}</w:body>`),
    'word/_rels/document.xml.rels': formatNamedRelationships([
      ['hyperlink', LINK_URL],
      ...(image ? [['image', typeof image === 'string' ? image : 'media/image.jpg']] : []),
      ...Object.keys(parts).map((type) => [type, `${type}.xml`]),
    ]),
    'word/media/image.jpg': image ?? '',
    ...Object.fromEntries(partEntries),
  });
}

export function formatRun(text: string, runProperties = '') {
  const content = text.replaceAll('\t', '</w:t><w:tab/><w:t>');
  return `<w:r><w:rPr>${runProperties}</w:rPr><w:t xml:space="preserve">${content}</w:t></w:r>`;
}

export function formatParagraph(text: string, paragraphProperties = '') {
  return `<w:p><w:pPr>${paragraphProperties}</w:pPr>${formatRun(text)}</w:p>`;
}

/** The relationship "image" as an inline picture of 100 by 100 points. */
export const PICTURE_PARAGRAPH = `<w:p><w:r><w:drawing><wp:inline><wp:extent cx="1270000" cy="1270000"/><a:graphic>
  <a:graphicData uri="${SCHEMA_URL}/drawingml/2006/picture"><pic:pic><pic:blipFill><a:blip r:embed="image"/>
  </pic:blipFill></pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r></w:p>`;

/** Slides are 400 by 300 points. Each has the relationships "hyperlink", "image" and "slide" (the last slide). */
export function createPptx(slides: string[], { image = new Uint8Array() as Uint8Array, hiddenIndex = -1 } = {}) {
  const slideRelationships = formatNamedRelationships([
    ['hyperlink', LINK_URL],
    ['image', '../media/image.jpg'],
    ['slide', `slide${slides.length - 1}.xml`],
  ]);
  const slideEntries = slides.flatMap((shapes, index) => [
    [
      `ppt/slides/slide${index}.xml`,
      formatPart(index === hiddenIndex ? 'p:sld show="0"' : 'p:sld', `<p:cSld><p:spTree>${shapes}</p:spTree></p:cSld>`),
    ],
    [`ppt/slides/_rels/slide${index}.xml.rels`, slideRelationships],
  ]);
  const slideIds = slides.map((_, index) => `<p:sldId id="${256 + index}" r:id="r${index}"/>`).join('');
  return createZip({
    '[Content_Types].xml': CONTENT_TYPES,
    '_rels/.rels': formatRelationships([['officeDocument', 'ppt/presentation.xml']]),
    'ppt/presentation.xml': formatPart(
      'p:presentation',
      `<p:sldIdLst>${slideIds}</p:sldIdLst><p:sldSz cx="5080000" cy="3810000"/>`,
    ),
    'ppt/_rels/presentation.xml.rels': formatRelationships(
      slides.map((_, index) => ['slide', `slides/slide${index}.xml`]),
    ),
    'ppt/media/image.jpg': image,
    ...Object.fromEntries(slideEntries),
  });
}

/** From (100, 100) to (300, 200), in points. */
function formatGeometry(preset: string) {
  return `<a:xfrm><a:off x="1270000" y="1270000"/><a:ext cx="2540000" cy="1270000"/></a:xfrm><a:prstGeom prst="${preset}"/>`;
}

export function formatShape({ preset = 'rect', shapeProperties = '', text = '', runProperties = '', bullet = '' }) {
  return `<p:sp><p:nvSpPr><p:cNvPr id="2" name="Shape"/><p:cNvSpPr/><p:nvPr/></p:nvSpPr>
    <p:spPr>${formatGeometry(preset)}${shapeProperties}</p:spPr><p:txBody><a:bodyPr/>
    <a:p><a:pPr marL="254000" indent="-254000">${bullet}</a:pPr><a:r><a:rPr sz="1400">${runProperties}</a:rPr><a:t>${text}</a:t></a:r></a:p>
    </p:txBody></p:sp>`;
}

export function formatSlidePicture(effects = '') {
  return `<p:pic><p:nvPicPr><p:cNvPr id="3" name="Picture"/><p:cNvPicPr/><p:nvPr/></p:nvPicPr>
    <p:blipFill><a:blip r:embed="image">${effects}</a:blip><a:stretch><a:fillRect/></a:stretch></p:blipFill>
    <p:spPr>${formatGeometry('rect')}</p:spPr></p:pic>`;
}
