import { isRfqOpen } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AttachmentList } from '../../../components/attachments/AttachmentList';
import { Button } from '../../../components/Button';
import { DetailHeader } from '../../../components/DetailHeader';
import { Group } from '../../../components/Group';
import { Header } from '../../../components/Header';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Notice } from '../../../components/Notice';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { DetailSkeleton } from '../../../components/Skeleton';
import { StatusPill } from '../../../components/StatusPill';
import { TotalsBreakdown } from '../../../components/TotalsBreakdown';
import { spacing } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSellerRfq } from '../../../hooks/useSellerRfqs';
import type { RouteProps } from '../../../navigation/types';
import type { Schema } from '../../../services/api/types';
import { formatDestination } from '../formatDestination';
import { isLongList } from '../lines/isLongList';
import { RfqItemList } from '../lines/RfqItemList';
import { QuoteStatusPill } from './QuoteStatusPill';
import { useQuotingBlocker } from './useQuotingBlocker';

type Rfq = Schema<'SellerRfq'>;

function OwnQuote({ rfq, quote }: { rfq: Rfq; quote: Schema<'Quote'> }): ReactElement {
  const { t } = useTranslation(['quotes', 'rfqs']);
  const { formatWeekdayDate } = useFormatters();
  const { price, leadDays } = quote;

  return (
    <>
      <SectionLabel title={t('view.yourQuote')} />
      <Group hasDividers>
        <KeyValueRow
          label={t('form.leadTime')}
          value={leadDays === 0 ? t('rfqs:readyStock') : t('rfqs:dayCount', { count: leadDays })}
        />
        {price && <KeyValueRow label={t('view.arrivesBy')} value={formatWeekdayDate(price.eta)} />}
        <KeyValueRow label={t('rfqs:validUntil')} value={formatWeekdayDate(quote.validUntil)} />
        {price && (
          <View style={styles.totals}>
            <TotalsBreakdown
              totals={price}
              deliveryStateCode={rfq.stateCode}
              lines={quote.lines}
              totalLabel={t('buyerTotal')}
            />
          </View>
        )}
      </Group>
    </>
  );
}

function SellerRfqContent({ rfq, onRefresh }: { rfq: Rfq; onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation(['quotes', 'rfqs']);
  const { formatWeekdayDate, getCategoryName, getStateName } = useFormatters();
  const blocker = useQuotingBlocker(rfq);
  const { quote } = rfq;
  const isLong = isLongList(rfq.items.length);

  const attachmentsAndQuote = (
    <>
      {rfq.attachments.length > 0 && (
        <>
          <SectionLabel title={t('rfqs:attachments')} />
          <Group isPadded>
            <AttachmentList attachments={rfq.attachments} />
          </Group>
        </>
      )}
      {quote && <OwnQuote rfq={rfq} quote={quote} />}
    </>
  );

  const header = (
    <>
      <DetailHeader
        status={
          quote ? (
            <QuoteStatusPill status={quote.status} rfqStatus={rfq.status} hasDot />
          ) : (
            <StatusPill label={t('view.open')} tone="info" hasDot />
          )
        }
        title={rfq.title}
        subtitle={`${rfq.buyerName} · ${getCategoryName(rfq.categoryId)}`}
      >
        {blocker && <Notice tone={quote?.status === 'accepted' ? 'success' : 'neutral'} message={blocker} />}
      </DetailHeader>
      <SectionLabel title={t('rfqs:delivery')} />
      <Group hasDividers>
        <KeyValueRow label={t('view.deliverTo')} value={`${formatDestination(rfq)}, ${getStateName(rfq.stateCode)}`} />
        <KeyValueRow label={t('rfqs:create.neededBy')} value={formatWeekdayDate(rfq.neededBy)} />
      </Group>
      {isLong && attachmentsAndQuote}
      <SectionLabel title={t('rfqs:itemCount', { count: rfq.items.length })} />
    </>
  );

  return (
    <RfqItemList
      items={rfq.items}
      quoteLines={quote?.lines}
      header={header}
      footer={!isLong && attachmentsAndQuote}
      onRefresh={onRefresh}
    />
  );
}

/** Opens the quote form, or support when the seller's shipping rules, which an operator sets, exclude the pin code. */
function NextStepButton({ rfq }: { rfq: Rfq }): ReactElement {
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();

  if (!rfq.shippingRule) {
    const message = t('view.shippingRequestMessage', { pincode: rfq.pincode, reference: rfq.reference });
    return (
      <Button
        variant="outline"
        label={t('view.requestShipping')}
        onPress={() => navigation.navigate('TicketCreate', { topic: 'technical', message })}
      />
    );
  }
  return (
    <Button
      label={t(rfq.quote ? 'revise' : 'send')}
      onPress={() => navigation.navigate('QuoteForm', { rfqId: rfq.id })}
    />
  );
}

export function SellerRfqScreen({ route }: RouteProps<'SellerRfq'>): ReactElement {
  const { t } = useTranslation(['quotes', 'rfqs']);
  const query = useSellerRfq(route.params.rfqId);
  const rfq = query.data;

  return (
    <Screen
      header={<Header title={t('rfqs:request', { reference: rfq?.reference ?? '' })} />}
      footer={rfq && isRfqOpen(rfq.status) && <NextStepButton rfq={rfq} />}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton imageSize={0} />}>
        {(loadedRfq) => <SellerRfqContent rfq={loadedRfq} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { padding: spacing.lg },
});
