import type { ConfigPlugin } from 'expo/config-plugins';
import { CONVERTIBLE_MIME_TYPES, type InputFormat } from '@/domain/convert/formats';
import { PDF_MIME_TYPE } from '@/domain/pdf';

const MARKDOWN_TYPE_IDENTIFIER = 'net.daringfireball.markdown';

/** Apple's uniform type identifiers. */
const TYPE_IDENTIFIERS: Record<InputFormat | 'pdf', string[]> = {
  pdf: ['com.adobe.pdf'],
  docx: ['org.openxmlformats.wordprocessingml.document'],
  pptx: ['org.openxmlformats.presentationml.presentation'],
  xlsx: ['org.openxmlformats.spreadsheetml.sheet', 'org.openxmlformats.spreadsheetml.sheet.macroenabled'],
  csv: ['public.comma-separated-values-text', 'public.tab-separated-values-text'],
  epub: ['org.idpf.epub-container'],
  html: ['public.html', 'public.xhtml'],
  markdown: [MARKDOWN_TYPE_IDENTIFIER],
  rtf: ['public.rtf'],
  text: ['public.plain-text'],
  image: ['public.jpeg', 'public.png', 'org.webmproject.webp', 'public.tiff', 'public.heic', 'public.heif'],
  legacyOffice: ['com.microsoft.word.doc', 'com.microsoft.powerpoint.ppt', 'com.microsoft.excel.xls'],
};

const INFO_PLIST_ENTRIES = {
  CFBundleDocumentTypes: Object.entries(TYPE_IDENTIFIERS).map(([format, identifiers]) => ({
    CFBundleTypeName: format,
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: 'Alternate',
    LSItemContentTypes: identifiers,
  })),
  // iOS declares every other type itself.
  UTImportedTypeDeclarations: [
    {
      UTTypeIdentifier: MARKDOWN_TYPE_IDENTIFIER,
      UTTypeConformsTo: ['public.plain-text'],
      UTTypeTagSpecification: { 'public.filename-extension': ['md', 'markdown'] },
    },
  ],
};

const OPENED_MIME_TYPES = [PDF_MIME_TYPE, ...CONVERTIBLE_MIME_TYPES];
/** A share of one of these types carries a link or a selection, not a file. */
const INLINE_MIME_TYPES = ['text/plain', 'text/html'];
const SHARED_MIME_TYPES = OPENED_MIME_TYPES.filter((mimeType) => !INLINE_MIME_TYPES.includes(mimeType));

const VIEW_INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: OPENED_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
};

const SHARING_OPTIONS = {
  android: { enabled: true, singleShareMimeTypes: SHARED_MIME_TYPES, multipleShareMimeTypes: SHARED_MIME_TYPES },
};

/** Lists the app in "Open with" and in Android's share sheet, for PDFs and every type that it converts. */
export const withIncomingFiles: ConfigPlugin = (config) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...INFO_PLIST_ENTRIES } },
  android: { ...config.android, intentFilters: [...(config.android?.intentFilters ?? []), VIEW_INTENT_FILTER] },
  plugins: [...(config.plugins ?? []), ['expo-sharing', SHARING_OPTIONS]],
});
