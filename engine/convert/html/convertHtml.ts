import type { Converter } from '@/engine/convert/converter';
import { decodeMarkup } from '@/engine/convert/decodeText';
import { renderHtml } from './renderHtml';

export const convertHtml: Converter = (bytes, context) => renderHtml(decodeMarkup(bytes), context);
