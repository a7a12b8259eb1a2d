export const OFFICE_ASSETS = {
  'docx-parser.wasm': '@silurus/ooxml/dist/docx_parser_bg.wasm',
  'pptx-parser.wasm': '@silurus/ooxml/dist/pptx_parser_bg.wasm',
};
