import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { useNetworkStatus } from '../context/NetworkContext';
import { useFormatters } from '../hooks/useFormatters';
import { isToday } from '../utils/formatters';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface ConnectionBannerProps {
  /** The `dataUpdatedAt` of the screen's main query, in epoch milliseconds. 0 means that nothing is cached. */
  dataUpdatedAt?: number;
  /** Follows "You are offline." in place of the cache age, to say why an action is disabled. */
  offlineMessage?: string;
}

export function ConnectionBanner({ dataUpdatedAt, offlineMessage }: ConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  const { isOffline, isSlow } = useNetworkStatus();
  if (!isOffline && !isSlow) return null;

  function describeCacheAge(): string {
    if (!dataUpdatedAt) return '';
    return isToday(dataUpdatedAt)
      ? t('connection.savedAt', { time: formatTime(dataUpdatedAt) })
      : t('connection.savedOn', { date: formatDateTime(dataUpdatedAt) });
  }

  const status = t(isOffline ? 'connection.offline' : 'connection.slow');
  const detail = isOffline && offlineMessage ? offlineMessage : describeCacheAge();

  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon
        name={isOffline ? 'cloud-offline-outline' : 'hourglass-outline'}
        color="textInverse"
        size={sizes.iconMedium}
      />
      <AppText variant="smallMedium" color="textInverse" style={styles.text}>
        {`${status} ${detail}`.trim()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.text,
  },
  text: { flex: 1 },
});
