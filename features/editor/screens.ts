import { CropScreen } from './CropScreen';
import { EditorScreen } from './EditorScreen';

export const EDITOR_SCREENS = { Editor: EditorScreen, Crop: CropScreen };
