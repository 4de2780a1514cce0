import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../src/components/AppText';
import { colors, opacities, radii, sizes, spacing } from '../src/constants/theme';

const MAX_SHEET_WIDTH = 480;

interface DevSheetProps {
  title: string;
  description: string;
  errorMessage?: string;
  onClose: () => void;
  children: ReactNode;
}

/** The dev tools render outside the app's providers, so they cannot use its sheets and buttons. */
export function DevSheet({ title, description, errorMessage, onClose, children }: DevSheetProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <Pressable role="button" aria-label="Close" onPress={onClose} style={StyleSheet.absoluteFill} />
        <ScrollView style={styles.sheet} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{description}</AppText>
          {errorMessage !== undefined && (
            <AppText role="alert" color="danger">
              {errorMessage}
            </AppText>
          )}
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

interface DevButtonProps {
  label: string;
  detail?: string;
  isPrimary?: boolean;
  onPress: () => void;
}

export function DevButton({ label, detail, isPrimary = false, onPress }: DevButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, isPrimary && styles.primary, pressed && styles.pressed]}
    >
      <AppText variant="strong" color={isPrimary ? 'textInverse' : 'primary'}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" color="textSecondary">
          {detail}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    maxHeight: '85%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.xxl },
  button: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  primary: { backgroundColor: colors.primary },
  pressed: { opacity: opacities.pressed },
});
