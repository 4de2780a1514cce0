import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useNetworkStatus } from '../context/NetworkContext';
import { isApiError } from '../services/api/ApiError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { isOffline } = useNetworkStatus();
  const navigation = useNavigation();

  if (isApiError(error, 'not_found') && navigation.canGoBack()) {
    return (
      <EmptyState
        image="cone"
        title={t('notFound')}
        message={getErrorMessage(error)}
        action={{ label: t('actions.goBack'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <EmptyState
      image="cone"
      title={t(isOffline ? 'connection.notSavedTitle' : 'loadFailed')}
      message={isOffline ? t('connection.notSavedMessage') : getErrorMessage(error)}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
