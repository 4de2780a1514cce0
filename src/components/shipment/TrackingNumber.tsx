import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** The courier and the AWB number, which a press copies. Renders nothing before shipping. */
export function TrackingNumber({ courier, awb }: { courier: string | null; awb: string | null }): ReactElement | null {
  const { t } = useTranslation('orders');
  const copyText = useCopyText();
  if (courier === null || awb === null) return null;

  return (
    <Touchable
      aria-label={t('awb.copy', { courier, awb })}
      onPress={() => copyText(awb, t('awb.name'))}
      style={styles.box}
    >
      <View style={styles.texts}>
        <AppText variant="small" color="textSecondary">
          {courier}
        </AppText>
        <AppText variant="small" color="textSecondary">
          AWB <AppText variant="smallStrong">{awb}</AppText>
        </AppText>
      </View>
      <Icon name="copy-outline" color="primary" size={sizes.iconMedium} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.imageFill,
  },
  // A number that does not fit beside the courier moves to the next line in one piece.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
