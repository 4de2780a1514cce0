import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { DetailSkeleton } from '../../../components/Skeleton';
import { useNetworkStatus } from '../../../context/NetworkContext';
import { useRfq } from '../../../hooks/useRfqs';
import { useShareAction } from '../../../hooks/useShareAction';
import type { RouteProps } from '../../../navigation/types';
import type { Schema } from '../../../services/api/types';
import { RfqContent } from './RfqContent';
import { RfqFooter } from './RfqFooter';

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
  const { share, isSharing } = useShareAction({
    path: `/rfqs/${rfq.id}/comparison`,
    name: `${rfq.reference}-comparison.xlsx`,
  });

  return (
    <IconButton
      icon="share-outline"
      label={t('comparison.share')}
      isDisabled={isOffline || isSharing}
      onPress={share}
    />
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
      <QueryContent query={query} skeleton={<DetailSkeleton imageSize={0} />}>
        {(rfq) => (
          <RfqContent
            rfq={rfq}
            selectedQuote={selectedQuote}
            onSelectQuote={setChosenQuoteId}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
