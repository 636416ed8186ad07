import { useState } from 'react';
import { Keyboard, Linking, StyleSheet } from 'react-native';
import { requestCameraAccess } from '@/device/camera';
import { pickPhoto } from '@/device/photos';
import type { CameraFailure, SourcePhoto } from '@/device/photoTypes';
import type { DraftPhotoState } from '@/hooks/useDraftPhoto';
import { Button } from '../../base/Button';
import { Callout } from '../../base/Callout';
import { Card } from '../../base/Card';
import { Row } from '../../base/Layout';
import { Skeleton } from '../../base/Skeleton';
import { Text } from '../../base/Text';
import { PhotoFrame } from '../PhotoFrame';
import { CameraDialog } from './CameraDialog';

type PhotoFailure = CameraFailure | 'unreadable';

const FAILURE_MESSAGES: Record<PhotoFailure, string> = {
  denied: 'We do not have permission to use your camera.',
  blocked: 'The camera is turned off for this app.',
  unavailable: 'The camera could not be used.',
  unreadable: 'That picture could not be used. Try another.',
};

export function PhotoCard({ photo, isBusy, replacePhoto }: DraftPhotoState) {
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  function closeCamera(reason: PhotoFailure | null = null): void {
    setIsCameraOpen(false);
    setFailure(reason);
  }

  function changePhoto(source: SourcePhoto | null): void {
    closeCamera();
    replacePhoto(source).catch(() => setFailure('unreadable'));
  }

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    const access = await requestCameraAccess();
    if (access === 'granted') setIsCameraOpen(true);
    else setFailure(access);
  }

  function openPicker(): void {
    pickPhoto().then(
      (source) => source && changePhoto(source),
      () => setFailure('unreadable'),
    );
  }

  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button } as const;
  return (
    <Card title="Add a photo" gap="sm">
      <Text variant="caption">Optional. Only you and council staff can see it.</Text>
      {isBusy ? <Skeleton rowCount={1} /> : photo && <PhotoFrame source={{ uri: photo.uri }} />}
      <Row wrap>
        <Button
          {...buttonProps}
          label={photo ? 'Retake photo' : 'Take photo'}
          icon="camera"
          onPress={openCamera}
        />
        {photo ? (
          <Button {...buttonProps} label="Remove photo" icon="close" onPress={() => changePhoto(null)} />
        ) : (
          <Button {...buttonProps} label="Choose photo" icon="image-outline" onPress={openPicker} />
        )}
      </Row>
      {failure && (
        <Callout
          role="alert"
          tone="warning"
          message={`${FAILURE_MESSAGES[failure]} You can still send your report without a photo.`}
        >
          {failure === 'blocked' && (
            <Button {...buttonProps} label="Open settings" onPress={() => void Linking.openSettings()} />
          )}
        </Callout>
      )}
      {isCameraOpen && (
        <CameraDialog
          onCapture={changePhoto}
          onError={() => closeCamera('unavailable')}
          onClose={() => closeCamera()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
