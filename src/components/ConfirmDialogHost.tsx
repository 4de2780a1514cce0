import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { resolveConfirmRequest, useConfirmStore } from './confirmAction';

const MAX_DIALOG_WIDTH = 340;

function cancelRequest(): void {
  resolveConfirmRequest(false);
}

/** Renders the dialog that `confirmAction` requests. */
export function ConfirmDialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const request = useConfirmStore((state) => state.request);
  useEffect(() => cancelRequest, []);
  if (!request) return null;

  // Not animated: iOS cannot present a picker or a browser while a modal is still animating out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={request.title}
      onRequestClose={cancelRequest}
    >
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={request.title} style={styles.dialog}>
          <AppText role="heading" variant="heading">
            {request.title}
          </AppText>
          {request.message ? <AppText color="textSecondary">{request.message}</AppText> : null}
          <View style={styles.actions}>
            <Button
              variant={request.isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel}
              onPress={() => resolveConfirmRequest(true)}
            />
            <Button variant="outline" label={request.cancelLabel ?? t('actions.cancel')} onPress={cancelRequest} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  actions: { marginTop: spacing.md, gap: spacing.sm },
});
