import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRemoveQuote, useRestoreQuote } from '../../hooks/useCart';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import type { CartLineView } from '../../services/offline/cartView';

/** Heads the lines of an accepted quote, which are locked and leave the cart together. */
export function CartQuoteHeader({ firstLine: { quote, issue } }: { firstLine: CartLineView }): ReactElement | null {
  const { t } = useTranslation('cart');
  const getErrorMessage = useErrorMessage('cart');
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const removeQuote = useRemoveQuote();
  const restoreQuote = useRestoreQuote();
  if (!quote) return null;

  const { id, rfqId, reference, orderDeadline } = quote;
  const tone = tones[issue ? 'danger' : 'info'];
  const showError = (error: unknown): void => showToast({ tone: 'danger', message: getErrorMessage(error) });

  function showRemoval(): void {
    const action = { label: t('undo'), onPress: () => void restoreQuote.mutateAsync(id).catch(showError) };
    showToast({ tone: 'info', message: t('line.removed'), action: issue ? undefined : action });
  }

  return (
    <View style={styles.container}>
      <View style={[styles.box, { backgroundColor: colors[tone.fill] }]}>
        <Touchable onPress={() => navigation.navigate('Rfq', { rfqId }, { pop: true })} style={styles.link}>
          <Icon name={issue ? 'alert-circle' : 'lock-closed'} color={tone.text} size={sizes.iconMedium} />
          <View style={styles.texts}>
            <AppText variant="smallStrong" color={tone.text}>
              {t('quote.title', { reference })}
            </AppText>
            <AppText variant="caption" color={tone.text}>
              {issue && issue !== 'insufficient_stock'
                ? t(`quote.issues.${issue}`)
                : t('quote.orderBy', { date: formatDateTime(Date.parse(orderDeadline) - 1) })}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon="close-outline"
          color={tone.text}
          label={t('quote.remove', { reference })}
          isDisabled={removeQuote.isPending}
          onPress={() => void removeQuote.mutateAsync(id).then(showRemoval, showError)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, backgroundColor: colors.surface },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.input },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
