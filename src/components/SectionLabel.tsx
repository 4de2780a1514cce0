import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface SectionLabelProps {
  title: string;
  action?: ComponentProps<typeof TextButton>;
}

/** The uppercase label above a group. */
export function SectionLabel({ title, action }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="sectionLabel" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
});
