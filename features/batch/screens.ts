import { BatchScreen } from './BatchScreen';

export const BATCH_SCREENS = { Batch: BatchScreen };
