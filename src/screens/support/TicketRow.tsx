import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';
import { TicketStatusPill } from './TicketStatusPill';
import { TOPIC_ICONS } from './topicIcons';

export function TicketRow({ ticket, onPress }: { ticket: Schema<'TicketSummary'>; onPress: () => void }): ReactElement {
  const { t } = useTranslation('support');
  const { formatRelativeDate } = useFormatters();
  const { topic, status, reference, lastMessage } = ticket;

  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <IconCircle icon={TOPIC_ICONS[topic]} tone={status === 'closed' ? 'neutral' : undefined} />
      <View style={styles.texts}>
        <AppText variant="strong">{t(`topics.${topic}.title`)}</AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {`${t(`senders.${lastMessage.from}`)}: ${lastMessage.text || t('list.attachmentOnly')}`}
        </AppText>
        <View style={styles.statusLine}>
          <TicketStatusPill status={status} lastSender={lastMessage.from} />
          <AppText variant="caption" color="textSecondary">
            {`${reference} · ${formatRelativeDate(lastMessage.at)}`}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, backgroundColor: colors.surface },
  texts: { flex: 1, gap: spacing.xs },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
