import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { Divider } from './Divider';

interface GroupProps {
  children: ReactNode;
  /** Adds the gutter and a gap between children. */
  isPadded?: boolean;
  /** Draws a hairline between children. */
  hasDividers?: boolean;
  style?: StyleProp<ViewStyle>;
}

function insertDividers(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

/** A full-width white block between two hairlines. */
export function Group({ children, isPadded, hasDividers, style }: GroupProps): ReactElement {
  return (
    <View style={[styles.group, isPadded && styles.padded, style]}>
      {hasDividers ? insertDividers(children) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    borderTopWidth: sizes.border,
    borderBottomWidth: sizes.border,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
});
