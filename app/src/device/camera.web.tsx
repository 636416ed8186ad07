import { useEffect, useEffectEvent, useRef } from 'react';
import type { CameraFailure, CameraPreviewProps, SourcePhoto } from './photoTypes';

// expo-camera's web build bundles a barcode scanner, so browsers use `getUserMedia` directly.

function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1600, height: 1200 },
  });
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** A page cannot open the browser's settings, so the result is never `blocked`. */
export async function requestCameraAccess(): Promise<'granted' | CameraFailure> {
  try {
    closeStream(await openStream());
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
}

async function captureFrame(video: HTMLVideoElement): Promise<SourcePhoto> {
  const { videoWidth: width, videoHeight: height } = video;
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })), width, height };
}

export function CameraPreview({ onReady, onError }: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const streamPromise = openStream();
    streamPromise.then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
      },
      () => reportError(),
    );
    return () => void streamPromise.then(closeStream, () => undefined);
  }, []);

  return (
    <video
      ref={videoRef}
      aria-label="Camera view"
      autoPlay
      muted
      playsInline
      onLoadedData={({ currentTarget }) => onReady({ takePictureAsync: () => captureFrame(currentTarget) })}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
