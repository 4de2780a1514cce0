import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { colors, sizes, spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { ConnectionBanner, type ConnectionBannerProps } from './ConnectionBanner';
import { useToastAnchor } from './toastAnchor';

/** The height of the enclosing screen's footer, which sits on top of the keyboard while it is open. */
export const FooterHeightContext = createContext(0);

export interface ScreenProps extends ConnectionBannerProps {
  header?: ReactNode;
  /** Pinned to the bottom edge, and above the keyboard. */
  footer?: ReactNode;
  background?: 'page' | 'surface';
  children: ReactNode;
}

/** Lays out a header, the connection banner, content and a footer. The content supplies its own scrolling. */
export function Screen({ header, footer, background = 'page', children, ...bannerProps }: ScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const footerHeight = footer ? measuredHeight : 0;
  useToastAnchor(footerHeight);

  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      {header}
      <ConnectionBanner {...bannerProps} />
      <FooterHeightContext value={footerHeight}>
        <View style={styles.fill}>{children}</View>
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent} onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopWidth: sizes.border, borderTopColor: colors.hairline },
  footerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
