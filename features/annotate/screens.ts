import { AnnotateScreen } from './AnnotateScreen';

export const ANNOTATE_SCREENS = { Annotate: AnnotateScreen };
