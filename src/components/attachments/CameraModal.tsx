import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, opacities, radii, spacing } from '../../constants/theme';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import type { CameraHandle, LocalImage } from '../../services/device/DeviceServices';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { MediaModal } from './MediaModal';

const SHUTTER_SIZE = 72;

interface CameraModalProps {
  onPhoto: (photo: LocalImage) => void;
  onClose: () => void;
  onError: () => void;
}

/** Takes one photo and lets the user review it. The camera permission must already be granted. */
export function CameraModal({ onPhoto, onClose, onError }: CameraModalProps): ReactElement {
  const { t } = useTranslation('attachments');
  const { camera, haptics } = useDeviceServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [photo, setPhoto] = useState<LocalImage>();
  const canCapture = isReady && !isCapturing;

  function takePhoto(): void {
    setIsCapturing(true);
    haptics.playSelection();
    cameraRef.current
      ?.takePhoto()
      .then(setPhoto, onError)
      .finally(() => setIsCapturing(false));
  }

  const torchButton = (
    <IconButton
      isOnBrand
      icon={isTorchOn ? 'flash' : 'flash-off-outline'}
      label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <MediaModal title={t('camera.title')} action={!photo && torchButton} onClose={onClose}>
      <View style={styles.fill}>
        <camera.Preview
          ref={cameraRef}
          isTorchOn={isTorchOn && !photo}
          onReady={() => setIsReady(true)}
          onError={onError}
          style={styles.fill}
        />
        {photo && (
          <Image
            source={photo.uri}
            contentFit="contain"
            cachePolicy="none"
            accessibilityLabel={t('camera.photo')}
            style={[StyleSheet.absoluteFill, styles.review]}
          />
        )}
      </View>
      <View style={styles.controls}>
        {photo ? (
          <>
            <Button
              variant="outline"
              label={t('camera.retake')}
              onPress={() => setPhoto(undefined)}
              style={styles.fill}
            />
            <Button label={t('camera.use')} onPress={() => onPhoto(photo)} style={styles.fill} />
          </>
        ) : (
          <Touchable
            aria-label={t('camera.shutter')}
            disabled={!canCapture}
            onPress={takePhoto}
            style={[styles.shutter, !canCapture && styles.disabled]}
          >
            <View style={styles.shutterCenter} />
          </Touchable>
        )}
      </View>
    </MediaModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  review: { backgroundColor: colors.text },
  controls: {
    minHeight: SHUTTER_SIZE + 2 * spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: spacing.xs,
    borderColor: colors.surface,
  },
  shutterCenter: { flex: 1, borderRadius: radii.full, backgroundColor: colors.surface },
  disabled: { opacity: opacities.disabled },
});
