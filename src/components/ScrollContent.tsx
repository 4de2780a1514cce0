import { use, type ComponentProps, type ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { colors, spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { FooterHeightContext } from './Screen';

/** Leaves room for the message under a focused field. */
const FIELD_CLEARANCE = 40;

type KeyboardScrollViewProps = ComponentProps<typeof KeyboardAwareScrollView>;

/** Keeps the focused input above the keyboard and the screen's footer. */
export function KeyboardScrollView(scrollProps: KeyboardScrollViewProps): ReactElement {
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    />
  );
}

interface ScrollContentProps extends KeyboardScrollViewProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Adds the gutter and a gap between children, for content that is not in groups. */
  isPadded?: boolean;
}

export function ScrollContent({
  onRefresh,
  isPadded,
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps): ReactElement {
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <KeyboardScrollView
      refreshControl={onRefresh && <RefreshControl colors={[colors.primary]} {...refreshProps} />}
      contentContainerStyle={[
        styles.content,
        isPadded && styles.padded,
        { paddingBottom: bottomInset + spacing.lg },
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { padding: spacing.lg, gap: spacing.lg },
});
