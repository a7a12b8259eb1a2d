import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { renderScene, type SceneOptions } from './scanScenes';

export function createScenePhoto(options?: SceneOptions) {
  return encodeJpeg(renderScene(options).bitmap, { quality: 90 });
}
