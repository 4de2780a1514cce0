import { formatRupees, getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FooterSummary } from '../../../components/FooterSummary';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/toast';
import { useNetworkStatus } from '../../../context/NetworkContext';
import { useAppNavigation, useOpenCart } from '../../../hooks/useAppNavigation';
import { useRestoreQuote } from '../../../hooks/useCart';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAcceptQuote } from '../../../hooks/useRfqs';
import type { Schema } from '../../../services/api/types';

type Rfq = Schema<'Rfq'>;
type Quote = Schema<'ComparedQuote'>;

/** The fewest leading words with at least 6 characters: "Ajikrupa", but "Shree Ganesh". */
const SHORT_NAME_PATTERN = /^.{6,}?(?=\s|$)/;

function AcceptQuoteAction({ rfq, quote }: { rfq: Rfq; quote: Quote }): ReactElement {
  const { t } = useTranslation('rfqs');
  const { formatWeekdayDate } = useFormatters();
  const { isOffline } = useNetworkStatus();
  const runAction = useConfirmedAction('rfqs');
  const navigation = useAppNavigation();
  const openCart = useOpenCart();
  const acceptQuote = useAcceptQuote();

  if (quote.status === 'expired') return <Notice tone="neutral" message={t('errors.quote_expired')} />;
  if (!quote.price) return <Notice tone="neutral" message={t('errors.quote_unavailable')} />;

  const seller = getTradeName(quote.seller.legalName);
  const shortName = SHORT_NAME_PATTERN.exec(seller)?.[0] ?? seller;
  const amount = formatRupees(quote.price.totalPaise);
  const date = formatWeekdayDate(quote.price.eta);

  // `quote` is the version on screen at the press. The server refuses it if the seller has revised it since.
  async function confirmAndAccept(): Promise<void> {
    const consequence = t(rfq.quotes.length > 1 ? 'accept.consequenceWithOthers' : 'accept.consequence');
    const isAccepted = await runAction({
      confirmation: {
        title: t('accept.title', { seller }),
        message: `${t('accept.terms', { amount, date })} ${consequence}`,
        confirmLabel: t('accept.confirm'),
      },
      sendRequest: () => acceptQuote.mutateAsync({ id: quote.id, version: quote.version }),
      successMessage: t('accept.done'),
    });
    if (isAccepted && navigation.isFocused()) openCart();
  }

  return (
    <FooterSummary amount={amount} caption={t('accept.quoteOf', { seller: shortName })}>
      <Button
        label={t('accept.action')}
        aria-label={t('accept.actionFor', { seller: shortName, amount })}
        isLoading={acceptQuote.isPending}
        isDisabled={isOffline}
        onPress={confirmAndAccept}
      />
    </FooterSummary>
  );
}

/** Puts the quote in the cart first, in case it was removed or a colleague accepted it. */
function OrderQuoteAction({ quoteId }: { quoteId: string }): ReactElement {
  const { t } = useTranslation('rfqs');
  const { isOffline } = useNetworkStatus();
  const getErrorMessage = useErrorMessage('rfqs');
  const openCart = useOpenCart();
  const restoreQuote = useRestoreQuote();

  function orderQuote(): void {
    restoreQuote.mutate(quoteId, {
      onSuccess: openCart,
      onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    });
  }

  return (
    <Button
      icon="cart-outline"
      label={t('detail.orderQuote')}
      isLoading={restoreQuote.isPending}
      isDisabled={isOffline}
      onPress={orderQuote}
    />
  );
}

/** The next step for an RFQ that has a quote or has ended. */
export function RfqFooter({ rfq, selectedQuote }: { rfq: Rfq; selectedQuote?: Quote }): ReactElement {
  const { t } = useTranslation('rfqs');
  const navigation = useAppNavigation();
  const { award, title, categoryId, items } = rfq;
  const orderId = award?.orderId;

  if (rfq.status === 'quoted' && selectedQuote) return <AcceptQuoteAction rfq={rfq} quote={selectedQuote} />;
  if (award?.status === 'orderable') return <OrderQuoteAction quoteId={award.quoteId} />;
  if (orderId)
    return <Button label={t('detail.viewOrder')} onPress={() => navigation.navigate('Order', { orderId })} />;
  return (
    <Button
      icon="refresh"
      label={t('detail.requestAgain')}
      onPress={() => navigation.push('RfqCreate', { prefill: { title, categoryId, items } })}
    />
  );
}
