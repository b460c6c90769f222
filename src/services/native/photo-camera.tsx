import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { useForegroundEffect } from '@/lib/use-foreground-effect';
import { radii, spacing } from '@/theme/metrics';

import type { CameraProps } from '../photos';
import { CameraShutter } from './camera-shutter';
import { resizeImage } from './photo-images';

export function PhotoCamera({ onCapture }: CameraProps) {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  // Android keeps the app running when the user grants the permission in the system settings.
  useForegroundEffect(() => void refreshPermission());

  async function capturePhoto() {
    if (!cameraRef.current) return;
    setIsReady(false);
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      onCapture(await resizeImage(uri));
    } catch {
      setErrorMessage('The photo wasn’t taken. Try again.');
    }
    setIsReady(true);
  }

  if (!permission) {
    return null;
  }
  if (!permission.granted) {
    return (
      <EmptyState
        icon="camera-outline"
        title="Camera access is off"
        message="Allow it to photograph your ticket, or choose a photo from your library instead."
        action={
          permission.canAskAgain
            ? { label: 'Allow camera', onPress: requestPermission }
            : { label: 'Open Settings', onPress: () => Linking.openSettings() }
        }
      />
    );
  }
  return (
    <>
      {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
      <View style={styles.viewfinder}>
        <CameraView
          ref={cameraRef}
          enableTorch={isTorchOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={() => setErrorMessage('The camera didn’t start. Use your library instead.')}
          style={StyleSheet.absoluteFill}
        />
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={isTorchOn ? 'Turn light off' : 'Turn light on'}
          variant="floating"
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torch}
        />
      </View>
      <CameraShutter isDisabled={!isReady} onPress={capturePhoto} />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, borderRadius: radii.lg, overflow: 'hidden' },
  torch: { position: 'absolute', top: spacing.md, right: spacing.md },
});
