import { ConvertScreen } from './ConvertScreen';

export const CONVERT_SCREENS = { Convert: ConvertScreen };
