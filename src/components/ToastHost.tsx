import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../constants/theme';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useHasOpenSheet } from './openSheets';
import { TextButton } from './TextButton';
import { hideToast, useToastStore } from './toast';
import { useToastAnchorStore } from './toastAnchor';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const TONE_ICONS = { success: 'checkmark-circle', danger: 'alert-circle', info: 'information-circle' } as const;

/**
 * Renders the toast that `showToast` requests, above the footer, the tab bar and the keyboard. An open sheet has its
 * buttons there, so the toast then appears at the top, over the backdrop.
 */
export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { haptics } = useDeviceServices();
  const toast = useToastStore((state) => state.toast);
  const { footerHeight, tabBarHeight } = useToastAnchorStore((state) => state.anchor);
  const hasOpenSheet = useHasOpenSheet();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === 'danger') haptics.playError();
    else haptics.playSuccess();
    const timeout = setTimeout(
      hideToast,
      toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, haptics]);

  if (!toast) return null;
  const { message, tone = 'success', action } = toast;
  const bottomInset = tabBarHeight ?? insets.bottom;
  const position = hasOpenSheet
    ? { top: insets.top + spacing.xs }
    : { bottom: bottomInset + footerHeight + spacing.md };

  function pressAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView enabled={!hasOpenSheet} offset={{ opened: bottomInset }} style={[styles.container, position]}>
      <Animated.View
        entering={FadeIn}
        role="status"
        style={[styles.toast, tone === 'danger' && styles.danger, !action && styles.passive]}
      >
        <Icon name={TONE_ICONS[tone]} color="textInverse" />
        <AppText variant="bodyMedium" color="textInverse" style={styles.message}>
          {message}
        </AppText>
        {action && <TextButton label={action.label} color="accent" onPress={pressAction} />}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  danger: { backgroundColor: colors.danger },
  passive: { pointerEvents: 'none' },
  message: { flex: 1 },
});
