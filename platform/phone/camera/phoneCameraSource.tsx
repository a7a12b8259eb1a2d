import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { FileStore } from '@/services/device/FileStore';
import type { CameraAccess, CameraPreviewProps, CameraSource } from '@/services/scanning/CameraSource';
import { createCameraStream } from './cameraStream';
import { usePreviewStyle } from './usePreviewStyle';

/**
 * One size serves frames and photos, because a change restarts the camera. Android's default is the sensor's largest,
 * which can be 50 megapixels; it takes the nearest size below this one. The default on iOS is 12 megapixels.
 */
const PICTURE_SIZE = Platform.select({ android: '3264x2448' });

function toCameraAccess({ granted }: PermissionResponse): CameraAccess {
  return granted ? 'granted' : 'denied';
}

export function createPhoneCameraSource(fileStore: FileStore): CameraSource {
  function Preview({ isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
    const camera = useRef<CameraView>(null);
    const style = usePreviewStyle();
    return (
      <CameraView
        ref={camera}
        style={style}
        facing="back"
        pictureSize={PICTURE_SIZE}
        animateShutter={false}
        // A flash would fire for every frame.
        enableTorch={isTorchOn}
        // A photo is upright also when the phone is turned on its side, which its screen does not follow.
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => {
          if (camera.current) onReady(createCameraStream(camera.current, fileStore));
        }}
        onMountError={({ message }) => onError(new Error(message))}
      />
    );
  }

  return {
    Preview,
    hasTorch: true,
    async getAccess() {
      const permission = await Camera.getCameraPermissionsAsync();
      // Android reports an expired "Only this time" as denied, although it would prompt again.
      return !permission.granted && permission.canAskAgain ? 'undetermined' : toCameraAccess(permission);
    },
    requestAccess: async () => toCameraAccess(await Camera.requestCameraPermissionsAsync()),
    listDevices: null,
    openSettings,
  };
}
