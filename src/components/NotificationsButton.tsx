import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { useUnreadNotificationCount } from '../hooks/useNotifications';
import { IconButton } from './IconButton';

export function NotificationsButton({ isOnBrand }: { isOnBrand?: boolean }): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const count = useUnreadNotificationCount();

  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('buttonUnread', { count }) : t('title')}
      count={count}
      isOnBrand={isOnBrand}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
