import { File, Paths } from 'expo-file-system';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

let fileCount = 0;

export function createCacheFile(size = 1_000) {
  const file = new File(Paths.cache, `image-${(fileCount += 1)}.jpg`);
  file.write(new Uint8Array(size));
  return { uri: file.uri };
}

/** The calls that reach expo-camera's and expo-image-manipulator's native code. */
export const nativePhotoCalls = {
  requestPermission: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  startCamera: jest.fn(({ onCameraReady }) => onCameraReady()),
  takePicture: jest.fn(async () => ({ ...createCacheFile(), width: 3000, height: 4000 })),
  resize: jest.fn(),
  save: jest.fn(async () => createCacheFile()),
};

export const cameraModule = {
  Camera: { requestCameraPermissionsAsync: nativePhotoCalls.requestPermission },
  CameraView({ ref, ...props }) {
    const startCamera = useEffectEvent(() => nativePhotoCalls.startCamera(props));
    useImperativeHandle(ref, () => ({ takePictureAsync: nativePhotoCalls.takePicture }), []);
    useEffect(() => void startCamera(), []);
    return null;
  },
};

const image = { saveAsync: nativePhotoCalls.save, release() {} };

export const imageManipulatorModule = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({ resize: nativePhotoCalls.resize, renderAsync: async () => image, release() {} }),
  },
};
