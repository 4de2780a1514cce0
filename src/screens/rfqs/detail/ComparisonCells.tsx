import { getTradeName, type QuoteLabel } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RadioMark } from '../../../components/RadioMark';
import { StatusPill } from '../../../components/StatusPill';
import { Touchable } from '../../../components/Touchable';
import { colors, spacing, type ColorName, type TextVariant, type Tone } from '../../../constants/theme';
import type { Column } from './useComparisonColumns';

const LABEL_TONES: Record<QuoteLabel, Tone> = { lowest_total: 'success', lowest_on_time: 'info', fastest: 'neutral' };

export interface CellContent {
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  caption?: string;
  isCaptionWarning?: boolean;
  /** Says in words what the colour shows. */
  spokenNote?: string;
}

function QuotePills({ quote }: Pick<Column, 'quote'>): ReactElement {
  const { t } = useTranslation('rfqs');
  if (quote.status === 'accepted') return <StatusPill label={t('status.accepted')} tone="success" hasDot />;
  if (quote.status === 'expired') return <StatusPill label={t('status.expired')} tone="neutral" />;
  if (quote.status === 'lost') return <StatusPill label={t('comparison.notChosen')} tone="neutral" />;
  if (!quote.price) return <StatusPill label={t('comparison.unavailable')} tone="neutral" />;

  return (
    <>
      {quote.labels.map((label) => (
        <StatusPill key={label} label={t(`comparison.labels.${label}`)} tone={LABEL_TONES[label]} />
      ))}
    </>
  );
}

export function SellerCell({ quote, width, isSelected, isHighlighted, onSelect }: Column): ReactElement {
  const { t } = useTranslation('rfqs');
  return (
    <View role="columnheader" style={[{ width }, isHighlighted && styles.highlighted]}>
      <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.seller}>
        <RadioMark isSelected={isSelected} />
        <AppText variant="smallStrong" align="center" numberOfLines={3} style={styles.sellerName}>
          {getTradeName(quote.seller.legalName)}
        </AppText>
        {quote.version > 1 && (
          <AppText variant="caption" color="textSecondary">
            {t('comparison.revised')}
          </AppText>
        )}
        <View style={styles.pills}>
          <QuotePills quote={quote} />
        </View>
      </Touchable>
    </View>
  );
}

/** Pressing a cell selects its column. Screen readers use the column's radio button instead. */
export function ValueCell({ column, content }: { column: Column; content: CellContent }): ReactElement {
  const { text, variant, color, caption, isCaptionWarning, spokenNote } = content;
  const spokenParts = [getTradeName(column.quote.seller.legalName), text, caption, spokenNote];

  return (
    <Pressable
      role="cell"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      tabIndex={-1}
      onPress={column.onSelect}
      style={[styles.value, { width: column.width }, column.isHighlighted && styles.highlighted]}
    >
      <AppText variant={variant} color={color} align="center" isTabular>
        {text}
      </AppText>
      {caption ? (
        <AppText
          variant={isCaptionWarning ? 'captionStrong' : 'caption'}
          color={isCaptionWarning ? 'pending' : 'textSecondary'}
          align="center"
        >
          {caption}
        </AppText>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  highlighted: { backgroundColor: colors.primaryTint },
  seller: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  sellerName: { paddingHorizontal: spacing.sm },
  pills: { marginTop: 'auto', maxWidth: '100%', alignItems: 'center', gap: spacing.xs },
  value: { justifyContent: 'center', paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
});
