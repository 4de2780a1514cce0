import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { useBackButton } from '../hooks/useBackButton';
import { AppText } from './AppText';
import { confirmDiscard } from './confirmAction';
import { IsInSheetContext } from './form/BareTextInput';
import { IconButton } from './IconButton';
import { useOpenSheetRegistration } from './openSheets';

const HANDLE_WIDTH = 40;

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedText?: boolean;
  /** Removes the gutter, for full-width rows. */
  isFullBleed?: boolean;
  /** Rendered in a portal at the root, so it cannot read a context that the screen provides, such as its form. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it does not fit. The content mounts on each opening. */
export function Sheet(props: SheetProps): ReactElement | null {
  // Stays true after `isOpen` turns false, until the closing animation ends.
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);

  function handleDismiss(): void {
    setIsMounted(false);
    if (props.isOpen) props.onClose();
  }

  return isMounted ? <MountedSheet {...props} onDismiss={handleDismiss} /> : null;
}

function MountedSheet({
  isOpen,
  onClose,
  onDismiss,
  title,
  subtitle,
  hasUnsavedText = false,
  isFullBleed = false,
  children,
}: SheetProps & { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  const requestClose = useCallback(async () => {
    if (!hasUnsavedText || (await confirmDiscard())) onClose();
  }, [hasUnsavedText, onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  useBackButton(isOpen, requestClose);
  useOpenSheetRegistration(isOpen, requestClose);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        // Snapping to the current index leaves the sheet open and still blocks touches on the screen behind it.
        pressBehavior={hasUnsavedText ? 0 : 'close'}
        accessibilityLabel={t('actions.close')}
        accessibilityHint=""
        style={[backdropProps.style, styles.backdrop]}
      />
    ),
    [hasUnsavedText, t],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onDismiss}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={windowHeight - insets.top - sizes.header}
      enablePanDownToClose={!hasUnsavedText}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={styles.sheet}
      // The default groups the whole sheet into one element for screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal={isOpen}
          aria-hidden={!isOpen}
          aria-label={title}
          style={{ paddingBottom: insets.bottom + spacing.lg }}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="small" color="textSecondary">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton icon="close" color="textSecondary" label={t('actions.close')} onPress={requestClose} />
          </View>
          <IsInSheetContext value>
            <View style={!isFullBleed && styles.padded}>{children}</View>
          </IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  sheet: { backgroundColor: colors.surface, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    width: HANDLE_WIDTH,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  header: { flexDirection: 'row', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  titles: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
  padded: { paddingHorizontal: spacing.lg, gap: spacing.md },
});
