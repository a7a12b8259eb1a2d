import { CompareScreen } from './compare/CompareScreen';
import { CompressScreen } from './CompressScreen';
import { PreviewScreen } from './preview/PreviewScreen';

export const COMPRESS_SCREENS = { Compress: CompressScreen, CompressionPreview: PreviewScreen, Compare: CompareScreen };
