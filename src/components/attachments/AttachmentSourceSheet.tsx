import { MAX_ATTACHMENT_COUNT } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import type { UploadGroup } from '../../hooks/useUploads';
import { Button } from '../Button';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { ACCEPTED_FILES, type AcceptedFiles } from './attachmentTypes';
import { CameraModal } from './CameraModal';
import { ATTACHMENT_LIMITS, useAddAttachments, type PickedFile } from './useAddAttachments';

type SourceProblem = 'cameraDenied' | 'cameraBlocked' | 'cameraFailed' | 'photosFailed' | 'filesFailed';

interface AttachmentSourceSheetProps {
  group: UploadGroup;
  accepts: AcceptedFiles;
  isOpen: boolean;
  onClose: () => void;
}

/** Offers the camera, the photo library and the file picker, and adds the chosen files to `group`. */
export function AttachmentSourceSheet({ group, accepts, isOpen, onClose }: AttachmentSourceSheetProps): ReactElement {
  const { t } = useTranslation('attachments');
  const { camera, pickers, openSettings } = useDeviceServices();
  const addAttachments = useAddAttachments(group, accepts);
  const [problem, setProblem] = useState<SourceProblem | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const remainingCount = Math.max(1, MAX_ATTACHMENT_COUNT - group.uploads.length);

  function closeSheet(): void {
    setProblem(null);
    onClose();
  }

  function attachFiles(files: PickedFile[]): void {
    setIsCameraOpen(false);
    if (files.length === 0) return;
    closeSheet();
    void addAttachments(files);
  }

  function handleCameraFailure(): void {
    setIsCameraOpen(false);
    setProblem('cameraFailed');
  }

  function openCamera(): void {
    camera.requestPermission().then((status) => {
      if (status === 'granted') setIsCameraOpen(true);
      else setProblem(status === 'blocked' ? 'cameraBlocked' : 'cameraDenied');
    }, handleCameraFailure);
  }

  function pickPhotos(): void {
    pickers.pickPhotos({ maxCount: remainingCount }).then(attachFiles, () => setProblem('photosFailed'));
  }

  function pickFiles(): void {
    pickers
      .pickFiles({ contentTypes: ACCEPTED_FILES[accepts].pickerContentTypes, allowsMultiple: remainingCount > 1 })
      .then(attachFiles, () => setProblem('filesFailed'));
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      isFullBleed
      title={t(`add.${accepts}`)}
      subtitle={`${t(`formats.${accepts}`)}\n${t('limits', ATTACHMENT_LIMITS)}`}
    >
      {problem && (
        <View style={styles.section}>
          <Notice tone="pending" message={t(`unavailable.${problem}`)} />
          {problem === 'cameraBlocked' && (
            <Button variant="tinted" icon="settings-outline" label={t('openSettings')} onPress={openSettings} />
          )}
        </View>
      )}
      <ListRow title={t('sources.camera')} leading={<IconCircle icon="camera-outline" />} onPress={openCamera} />
      <ListRow title={t('sources.photos')} leading={<IconCircle icon="images-outline" />} onPress={pickPhotos} />
      <ListRow title={t('sources.files')} leading={<IconCircle icon="folder-open-outline" />} onPress={pickFiles} />
      {problem && (
        <View style={styles.section}>
          <Button variant="plain" label={t('continueWithout')} onPress={closeSheet} />
        </View>
      )}
      {/* Inside the sheet, because the screen behind an open sheet is hidden from screen readers. */}
      {isCameraOpen && (
        <CameraModal
          onPhoto={(photo) => attachFiles([photo])}
          onClose={() => setIsCameraOpen(false)}
          onError={handleCameraFailure}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
