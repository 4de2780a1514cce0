import { isRfqOpen } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Group } from '../../../components/Group';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionLabel } from '../../../components/SectionLabel';
import { DetailSkeleton } from '../../../components/Skeleton';
import { showToast } from '../../../components/toast';
import { TotalsBreakdown } from '../../../components/TotalsBreakdown';
import { useNetworkStatus } from '../../../context/NetworkContext';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useRfq } from '../../../hooks/useRfqs';
import { useShareFile } from '../../../hooks/useShareFile';
import type { RouteProps } from '../../../navigation/types';
import type { Schema } from '../../../services/api/types';
import { RfqItemList } from '../lines/RfqItemList';
import { ComparisonTable } from './ComparisonTable';
import { RfqFooter } from './RfqFooter';
import { RfqHeading } from './RfqHeading';
import { WithdrawRfqButton } from './WithdrawRfqButton';

type Rfq = Schema<'Rfq'>;
type Quote = Schema<'ComparedQuote'>;

function findSelectedQuote(quotes: Quote[], chosenQuoteId: string | undefined): Quote | undefined {
  return (
    quotes.find((quote) => quote.id === chosenQuoteId) ??
    quotes.find((quote) => quote.status === 'accepted') ??
    quotes.find((quote) => quote.labels.includes('lowest_on_time')) ??
    quotes[0]
  );
}

function ShareComparisonButton({ rfq }: { rfq: Rfq }): ReactElement {
  const { t } = useTranslation('rfqs');
  const { isOffline } = useNetworkStatus();
  const getErrorMessage = useErrorMessage();
  const share = useShareFile();

  function shareComparison(): void {
    share.mutate(
      { path: `/rfqs/${rfq.id}/comparison`, name: `${rfq.reference}-comparison.xlsx` },
      { onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }) },
    );
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('comparison.share')}
      isDisabled={isOffline || share.isPending}
      onPress={shareComparison}
    />
  );
}

function QuoteBreakdown({ rfq, quote }: { rfq: Rfq; quote: Quote }): ReactElement | null {
  const { t } = useTranslation('rfqs');
  if (!quote.price) return null;

  return (
    <>
      <SectionLabel title={t('detail.selectedQuote')} />
      <Group isPadded>
        <AppText variant="strong">
          {quote.seller.legalName}
          <AppText variant="small" color="textSecondary">{`\nGSTIN ${quote.seller.gstin}`}</AppText>
        </AppText>
        <TotalsBreakdown totals={quote.price} deliveryStateCode={rfq.stateCode} lines={quote.lines} />
      </Group>
    </>
  );
}

export function RfqScreen({ route }: RouteProps<'Rfq'>): ReactElement {
  const { t } = useTranslation('rfqs');
  const query = useRfq(route.params.rfqId);
  const [chosenQuoteId, setChosenQuoteId] = useState<string>();
  const loadedRfq = query.data;
  const selectedQuote = findSelectedQuote(loadedRfq?.quotes ?? [], chosenQuoteId);

  const header = (
    <Header
      title={t('request', { reference: loadedRfq?.reference ?? '' })}
      actions={loadedRfq && selectedQuote && <ShareComparisonButton rfq={loadedRfq} />}
    />
  );

  return (
    <Screen
      header={header}
      footer={loadedRfq && loadedRfq.status !== 'open' && <RfqFooter rfq={loadedRfq} selectedQuote={selectedQuote} />}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(rfq) => (
          <ScrollContent onRefresh={query.refetch}>
            <RfqHeading rfq={rfq} />
            {selectedQuote && (
              <>
                <SectionLabel title={t('comparison.title')} />
                <ComparisonTable rfq={rfq} selectedQuoteId={selectedQuote.id} onSelect={setChosenQuoteId} />
                <QuoteBreakdown rfq={rfq} quote={selectedQuote} />
              </>
            )}
            <RfqItemList items={rfq.items} quoteLines={selectedQuote?.lines} />
            {isRfqOpen(rfq.status) && <WithdrawRfqButton rfqId={rfq.id} />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
