import { CONVERT_ASSETS } from './convert/assets';
import { OFFICE_ASSETS } from './convert/office/assets';
import { FONT_ASSETS } from './fonts/assets';
import { IMAGE_FILE_ASSETS } from './images/assets';

/** The files that ship beside the engine's code: asset name to path under node_modules. */
export const ASSET_PATHS = {
  'pdfium.wasm': '@embedpdf/pdfium/dist/pdfium.wasm',
  ...IMAGE_FILE_ASSETS,
  ...CONVERT_ASSETS,
  ...OFFICE_ASSETS,
  ...FONT_ASSETS,
};

export type AssetName = keyof typeof ASSET_PATHS;
