import { ReaderScreen } from './ReaderScreen';

export const READER_SCREENS = { Reader: ReaderScreen };
