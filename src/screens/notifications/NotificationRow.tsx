import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';
import { isToday } from '../../utils/formatters';
import { NOTIFICATION_ICONS } from './notificationIcons';

interface NotificationRowProps {
  notification: Schema<'Notification'>;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatRelativeDate, formatTime } = useFormatters();
  const { type, title, body, isRead, createdAt } = notification;
  const time = isToday(createdAt) ? formatTime(createdAt) : formatRelativeDate(createdAt);
  // A newer server can send a type that this version does not know.
  const appearance = NOTIFICATION_ICONS[type] ?? { icon: 'notifications-outline' };

  return (
    <Touchable
      feedback="highlight"
      aria-label={[...(isRead ? [] : [t('unread')]), title, body, time].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <IconCircle {...appearance} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant={isRead ? 'bodyMedium' : 'strong'} style={styles.title}>
            {title}
          </AppText>
          {!isRead && <View style={styles.unreadDot} />}
        </View>
        <AppText variant="small" color={isRead ? 'textSecondary' : 'text'}>
          {body}
        </AppText>
        <AppText variant={isRead ? 'caption' : 'captionStrong'} color={isRead ? 'textSecondary' : 'primary'}>
          {time}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: spacing.xs / 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  unreadDot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.primary },
});
