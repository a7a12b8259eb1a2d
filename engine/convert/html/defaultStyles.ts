import type { Element } from 'domhandler';

/** The rendering section of the HTML standard, with sizes and spacing for paper. */
export const DEFAULT_STYLE_SHEET = `
html, body, address, article, aside, blockquote, center, dd, details, dir, div, dl, dt, fieldset, figcaption, figure,
footer, form, h1, h2, h3, h4, h5, h6, header, hgroup, hr, legend, main, menu, nav, ol, p, pre, section, summary, ul,
caption, textarea { display: block }
head, script, style, title, template, datalist, rp, annotation, annotation-xml, [hidden], dialog:not([open]),
input[type=hidden] { display: none }
li { display: list-item }
table { display: table; text-indent: 0; text-align: start }
thead { display: table-header-group }
tbody { display: table-row-group }
tfoot { display: table-footer-group }
tr { display: table-row }
td, th { display: table-cell; padding: 2pt 4pt }
caption, center, th { text-align: center }
p, dl, ol, ul, pre, figure, blockquote { margin: 0.8em 0 }
li ol, li ul { margin: 0 }
blockquote, dd, figure { margin-left: 2.2em }
ol, ul, menu, dir { padding-left: 2.2em; list-style-type: disc }
[dir=rtl] ol, [dir=rtl] ul { padding: 0 2.2em 0 0 }
ol { list-style-type: decimal }
ul ul, ol ul { list-style-type: circle }
h1, h2, h3, h4, h5, h6 { font-weight: bold; line-height: 1.2; margin: 1.1em 0 0.5em; break-after: avoid }
h1 { font-size: 2em }
h2 { font-size: 1.5em }
h3 { font-size: 1.2em }
h6 { font-size: 0.9em }
hr { border-top: 0.75pt solid #b0b7c0; margin: 0.8em auto }
b, strong, th, summary { font-weight: bold }
address, cite, dfn, em, i, var { font-style: italic }
code, kbd, pre, samp, tt { font-family: monospace; font-size: 0.88em }
pre code { font-size: 1em }
pre, textarea { white-space: pre }
ins, u, a[href] { text-decoration: underline }
del, s, strike { text-decoration: line-through }
a[href] { color: #0b57d0 }
mark { background-color: yellow }
big { font-size: larger }
small, sub, sup { font-size: smaller }
rt { font-size: 0.55em }
sup, rt { vertical-align: super }
sub { vertical-align: sub }
`;

/** For the values 1 to 7 of the `size` attribute. */
const FONT_SIZE_KEYWORDS = ['x-small', 'small', 'medium', 'large', 'x-large', 'xx-large', 'xxx-large'];
const LIST_STYLE_TYPES = new Map([
  ['a', 'lower-alpha'],
  ['A', 'upper-alpha'],
  ['i', 'lower-roman'],
  ['I', 'upper-roman'],
]);

function getFontSizeKeyword(size: string): string | undefined {
  return FONT_SIZE_KEYWORDS[parseInt(size, 10) + (/^[+-]/.test(size) ? 2 : -1)];
}

function toCssColor(value: string | undefined): string | undefined {
  return value?.replace(/^(?=[0-9a-f]{6}$)/i, '#');
}

function findAncestorAttributes(element: Element, name: string): Record<string, string | undefined> {
  for (let node = element.parent; node && 'attribs' in node; node = node.parent) {
    if (node.name === name) return node.attribs;
  }
  return {};
}

function getCellHints(cell: Element): Record<string, string | undefined> {
  const { border, bordercolor, cellpadding } = findAncestorAttributes(cell, 'table');
  return {
    border: border === undefined || border === '0' ? undefined : `0.5pt solid ${toCssColor(bordercolor) ?? 'gray'}`,
    padding: cellpadding,
    'vertical-align': cell.attribs.valign ?? findAncestorAttributes(cell, 'tr').valign,
  };
}

/** Returns the CSS declarations that an element's presentational attributes stand for. */
export function getPresentationalHints(element: Element): [string, string][] {
  const { name } = element;
  const { align, background, bgcolor, color, text, face, size, width, height, dir, type } = element.attribs;
  const hints = {
    'text-align': name === 'table' || name === 'img' ? undefined : align,
    margin: name === 'table' && align?.toLowerCase() === 'center' ? '0 auto' : undefined,
    'background-color': toCssColor(bgcolor),
    'background-image': background ? `url(${background})` : undefined,
    color: toCssColor(name === 'body' ? text : color),
    'font-family': face,
    'font-size': name === 'font' && size ? getFontSizeKeyword(size) : undefined,
    'list-style-type': LIST_STYLE_TYPES.get(type),
    direction: dir,
    width,
    height,
    ...(name === 'td' || name === 'th' ? getCellHints(element) : {}),
  };
  return Object.entries(hints).filter((entry): entry is [string, string] => entry[1] !== undefined);
}
