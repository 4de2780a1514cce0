import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export interface FieldMessageProps {
  error?: string;
  /** Confirms a valid value. Shown when there is no error. */
  success?: string;
  /** Shown when there is neither an error nor a confirmation. */
  hint?: string;
}

export function FieldMessage({ error, success, hint }: FieldMessageProps): ReactElement | null {
  useIosAnnouncement(error);

  if (error) {
    return (
      <View accessible role="alert" aria-live="polite" style={styles.row}>
        <Icon name="alert-circle" color="danger" size={sizes.iconMedium} />
        <AppText variant="small" color="danger" style={styles.text}>
          {error}
        </AppText>
      </View>
    );
  }
  if (success) {
    return (
      <AppText aria-live="polite" variant="smallStrong" color="success">
        {success}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="small" color="textSecondary">
      {hint}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
});
