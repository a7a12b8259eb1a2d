// Neither Word layout typesets Office Math, so equations are rewritten as runs of linear text, such as (a+b)/2.
import type { Element } from 'domhandler';
import { parseDocument } from 'htmlparser2';
import { getChild, getChildren, getTextContent } from '@/engine/convert/xml';

type Script = 'baseline' | 'subscript' | 'superscript';

const EQUATION = /<m:(oMathPara|oMath)[ >].*?<\/m:\1>/gs;
const SINGLE_TERM = /^(.|\d*)$/u;

/** `xmlText` is already escaped, because the equation is parsed without decoding entities. */
function formatRun(xmlText: string, script: Script): string {
  return `<w:r><w:rPr><w:vertAlign w:val="${script}"/></w:rPr><w:t xml:space="preserve">${xmlText}</w:t></w:r>`;
}

function formatElement(element: Element, script: Script): string {
  const formatText = (xmlText: string): string => formatRun(xmlText, script);
  const formatChildren = (name?: string, separator = '', childScript = script): string =>
    getChildren(element, name)
      .map((child) => formatElement(child, childScript))
      .join(separator && formatText(separator));
  const formatOperand = (name: string): string =>
    SINGLE_TERM.test(getTextContent(getChild(element, name)).trim())
      ? formatChildren(name)
      : formatText('(') + formatChildren(name) + formatText(')');
  const getCharacter = (name: string, defaultCharacter: string): string =>
    getChild(element, `${element.name}Pr`, name)?.attribs['m:val'] ?? defaultCharacter;

  switch (element.name) {
    case 'm:t':
    case 'w:t':
      return formatText(getTextContent(element));
    case 'w:del':
      return '';
    case 'm:sub':
    case 'm:lim':
      return formatChildren(undefined, '', 'subscript');
    case 'm:sup':
    case 'm:deg':
      return formatChildren(undefined, '', 'superscript');
    case 'm:f':
      return formatOperand('m:num') + formatText('/') + formatOperand('m:den');
    case 'm:rad':
      return formatChildren('m:deg') + formatText('√') + formatOperand('m:e');
    case 'm:nary':
      return formatText(getCharacter('m:chr', '∫')) + formatChildren();
    case 'm:acc':
      return formatChildren() + formatText(getCharacter('m:chr', '\u0302'));
    case 'm:d': {
      const content = formatChildren('m:e', getCharacter('m:sepChr', '|'));
      return formatText(getCharacter('m:begChr', '(')) + content + formatText(getCharacter('m:endChr', ')'));
    }
    case 'm:fName':
      return formatChildren() + formatText(' ');
    case 'm:m':
      return formatChildren('m:mr', '; ');
    case 'm:mr':
    case 'm:eqArr':
      return formatChildren('m:e', ', ');
    default:
      return formatChildren();
  }
}

function formatEquation(xml: string): string {
  const [equation] = getChildren(parseDocument(xml, { xmlMode: true, decodeEntities: false }));
  return formatElement(equation, 'baseline');
}

/** Returns `xml` with text in place of each equation. */
export function replaceEquations(xml: string): string {
  return xml.replace(EQUATION, formatEquation);
}
