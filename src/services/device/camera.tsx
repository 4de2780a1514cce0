import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';

import type { CameraPreviewProps, DeviceServices } from './DeviceServices';
import { toPermissionStatus } from './permissions';

function CameraPreview({ ref, isTorchOn, onReady, onError, style }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called after the camera preview unmounted.');
      const { uri } = await cameraRef.current.takePictureAsync();
      return { uri, name: 'photo.jpg' };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const camera: DeviceServices['camera'] = {
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  Preview: CameraPreview,
};
