import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, sizes } from '../constants/theme';
import { IconButton } from './IconButton';

interface ShareIconButtonProps {
  label: string;
  share: () => void;
  isSharing: boolean;
}

/** Downloads a file for the share sheet, and shows a spinner meanwhile. */
export function ShareIconButton({ label, share, isSharing }: ShareIconButtonProps): ReactElement {
  if (isSharing) return <ActivityIndicator aria-label={label} color={colors.primary} style={styles.spinner} />;
  return <IconButton icon="download-outline" color="primary" label={label} onPress={share} />;
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
