import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CameraPreview } from '@/device/camera';
import type { CameraHandle, SourcePhoto } from '@/device/photoTypes';
import { createStyles, radius } from '@/styles';
import { Button } from '../../base/Button';
import { Dialog } from '../../base/Dialog';

interface CameraDialogProps {
  onCapture(photo: SourcePhoto): void;
  onError(): void;
  onClose(): void;
}

export function CameraDialog({ onCapture, onError, onClose }: CameraDialogProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [camera, setCamera] = useState<CameraHandle | null>(null);
  const capture = useMutation({ mutationFn: (readyCamera: CameraHandle) => readyCamera.takePictureAsync() });

  return (
    <Dialog
      title="Take a photo"
      onClose={onClose}
      actions={
        <Button
          label="Capture"
          icon="camera"
          disabled={!camera}
          isBusy={capture.isPending}
          // Callbacks passed to `mutate` do not run once the dialog has closed.
          onPress={() => camera && capture.mutate(camera, { onSuccess: onCapture, onError })}
          style={styles.shutter}
        />
      }
    >
      <View style={[styles.preview, { height: height * 0.55 }]}>
        <CameraPreview onReady={setCamera} onError={onError} />
      </View>
    </Dialog>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.deepGreen },
  shutter: { flexGrow: 1 },
}));
