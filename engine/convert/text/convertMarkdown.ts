import { Marked } from 'marked';
import { gfmHeadingId } from 'marked-gfm-heading-id';
import type { Converter } from '@/engine/convert/converter';
import { decodeText } from '@/engine/convert/decodeText';
import { renderHtml } from '@/engine/convert/html/renderHtml';

const STYLE_SHEET = `
body { font-size: 10.5pt; line-height: 1.45; color: #1f2328 }
h1, h2 { padding-bottom: 0.25em; border-bottom: 0.5pt solid #d0d7de }
li { margin: 0.2em 0 }
li:has(> input), li:has(> p > input) { list-style: none; text-indent: -1.2em }
li li { text-indent: 0 }
code { background: #eef1f4 }
pre { padding: 8pt 10pt; background: #f4f6f8; line-height: 1.35 }
pre code { background: none }
blockquote { margin-left: 0; padding-left: 1em; border-left: 2.5pt solid #d0d7de; color: #57606a }
table { margin: 0.8em 0 }
td, th { padding: 4pt 8pt; border: 0.5pt solid #c4ccd4 }
th { background: #f4f6f8 }
th:not([align]) { text-align: start }
`;

/** Without a fence, YAML front matter would read as a rule and a heading. */
const FRONT_MATTER = /^---\r?\n(?=[\w-]+:)(.*?)\r?\n---(?=\r?\n)/s;

export const convertMarkdown: Converter = (bytes, context) => {
  const markdown = decodeText(bytes).replace(FRONT_MATTER, '````\n$1\n````');
  const html = new Marked(gfmHeadingId()).parse(markdown, { async: false });
  return renderHtml(`<!doctype html><style>${STYLE_SHEET}</style>${html}`, context);
};
