import { PDFName, PDFStream, type PDFDict, type PDFObject, type PDFRef } from 'pdf-lib';
import { groupShownCodes } from '@/engine/compress/fonts/shownCodes';
import { collectNodes } from '@/engine/pdf/content/ContentNode';
import type { DocumentContent } from '@/engine/pdf/content/scanDocument';
import { getName, getStream } from '@/engine/pdf/objects';
import { findSourceProfiles } from './sourceProfiles';
import type { StreamRewrite } from './structureTasks';

/** Streams to be replaced by one smaller stream. */
export interface StreamJob {
  /** The reference of the first of `streams`. */
  ref: PDFRef;
  streams: PDFStream[];
  rewrite: StreamRewrite;
  /** The page whose content streams are joined. */
  page?: PDFDict;
}

export interface StreamJobOptions {
  removesPrivateData: boolean;
  isForScreen: boolean;
  pdfaPart: number | undefined;
}

/** Recompressing holds about five copies of a stream, such as an attached video, in memory. */
const MAX_STORED_BYTES = 30_000_000;
/** Any other key of a content stream is an application's marker, by which it finds the stream again. */
const ENCODING_KEYS = new Set(['Length', 'Filter', 'DecodeParms'].map(PDFName.of));

/** Returns the pages whose content streams nothing else uses, by their first stream. */
function findJoinablePages({ graph, pages }: DocumentContent): Map<PDFStream, Pick<StreamJob, 'page' | 'streams'>> {
  const useCounts = new Map<PDFStream, number>();
  for (const stream of graph.nodes.flatMap((node) => node.streams))
    useCounts.set(stream, (useCounts.get(stream) ?? 0) + 1);
  const isJoinable = (stream: PDFStream): boolean =>
    useCounts.get(stream) === 1 && stream.dict.keys().every((key) => ENCODING_KEYS.has(key));
  return new Map(
    pages
      .filter(({ node }) => node.isScanned && node.streams.length > 0 && node.streams.every(isJoinable))
      .map(({ dictionary, node }) => [node.streams[0], { page: dictionary, streams: node.streams }]),
  );
}

/** Viewers edit the appearances of form fields by searching their text, so those are left as written. */
function findMinifiableStreams({ graph, pages }: DocumentContent): Set<PDFStream> {
  const appearances = pages.flatMap((page) => page.appearances);
  const editableNodes = collectNodes(appearances.filter(({ isEditable }) => isEditable).map(({ node }) => node));
  return new Set(
    graph.nodes.filter((node) => node.isScanned && !editableNodes.has(node)).flatMap((node) => node.streams),
  );
}

function isMetadata(stream: PDFStream): boolean {
  return getName(stream.dict, 'Type') === 'Metadata';
}

function isRecompressible(stream: PDFStream, pdfaPart: number | undefined): boolean {
  // PDF/A-1 forbids a filter on metadata, and the data of a stream with /F is in another file.
  if ((pdfaPart === 1 && isMetadata(stream)) || stream.dict.has(PDFName.of('F'))) return false;
  return getName(stream.dict, 'Subtype') !== 'Image' && stream.getContentsSize() <= MAX_STORED_BYTES;
}

/** Returns a job for each stream among `objects` other than images. */
export function listStreamJobs(
  content: DocumentContent,
  objects: Map<PDFRef, PDFObject>,
  { removesPrivateData, isForScreen, pdfaPart }: StreamJobOptions,
): StreamJob[] {
  const minifiableStreams = findMinifiableStreams(content);
  const joinablePages = findJoinablePages(content);
  const joinedStreams = new Set([...joinablePages.values()].flatMap(({ streams }) => streams.slice(1)));
  const codesByCmap = groupShownCodes(content, (font) => getStream(font, 'ToUnicode'));
  const sourceProfiles = findSourceProfiles([...objects.values()], isForScreen && pdfaPart === undefined);
  const getRewrite = (stream: PDFStream): StreamRewrite => {
    const shownCodes = codesByCmap.get(stream);
    if (shownCodes) return { kind: 'toUnicode', shownCodes };
    if (minifiableStreams.has(stream)) return { kind: 'content' };
    if (isMetadata(stream)) return { kind: 'xmp', removesPrivateData };
    return { kind: sourceProfiles.has(stream) ? 'sourceProfile' : 'none' };
  };
  const jobs: StreamJob[] = [];
  for (const [ref, stream] of objects) {
    if (!(stream instanceof PDFStream) || joinedStreams.has(stream) || !isRecompressible(stream, pdfaPart)) continue;
    jobs.push({ ref, streams: [stream], rewrite: getRewrite(stream), ...joinablePages.get(stream) });
  }
  return jobs;
}
