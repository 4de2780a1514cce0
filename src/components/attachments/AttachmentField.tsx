import { MAX_ATTACHMENT_COUNT } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { UploadGroup } from '../../hooks/useUploads';
import { AppText } from '../AppText';
import { Field, type FieldProps } from '../form/Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { AttachmentSourceSheet } from './AttachmentSourceSheet';
import type { AcceptedFiles } from './attachmentTypes';
import { UploadCard } from './UploadCard';
import { ATTACHMENT_LIMITS } from './useAddAttachments';

interface AttachmentFieldProps extends FieldProps {
  group: UploadGroup;
  accepts: AcceptedFiles;
}

/** A form field that lists the files of `group` and lets the user add and remove them. */
export function AttachmentField({ group, accepts, hint, ...fieldProps }: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation('attachments');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addLabel = group.isPreparing ? t('status.preparing') : t(`add.${accepts}`);
  const isFull = group.uploads.length >= MAX_ATTACHMENT_COUNT;

  return (
    <Field {...fieldProps} hint={isFull ? t('full', ATTACHMENT_LIMITS) : (hint ?? t('limits', ATTACHMENT_LIMITS))}>
      <View style={styles.list}>
        {group.uploads.map((upload) => (
          <UploadCard key={upload.id} upload={upload} group={group} />
        ))}
        {!isFull && (
          <Touchable
            aria-label={addLabel}
            aria-busy={group.isPreparing}
            disabled={group.isPreparing}
            onPress={() => setIsSheetOpen(true)}
            style={styles.addButton}
          >
            {group.isPreparing ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon name={accepts === 'photos' ? 'camera-outline' : 'attach'} color="primary" />
            )}
            <AppText variant="strong" color="primary" style={styles.addLabel}>
              {addLabel}
            </AppText>
          </Touchable>
        )}
      </View>
      <AttachmentSourceSheet
        group={group}
        accepts={accepts}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  addButton: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  addLabel: { flexShrink: 1 },
});
