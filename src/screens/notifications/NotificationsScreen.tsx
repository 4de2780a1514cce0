import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useSession } from '../../context/SessionContext';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useMarkNotificationsRead, useNotifications, useUnreadNotificationCount } from '../../hooks/useNotifications';
import { openLink } from '../../navigation/deepLinks';
import type { Schema } from '../../services/api/types';
import { getNotificationLink } from '../../utils/notificationLink';
import { NotificationRow } from './NotificationRow';

/** The buyer's notification list and the seller's Alerts tab. */
export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const role = useSession().user?.role ?? 'buyer';
  const { isOffline } = useNetworkStatus();
  const getErrorMessage = useErrorMessage();
  const openTab = useOpenTab();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();

  function openNotification({ id, isRead, target }: Schema<'Notification'>): void {
    if (!isRead) markRead.mutate({ id });
    openLink(getNotificationLink(target));
  }

  function markAllRead(): void {
    markRead.mutate({}, { onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }) });
  }

  const header = (
    <Header
      title={role === 'seller' ? t('common:tabs.Alerts') : t('title')}
      subtitle={unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : undefined}
      actions={
        unreadCount > 0 && (
          <IconButton
            icon="checkmark-done-outline"
            color="primary"
            label={t('markAllRead')}
            isDisabled={isOffline}
            onPress={markAllRead}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} background="surface" dataUpdatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        renderItem={({ item }) => <NotificationRow notification={item} onPress={() => openNotification(item)} />}
        empty={
          <EmptyState
            image="earMuffs"
            title={t('empty.title')}
            message={t(`empty.${role}`)}
            action={{
              label: t(`empty.${role}Action`),
              onPress: () => openTab(role === 'seller' ? 'Inbox' : 'Catalog'),
            }}
          />
        }
      />
    </Screen>
  );
}
