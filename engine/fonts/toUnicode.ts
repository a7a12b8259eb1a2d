/** A CMap's `bfchar` section holds at most this many mappings. */
const MAX_SECTION_LENGTH = 100;

const CMAP_HEADER = `/CIDInit /ProcSet findresource begin
12 dict begin
begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def
/CMapType 2 def
1 begincodespacerange
<0000> <ffff>
endcodespacerange`;

const CMAP_FOOTER = `endcmap
CMapName currentdict /CMap defineresource pop
end
end`;

export function formatHexCode(code: number): string {
  return code.toString(16).padStart(4, '0');
}

function formatUtf16Hex(text: string): string {
  return Array.from({ length: text.length }, (_, index) => formatHexCode(text.charCodeAt(index))).join('');
}

/** `texts` is indexed by two-byte character code. A code with empty text gets no mapping. */
export function formatToUnicodeCMap(texts: readonly string[]): string {
  const mappings = texts.flatMap((text, code) => (text ? `<${formatHexCode(code)}> <${formatUtf16Hex(text)}>` : []));
  const lines = [CMAP_HEADER];
  for (let start = 0; start < mappings.length; start += MAX_SECTION_LENGTH) {
    const section = mappings.slice(start, start + MAX_SECTION_LENGTH);
    lines.push(`${section.length} beginbfchar`, ...section, 'endbfchar');
  }
  return [...lines, CMAP_FOOTER].join('\n');
}
