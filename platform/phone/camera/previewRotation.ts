import { Orientation, getOrientationAsync } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import type { Rotation } from '@/domain/geometry';

/**
 * Returns the clockwise rotation from the back camera's sensor, which is upright in LANDSCAPE_RIGHT, to the preview.
 * The screen's shape gives the axis, because the orientation can be UNKNOWN on iOS, and in Android's split screen it
 * follows the shape of the window.
 */
export async function getPreviewRotation(): Promise<Rotation> {
  const orientation = await getOrientationAsync();
  const { width, height } = Dimensions.get('screen');
  if (height > width) return orientation === Orientation.PORTRAIT_DOWN ? 270 : 90;
  return orientation === Orientation.LANDSCAPE_LEFT ? 180 : 0;
}
