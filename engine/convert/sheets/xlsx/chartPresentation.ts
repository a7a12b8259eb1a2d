import { strToU8, zipSync } from 'fflate';
import type { Size } from '@/domain/geometry';
import { EMUS_PER_POINT } from '@/engine/convert/office/units';

export interface ChartPart extends Size {
  xml: Uint8Array;
}

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIP_SCHEMA = `${SCHEMAS}/officeDocument/2006/relationships`;
const CHART_SCHEMA = `${SCHEMAS}/drawingml/2006/chart`;
const NAMESPACES = `xmlns:p="${SCHEMAS}/presentationml/2006/main" xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:r="${RELATIONSHIP_SCHEMA}"`;
const CONTENT_TYPES = `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="xml" ContentType="application/xml"/></Types>`;
const EMPTY_SLIDE = '<p:cSld><p:spTree/></p:cSld>';

function encodePart(name: string, content: string): Uint8Array {
  return strToU8(`<p:${name} ${NAMESPACES}>${content}</p:${name}>`);
}

/** Takes pairs of a type name and a target. The identifiers are r0, r1 and so on. */
function encodeRelationships(...relationships: string[][]): Uint8Array {
  const elements = relationships.map(
    ([type, target], index) =>
      `<Relationship Id="r${index}" Type="${RELATIONSHIP_SCHEMA}/${type}" Target="${target}"/>`,
  );
  return strToU8(`<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`);
}

function formatExtent({ width, height }: Size): string {
  return `cx="${Math.round(width * EMUS_PER_POINT)}" cy="${Math.round(height * EMUS_PER_POINT)}"`;
}

function createSlideEntries(chart: ChartPart, index: number): [string, Uint8Array][] {
  const frame = `<p:graphicFrame><p:xfrm><a:off x="0" y="0"/><a:ext ${formatExtent(chart)}/></p:xfrm><a:graphic>
    <a:graphicData uri="${CHART_SCHEMA}"><c:chart xmlns:c="${CHART_SCHEMA}" r:id="r0"/></a:graphicData>
    </a:graphic></p:graphicFrame>`;
  return Object.entries({
    [`ppt/charts/chart${index}.xml`]: chart.xml,
    [`ppt/slides/slide${index}.xml`]: encodePart('sld', `<p:cSld><p:spTree>${frame}</p:spTree></p:cSld>`),
    [`ppt/slides/_rels/slide${index}.xml.rels`]: encodeRelationships(
      ['chart', `../charts/chart${index}.xml`],
      ['slideLayout', '../slideLayouts/layout.xml'],
    ),
  });
}

/** Returns a PowerPoint file in the workbook's theme, with one chart at the top left of each slide. */
export function createChartPresentation(charts: ChartPart[], theme: Uint8Array | null): Uint8Array<ArrayBuffer> {
  const [width, height] = (['width', 'height'] as const).map((side) => Math.max(...charts.map((chart) => chart[side])));
  const slideIds = charts.map((_, index) => `<p:sldId id="${256 + index}" r:id="r${index}"/>`).join('');
  const entries = {
    '[Content_Types].xml': strToU8(CONTENT_TYPES),
    '_rels/.rels': encodeRelationships(['officeDocument', 'ppt/presentation.xml']),
    'ppt/presentation.xml': encodePart(
      'presentation',
      `<p:sldIdLst>${slideIds}</p:sldIdLst><p:sldSz ${formatExtent({ width, height })}/>`,
    ),
    'ppt/_rels/presentation.xml.rels': encodeRelationships(
      ...charts.map((_, index) => ['slide', `slides/slide${index}.xml`]),
      ['slideMaster', 'slideMasters/master.xml'],
    ),
    'ppt/slideLayouts/layout.xml': encodePart('sldLayout', EMPTY_SLIDE),
    'ppt/slideLayouts/_rels/layout.xml.rels': encodeRelationships(['slideMaster', '../slideMasters/master.xml']),
    'ppt/slideMasters/master.xml': encodePart('sldMaster', EMPTY_SLIDE),
    ...(theme && {
      'ppt/slideMasters/_rels/master.xml.rels': encodeRelationships(['theme', '../theme/theme1.xml']),
      'ppt/theme/theme1.xml': theme,
    }),
    ...Object.fromEntries(charts.flatMap(createSlideEntries)),
  };
  return zipSync(entries, { level: 0 });
}
