import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';

export function MessageBubble({ message }: { message: Schema<'TicketMessage'> }): ReactElement {
  const { t } = useTranslation('support');
  const { formatRelativeDate, formatTime } = useFormatters();
  const { from, text, at, attachments } = message;
  const isOwn = from === 'user';
  const hasDocument = attachments.some((attachment) => attachment.kind !== 'image');

  return (
    <View style={[styles.message, isOwn ? styles.ownMessage : styles.supportMessage]}>
      {text ? (
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.supportBubble]}>
          <AppText color={isOwn ? 'textInverse' : 'text'} selectable>
            {text}
          </AppText>
        </View>
      ) : null}
      {attachments.length > 0 && (
        <View style={hasDocument ? styles.documents : styles.photos}>
          <AttachmentList attachments={attachments} />
        </View>
      )}
      <AppText variant="caption" color="textSecondary">
        {`${t(`senders.${from}`)} · ${formatRelativeDate(at)}, ${formatTime(at)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.xs, paddingTop: spacing.lg },
  ownMessage: { alignItems: 'flex-end', paddingLeft: spacing.xxl * 2, paddingRight: spacing.lg },
  supportMessage: { alignItems: 'flex-start', paddingLeft: spacing.lg, paddingRight: spacing.xxl * 2 },
  bubble: { maxWidth: '100%', paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.card },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.primary },
  supportBubble: { borderBottomLeftRadius: spacing.xs, backgroundColor: colors.surface },
  photos: { maxWidth: '100%' },
  documents: { alignSelf: 'stretch' },
});
