import { Orientation, addOrientationChangeListener, getOrientationAsync } from 'expo-screen-orientation';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';

/**
 * On iOS, expo-camera crops a still to the shape of the preview, but swaps its width and height when the screen is
 * upside down. A square preview, which its parent clips, is unaffected.
 */
export function usePreviewStyle(): ViewStyle {
  const [orientation, setOrientation] = useState(Orientation.UNKNOWN);
  useEffect(() => {
    void getOrientationAsync().then(setOrientation);
    const subscription = addOrientationChangeListener((event) => setOrientation(event.orientationInfo.orientation));
    return () => subscription.remove();
  }, []);
  return Platform.OS === 'ios' && orientation === Orientation.PORTRAIT_DOWN ? styles.square : StyleSheet.absoluteFill;
}

const styles = StyleSheet.create({
  square: { position: 'absolute', alignSelf: 'center', height: '100%', aspectRatio: 1 },
});
