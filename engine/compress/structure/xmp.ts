import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';

/** Preview images and editing records, which only the authoring application reads. */
const PRIVATE_PROPERTIES = [
  ...['xmp', 'xap'].flatMap((prefix) => [`${prefix}:Thumbnails`, `${prefix}:PageInfo`]),
  ...['xmpMM', 'xapMM'].flatMap((prefix) =>
    ['Pantry', 'History', 'Ingredients', 'Manifest'].map((name) => `${prefix}:${name}`),
  ),
  'photoshop:DocumentAncestors',
];
const PRIVATE_TAG_PATTERN = new RegExp(`<(/?)(?:${PRIVATE_PROPERTIES.join('|')})(?:\\s[^<>]*?)?(/?)>`, 'g');
/** Whitespace after an end tag, or before a start tag or the packet trailer, is never part of a value. */
const PADDING_PATTERN = /(<\/[\w:.-]+>|\/>)[ \t\r\n]+(?=<)|(>)[ \t\r\n]+(?=<[\w?])/g;

/** Returns `xml` unchanged if the tags of the private properties are unbalanced. */
function removePrivateProperties(xml: string): string {
  let output = '';
  let copyStart = 0;
  let depth = 0;
  for (const { 0: tag, 1: endMarker, 2: emptyMarker, index } of xml.matchAll(PRIVATE_TAG_PATTERN)) {
    if (depth === 0) output += xml.slice(copyStart, index);
    if (!emptyMarker) depth += endMarker ? -1 : 1;
    if (depth < 0) return xml;
    copyStart = index + tag.length;
  }
  return depth === 0 ? output + xml.slice(copyStart) : xml;
}

/** Removes the padding and indentation of a UTF-8 XMP packet. */
export function compactXmp(bytes: Uint8Array, removesPrivateData: boolean): Uint8Array {
  const xml = decodeLatin1(bytes);
  // A CDATA section can hold text that looks like markup, and UTF-16 has NUL bytes.
  if (xml.includes('<![CDATA[') || xml.includes('<\0')) return bytes;
  return encodeLatin1((removesPrivateData ? removePrivateProperties(xml) : xml).replace(PADDING_PATTERN, '$1$2'));
}
