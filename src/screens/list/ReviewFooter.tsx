import { formatRupees, sumValues } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FooterSummary } from '../../components/FooterSummary';
import { showToast } from '../../components/toast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAddCartLines } from '../../hooks/useCart';
import { useUnsavedTextGuard } from '../../hooks/useUnsavedTextGuard';
import { toCartEdit } from '../catalog/useCartActions';
import { calculateLinePaise, isForQuote, type ReviewLine } from './reviewLines';
import { useListDraft } from './useListDraft';

/** Adds the ready lines to the cart, and opens a quote request for the rest. */
export function ReviewFooter({ lines, hasEdits }: { lines: ReviewLine[]; hasEdits: boolean }): ReactElement {
  const { t } = useTranslation('list');
  const navigation = useAppNavigation();
  const addCartLines = useAddCartLines();
  const { saveDraft } = useListDraft();
  const [isSubmitting, setIsSubmitting] = useState(false);
  useUnsavedTextGuard(hasEdits && !isSubmitting);

  const additions = lines.flatMap(({ status, product, qty }) =>
    status === 'ready' && product ? { product, qty } : [],
  );
  const quoteLines = lines.filter(isForQuote);

  function openQuoteRequest(): void {
    const items = quoteLines.map(({ source, qty, product }) => ({
      desc: source.description,
      spec: '',
      qty,
      unit: source.unit ?? product?.unit ?? 'piece',
    }));
    const categoryId = quoteLines.flatMap(({ source }) => source.options)[0]?.categoryId;
    navigation.navigate('RfqCreate', {
      prefill: { title: t('review.quoteTitle', { count: items.length, first: items[0]?.desc }), categoryId, items },
    });
  }

  async function addToCart(): Promise<void> {
    setIsSubmitting(true);
    const { refusals } = await addCartLines(additions.map(toCartEdit));
    const refusedLines = lines.filter(({ product }) =>
      refusals.some((refusal) => refusal.productId === product?.id && !refusal.availableQty),
    );
    saveDraft([...new Set([...refusedLines, ...quoteLines])].map(({ source }) => source.text).join('\n'));
    showToast(
      refusals.length > 0
        ? { message: t('review.refused', { count: refusals.length }), tone: 'danger' }
        : { message: t('review.added', { count: additions.length }) },
    );

    // The list screens leave the stack, so that going back cannot add the lines again.
    navigation.popToTop();
    navigation.navigate('Cart');
    if (quoteLines.length > 0) openQuoteRequest();
  }

  if (additions.length === 0) {
    const label =
      quoteLines.length > 0 ? t('review.requestQuotes', { count: quoteLines.length }) : t('review.nothingSelected');
    return <Button label={label} isDisabled={quoteLines.length === 0} onPress={openQuoteRequest} />;
  }

  const totalPaise = sumValues(additions.map(({ product, qty }) => calculateLinePaise(product, qty)));
  return (
    <>
      <FooterSummary amount={formatRupees(totalPaise)} caption={t('review.totalCaption', { count: additions.length })}>
        <Button label={t('review.addToCart')} isLoading={isSubmitting} onPress={addToCart} />
      </FooterSummary>
      {quoteLines.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('review.restForQuote', { count: quoteLines.length })}
        </AppText>
      )}
    </>
  );
}
