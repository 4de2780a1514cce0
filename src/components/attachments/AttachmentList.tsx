import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useAttachmentPreview } from '../../hooks/useAttachmentPreview';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useShareAction } from '../../hooks/useShareAction';
import { formatFileSize, type Attachment } from '../../utils/files';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { showToast } from '../toast';
import { Touchable } from '../Touchable';
import { FileCard } from './FileCard';
import { FileThumbnail } from './FileThumbnail';
import { MediaModal } from './MediaModal';

const PHOTO_SIZE = 72;

function PhotoAttachment({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation('attachments');
  const { files } = useDeviceServices();
  const getErrorMessage = useErrorMessage();
  const preview = useAttachmentPreview(attachment);
  const [isOpen, setIsOpen] = useState(false);
  const { name } = attachment;
  const file = preview.data;

  async function openViewer(): Promise<void> {
    const { error } = file ? preview : await preview.refetch({ cancelRefetch: false });
    if (error) showToast({ tone: 'danger', message: getErrorMessage(error) });
    else setIsOpen(true);
  }

  return (
    <>
      <Touchable aria-label={t('open', { name })} aria-busy={preview.isFetching} onPress={openViewer}>
        <FileThumbnail kind="image" uri={file?.uri} size={PHOTO_SIZE} />
      </Touchable>
      {isOpen && file && (
        <MediaModal
          title={name}
          action={
            <IconButton isOnBrand icon="share-outline" label={t('share')} onPress={() => files.shareFile(file)} />
          }
          onClose={() => setIsOpen(false)}
        >
          <Image
            source={file.uri}
            contentFit="contain"
            cachePolicy="memory"
            accessibilityLabel={name}
            style={styles.fullImage}
          />
        </MediaModal>
      )}
    </>
  );
}

function DocumentAttachment({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation('attachments');
  const { kind, name, sizeBytes, url } = attachment;
  const { share, isSharing } = useShareAction({ path: url, name });

  return (
    <Touchable aria-label={t('open', { name })} aria-busy={isSharing} disabled={isSharing} onPress={share}>
      <FileCard
        kind={kind}
        name={name}
        status={
          <AppText variant="small" color="textSecondary">
            {formatFileSize(sizeBytes)}
          </AppText>
        }
        trailing={
          isSharing ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="download-outline" color="primary" />
          )
        }
      />
    </Touchable>
  );
}

/** The attachments of a saved record. A photo opens full screen, and any other file in the share sheet. */
export function AttachmentList({ attachments }: { attachments: Attachment[] }): ReactElement | null {
  if (attachments.length === 0) return null;
  const photos = attachments.filter(({ kind }) => kind === 'image');
  const documents = attachments.filter(({ kind }) => kind !== 'image');

  return (
    <View style={styles.list}>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo) => (
            <PhotoAttachment key={photo.id} attachment={photo} />
          ))}
        </View>
      )}
      {documents.map((document) => (
        <DocumentAttachment key={document.id} attachment={document} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // A drawing can have black lines on a transparent background.
  fullImage: { flex: 1, backgroundColor: colors.imageFill },
});
