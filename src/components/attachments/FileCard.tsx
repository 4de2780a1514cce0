import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { FileKind } from '../../utils/files';
import { AppText } from '../AppText';
import { FileThumbnail } from './FileThumbnail';

interface FileCardProps {
  kind: FileKind;
  name: string;
  uri?: string;
  /** The line under the name. */
  status: ReactNode;
  trailing: ReactNode;
}

export function FileCard({ kind, name, uri, status, trailing }: FileCardProps): ReactElement {
  return (
    <View style={styles.card}>
      <FileThumbnail kind={kind} uri={uri} />
      <View style={styles.texts}>
        <AppText variant="bodyMedium" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        {status}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: spacing.xs, marginLeft: spacing.md },
  trailing: { minWidth: sizes.touchTarget, flexDirection: 'row', justifyContent: 'center' },
});
