import { Camera, CameraView } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraFailure, CameraPreviewProps } from './photoTypes';

/** Prompts if necessary. It never rejects. */
export function requestCameraAccess(): Promise<'granted' | CameraFailure> {
  return Camera.requestCameraPermissionsAsync().then(
    ({ granted, canAskAgain }) => {
      if (granted) return 'granted';
      return canAskAgain ? 'denied' : 'blocked';
    },
    () => 'unavailable',
  );
}

export function CameraPreview({ onReady, onError }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      onCameraReady={() => cameraRef.current && onReady(cameraRef.current)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
