import { ScanAdjustScreen } from './adjust/ScanAdjustScreen';
import { ScannerScreen } from './camera/ScannerScreen';

export const SCANNER_SCREENS = { Scanner: ScannerScreen, ScanAdjust: ScanAdjustScreen };
