import type { Converter } from '@/engine/convert/converter';
import { WEB_ENCODINGS, decodeText } from '@/engine/convert/decodeText';
import { renderHtml } from './renderHtml';

export const convertHtml: Converter = (bytes, context) => renderHtml(decodeText(bytes, WEB_ENCODINGS), context);
