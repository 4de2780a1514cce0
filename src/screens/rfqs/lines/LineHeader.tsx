import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

const NUMBER_SIZE = 28;

export interface LineSummary {
  title: string;
  summary: string;
  amount?: string;
}

interface LineHeaderProps extends LineSummary {
  index: number;
  /** The exact height while collapsed, and the minimum while expanded. */
  height: number;
  isExpanded: boolean;
  isInvalid: boolean;
  onExpand: (index: number | null) => void;
}

/** The summary of a collapsible line. It is memoised, so typing in one line does not render the other 199. */
export const LineHeader = memo(function LineHeader(props: LineHeaderProps): ReactElement {
  const { index, title, summary, amount, height, isExpanded, isInvalid, onExpand } = props;
  const { t } = useTranslation('rfqs');
  const showsError = isInvalid && !isExpanded;
  const subtitle = showsError ? t('lineIncomplete') : summary;
  const lineLimit = isExpanded ? undefined : 1;

  return (
    <Touchable
      feedback="highlight"
      aria-expanded={isExpanded}
      onPress={() => onExpand(isExpanded ? null : index)}
      style={[styles.header, isExpanded ? [styles.expanded, { minHeight: height }] : { height }]}
    >
      <View style={[styles.number, showsError && styles.invalidNumber]}>
        <AppText variant="captionStrong" color={showsError ? 'danger' : 'primary'} isTabular>
          {index + 1}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={lineLimit}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color={showsError ? 'danger' : 'textSecondary'} numberOfLines={lineLimit}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {amount ? (
        <AppText variant="strong" isTabular>
          {amount}
        </AppText>
      ) : null}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" size={sizes.iconMedium} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  expanded: { paddingVertical: spacing.md },
  number: {
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
  invalidNumber: { backgroundColor: colors.dangerFill },
  texts: { flex: 1 },
});
