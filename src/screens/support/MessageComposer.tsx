import { MAX_ATTACHMENT_COUNT, MAX_MESSAGE_LENGTH } from '@dhuri/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { AttachmentSourceSheet } from '../../components/attachments/AttachmentSourceSheet';
import { UploadCard } from '../../components/attachments/UploadCard';
import { BareTextInput } from '../../components/form/BareTextInput';
import { FieldMessage } from '../../components/form/FieldMessage';
import { IconButton } from '../../components/IconButton';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePersistedDraft } from '../../hooks/usePersistedDraft';
import { useSendTicketMessage } from '../../hooks/useTickets';
import { useUploads } from '../../hooks/useUploads';

const MAX_INPUT_HEIGHT = 120;
const MAX_UPLOADS_HEIGHT = 160;

export function MessageComposer({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const { isOffline } = useNetworkStatus();
  const getErrorMessage = useErrorMessage('support');
  const send = useSendTicketMessage(ticketId);
  const attachments = useUploads(`ticket:${ticketId}`);
  const { initialDraft, saveDraft, clearDraft } = usePersistedDraft<string>(`ticket:${ticketId}`);
  const [text, setText] = useState(initialDraft ?? '');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => (text === '' ? clearDraft() : saveDraft(text)), [text, saveDraft, clearDraft]);

  const isTooLong = text.trim().length > MAX_MESSAGE_LENGTH;
  const hasContent = text.trim() !== '' || attachments.uploads.length > 0;
  const sendError = send.error && !isOffline ? getErrorMessage(send.error) : undefined;

  // The draft is cleared here as well, because the user may leave the screen before the response arrives.
  async function removeSentContent(): Promise<void> {
    setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
    clearDraft();
    await attachments.clearUploads();
  }

  const sendMessage = () =>
    send.mutateAsync({ text, attachmentIds: attachments.fileIds }).then(removeSentContent, () => undefined);

  return (
    <>
      {attachments.uploads.length > 0 && (
        <ScrollView
          style={styles.uploads}
          contentContainerStyle={styles.uploadList}
          keyboardShouldPersistTaps="handled"
        >
          {attachments.uploads.map((upload) => (
            <UploadCard key={upload.id} upload={upload} group={attachments} />
          ))}
        </ScrollView>
      )}
      <FieldMessage
        error={isTooLong ? t('common:validation.tooLong', { max: MAX_MESSAGE_LENGTH }) : sendError}
        hint={isOffline ? t('offline') : undefined}
      />
      <View style={styles.row}>
        <IconButton
          icon="attach"
          color="primary"
          label={t('thread.attach')}
          isDisabled={attachments.uploads.length >= MAX_ATTACHMENT_COUNT}
          onPress={() => setIsSheetOpen(true)}
        />
        <BareTextInput
          multiline
          aria-label={t('thread.message')}
          placeholder={t('thread.placeholder')}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        {send.isPending ? (
          <ActivityIndicator aria-label={t('thread.sending')} color={colors.primary} style={styles.spinner} />
        ) : (
          <IconButton
            icon="send"
            color="primary"
            label={t('thread.send')}
            isDisabled={isOffline || isTooLong || !hasContent || !attachments.isComplete}
            onPress={sendMessage}
          />
        )}
      </View>
      <AttachmentSourceSheet
        group={attachments}
        accepts="documents"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  uploads: { maxHeight: MAX_UPLOADS_HEIGHT },
  uploadList: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, marginHorizontal: -spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.imageFill,
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
