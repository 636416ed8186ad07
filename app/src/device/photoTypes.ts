/** A photo in a temporary file, as the camera or the picker returns it. */
export interface SourcePhoto {
  uri: string;
  width: number;
  height: number;
}

export interface DraftPhoto {
  uri: string;
  /** The `file` of an API call. */
  file: Blob;
}

/** `blocked` means that the system will not prompt again, so only its settings can grant access. */
export type CameraFailure = 'denied' | 'blocked' | 'unavailable';

export interface CameraHandle {
  takePictureAsync(): Promise<SourcePhoto>;
}

export interface CameraPreviewProps {
  /** Called once the camera can take a picture. */
  onReady(camera: CameraHandle): void;
  onError(): void;
}
