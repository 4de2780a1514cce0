import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNetworkStatus } from '../../context/NetworkContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { UploadGroup } from '../../hooks/useUploads';
import { toApiError, type Upload } from '../../services/offline/uploadTypes';
import { formatFileSize, guessFileKind } from '../../utils/files';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { FileCard } from './FileCard';

interface UploadCardProps {
  upload: Upload;
  group: UploadGroup;
  /** Replaces the default text of a failure, for the errors of a follow-up request. */
  failureMessage?: string;
}

function UploadStatus({ upload, failureMessage }: Omit<UploadCardProps, 'group'>): ReactElement {
  const { t } = useTranslation('attachments');
  const { isOffline } = useNetworkStatus();
  const getErrorMessage = useErrorMessage('attachments');

  if (upload.failure) {
    return (
      <AppText role="alert" variant="small" color="danger">
        {failureMessage ?? getErrorMessage(toApiError(upload.failure))}
      </AppText>
    );
  }
  if (upload.status === 'uploading') {
    return (
      <>
        <AppText variant="small" color="textSecondary">
          {t('status.progress', { percent: Math.floor(upload.progress * 100) })}
        </AppText>
        <ProgressBar fraction={upload.progress} label={t('status.uploading', { name: upload.name })} />
      </>
    );
  }
  if (upload.status === 'uploaded') {
    return (
      <AppText aria-live="polite" variant="small" color="success">
        {t('status.uploaded', { size: formatFileSize(upload.sizeBytes) })}
      </AppText>
    );
  }
  return (
    <AppText variant="small" color={isOffline ? 'pending' : 'textSecondary'}>
      {t(isOffline ? 'status.offline' : 'status.queued')}
    </AppText>
  );
}

/** One queued file, with its status and its Retry and Remove actions. */
export function UploadCard({ upload, group, failureMessage }: UploadCardProps): ReactElement {
  const { t } = useTranslation('attachments');
  const { id, name, uri, failure } = upload;

  return (
    <FileCard
      kind={guessFileKind(upload) ?? 'pdf'}
      name={name}
      uri={uri}
      status={<UploadStatus upload={upload} failureMessage={failureMessage} />}
      trailing={
        <>
          {failure && toApiError(failure).isTransient && (
            <IconButton
              icon="refresh"
              color="primary"
              label={t('retry', { name })}
              onPress={() => group.retryUpload(id)}
            />
          )}
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('remove', { name })}
            onPress={() => group.removeUpload(id)}
          />
        </>
      }
    />
  );
}
