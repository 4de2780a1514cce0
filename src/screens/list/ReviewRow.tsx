import { formatRupees } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { QuantityStepper } from '../../components/QuantityStepper';
import { StatusPill } from '../../components/StatusPill';
import { TextButton } from '../../components/TextButton';
import { spacing, type Tone } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { OfferSummary } from './OfferSummary';
import { calculateLinePaise, type LineEdit, type LineStatus, type ReviewLine } from './reviewLines';

const STATUS_TONES: Record<LineStatus, Tone> = {
  ready: 'success',
  check: 'pending',
  quote: 'info',
  skipped: 'neutral',
};

interface ReviewRowProps {
  line: ReviewLine;
  onEdit: (edit: LineEdit) => void;
  onOpenOptions: () => void;
}

export function ReviewRow({ line, onEdit, onOpenOptions }: ReviewRowProps): ReactElement {
  const { t } = useTranslation(['list', 'common']);
  const { getUnitName } = useFormatters();
  const { source, product, qty, status, doubts, blocker } = line;
  const { text } = source;

  function describeMissingProduct(): string {
    if (status === 'skipped') return t('line.skipped');
    return source.options.length > 0 ? t('line.forQuote') : t('line.noMatch');
  }

  return (
    <Group isPadded>
      <View style={styles.row}>
        <StatusPill label={t(`line.status.${status}`)} tone={STATUS_TONES[status]} />
        <AppText
          variant={product ? 'small' : 'smallStrong'}
          color={status === 'quote' ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.fill}
        >
          {t('line.quoted', { text })}
        </AppText>
        <TextButton
          label={t('common:actions.change')}
          aria-label={t('line.changeLabel', { text })}
          onPress={onOpenOptions}
        />
      </View>

      {product ? (
        <OfferSummary product={product} qty={qty} />
      ) : (
        <AppText variant="small" color="textSecondary">
          {describeMissingProduct()}
        </AppText>
      )}

      {doubts.length > 0 && (
        <AppText variant="smallMedium" color="pending">
          {doubts.map((doubt) => t(`line.doubts.${doubt}`, { unit: product && getUnitName(product.unit) })).join(' ')}
        </AppText>
      )}

      {status !== 'skipped' && (
        <View style={[styles.row, styles.controls]}>
          <QuantityStepper value={qty} itemName={text} onChange={(newQty) => onEdit({ qty: newQty })} />
          {product && doubts.length > 0 && !blocker && (
            <Button
              variant="tinted"
              size="small"
              icon="checkmark"
              label={t('line.confirm')}
              aria-label={t('line.confirmLabel', { text })}
              onPress={() => onEdit({ productId: product.id, decision: 'confirmed' })}
            />
          )}
          {product && blocker === 'lowStock' && (
            <Button
              variant="tinted"
              size="small"
              label={t('line.takeStock', { stock: product.stock })}
              onPress={() => onEdit({ qty: product.stock })}
            />
          )}
          {product && status === 'ready' && (
            <AppText variant="strong" isTabular>
              {formatRupees(calculateLinePaise(product, qty))}
            </AppText>
          )}
        </View>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  controls: { flexWrap: 'wrap', justifyContent: 'space-between' },
  fill: { flex: 1 },
});
