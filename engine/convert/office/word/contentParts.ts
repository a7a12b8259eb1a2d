import { unzipSync, zipSync } from 'fflate';

/** The parts that hold content, as opposed to styles that the document may not use. */
export const CONTENT_PART_PATH = /^word\/(document|header|footer|footnotes|endnotes)\d*\.xml$/;

/** Returns a copy of a Word file with `rewriteXml` applied to each content part. */
export function rewriteContentParts(bytes: Uint8Array, rewriteXml: (xml: string) => string): Uint8Array<ArrayBuffer> {
  const entries = unzipSync(bytes);
  for (const path of Object.keys(entries).filter((name) => CONTENT_PART_PATH.test(name))) {
    entries[path] = new TextEncoder().encode(rewriteXml(new TextDecoder().decode(entries[path])));
  }
  return new Uint8Array(zipSync(entries, { level: 0 }));
}
