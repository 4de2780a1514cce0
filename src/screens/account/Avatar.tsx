import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii, sizes } from '../../constants/theme';

const DEFAULT_SIZE = 40;
const TITLE_PREFIX = /^m\/s\.?\s*/i;

function getInitials(name: string): string {
  const words = name.replace(TITLE_PREFIX, '').match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Shows the initials of `name`, or a person icon when it has none. */
export function Avatar({ name, size = DEFAULT_SIZE }: { name: string | null; size?: number }): ReactElement {
  const initials = getInitials(name ?? '');
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {initials ? (
        <AppText variant={size > DEFAULT_SIZE ? 'heading' : 'strong'} color="primary" allowFontScaling={false}>
          {initials}
        </AppText>
      ) : (
        <Icon name="person-outline" color="primary" size={sizes.iconMedium} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
});
