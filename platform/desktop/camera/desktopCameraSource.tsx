import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { FileStore } from '@/services/device/FileStore';
import type { CameraAccess, CameraDevice, CameraPreviewProps, CameraSource } from '@/services/scanning/CameraSource';
import { createCanvasStream } from './canvasStream';

export const PREVIEW_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
/** The browser picks the camera's nearest mode, which for this size is its largest. */
const IDEAL_RESOLUTION = { width: { ideal: 4096 }, height: { ideal: 3072 } };

/** A phone used as a camera, and Desk View, are listed by the system like any other camera. */
async function listDevices(): Promise<CameraDevice[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter(({ kind }) => kind === 'videoinput').map(({ deviceId, label }) => ({ id: deviceId, label }));
}

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

async function getAccess(): Promise<CameraAccess> {
  if ((await listDevices()).length === 0) return 'unavailable';
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'prompt' ? 'undetermined' : state;
}

async function requestAccess(): Promise<CameraAccess> {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia({ video: true }));
    return 'granted';
  } catch (error) {
    const name = error instanceof DOMException ? error.name : '';
    if (name === 'NotFoundError') return 'unavailable';
    // Any other failure concerns the default camera only: the preview reports it, and another can be chosen.
    return name === 'NotAllowedError' ? 'denied' : 'granted';
  }
}

export function createDesktopCameraSource(fileStore: FileStore): CameraSource {
  function Preview({ deviceId, onReady, onError }: CameraPreviewProps): ReactElement {
    const videoRef = useRef<HTMLVideoElement>(null);

    useEffect(() => {
      let isCurrent = true;
      const video = { ...IDEAL_RESOLUTION, deviceId: deviceId ? { exact: deviceId } : undefined };
      const request = navigator.mediaDevices.getUserMedia({ video });
      request.then(
        (stream) => {
          if (!isCurrent || !videoRef.current) return;
          videoRef.current.srcObject = stream;
          stream.getVideoTracks()[0].onended = () => onError(new Error('the camera was disconnected'));
        },
        (error: unknown) => isCurrent && onError(error),
      );
      return () => {
        isCurrent = false;
        request.then(stopStream, () => undefined);
      };
    }, [deviceId, onError]);

    const reportReady = (source: HTMLVideoElement): void =>
      onReady(createCanvasStream({ source, width: source.videoWidth, height: source.videoHeight }, fileStore));

    return (
      <video
        ref={videoRef}
        style={PREVIEW_STYLE}
        autoPlay
        muted
        playsInline
        onLoadedData={({ currentTarget }) => reportReady(currentTarget)}
      />
    );
  }

  return { Preview, hasTorch: false, getAccess, requestAccess, listDevices, openSettings: null };
}
