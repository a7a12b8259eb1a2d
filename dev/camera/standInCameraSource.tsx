import { useEffect, useRef, type ReactElement } from 'react';
import { registerModes } from '@/dev/devSettings';
import { createCanvasStream } from '@/platform/desktop/camera/canvasStream';
import { PREVIEW_STYLE } from '@/platform/desktop/camera/desktopCameraSource';
import type { FileStore } from '@/services/device/FileStore';
import type { CameraAccess, CameraPreviewProps, CameraSource } from '@/services/scanning/CameraSource';
import { SCENE_NAMES, SCENE_SIZE, drawScene, type SceneName } from './drawScene';

/** `undetermined` becomes `granted` when asked. `busy` has access, but the camera fails to start. */
const CAMERA_MODES = ['granted', 'undetermined', 'denied', 'unavailable', 'busy'] as const;
/** The slowest rate expected of a phone's still captures. */
const FRAME_DURATION_MS = 500;

/** Shows generated scenes of paper on a desk. The dev menu sets `camera` and `cameraScene`. */
export function createStandInCameraSource(fileStore: FileStore): CameraSource {
  const camera = registerModes('camera', CAMERA_MODES, { mode: 'granted' as (typeof CAMERA_MODES)[number] });
  const scene = registerModes('cameraScene', SCENE_NAMES, { mode: 'invoice' as SceneName });

  function Preview({ onReady, onError }: CameraPreviewProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    useEffect(() => {
      const context = canvasRef.current?.getContext('2d');
      if (!context || camera.mode === 'busy') return onError(new Error('the camera is in use'));
      let sceneName = scene.mode;
      drawScene(context, sceneName);
      const stream = createCanvasStream({ source: context.canvas, ...SCENE_SIZE }, fileStore);
      onReady({
        ...stream,
        async captureFrame() {
          const frameEnd = new Promise((resolve) => setTimeout(resolve, FRAME_DURATION_MS));
          if (scene.mode !== sceneName) drawScene(context, scene.mode);
          sceneName = scene.mode;
          const [frame] = await Promise.all([stream.captureFrame(), frameEnd]);
          return frame;
        },
      });
    }, [onReady, onError]);
    return <canvas ref={canvasRef} {...SCENE_SIZE} style={PREVIEW_STYLE} />;
  }

  const getAccess = async (): Promise<CameraAccess> => (camera.mode === 'busy' ? 'granted' : camera.mode);

  return {
    Preview,
    hasTorch: true,
    getAccess,
    requestAccess() {
      if (camera.mode === 'undetermined') camera.mode = 'granted';
      return getAccess();
    },
    listDevices: null,
    /** Acts as a user who turns the permission on and comes back. */
    async openSettings() {
      camera.mode = 'granted';
    },
  };
}
