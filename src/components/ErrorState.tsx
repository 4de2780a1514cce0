import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useNetworkStatus } from '../context/NetworkContext';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { isOffline } = useNetworkStatus();
  return (
    <EmptyState
      image="cone"
      title={t(isOffline ? 'connection.notSavedTitle' : 'loadFailed')}
      message={isOffline ? t('connection.notSavedMessage') : getErrorMessage(error)}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
