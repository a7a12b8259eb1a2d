import { MergeScreen } from './MergeScreen';

export const MERGE_SCREENS = { Merge: MergeScreen };
