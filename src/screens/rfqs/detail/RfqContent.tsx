import { isRfqOpen } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Group } from '../../../components/Group';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionLabel } from '../../../components/SectionLabel';
import { TotalsBreakdown } from '../../../components/TotalsBreakdown';
import type { Schema } from '../../../services/api/types';
import { RfqItemList } from '../lines/RfqItemList';
import { ComparisonTable } from './ComparisonTable';
import { PinnedSellerNames } from './PinnedSellerNames';
import { RfqHeading } from './RfqHeading';
import { useComparisonColumns } from './useComparisonColumns';
import { WithdrawRfqButton } from './WithdrawRfqButton';

type Rfq = Schema<'Rfq'>;
type Quote = Schema<'ComparedQuote'>;

/** The seller names are pinned while the top of the screen is further than this from both ends of the table. */
const PINNING_INSET = 56;

function QuoteBreakdown({ rfq, quote }: { rfq: Rfq; quote: Quote }): ReactElement | null {
  const { t } = useTranslation('rfqs');
  if (!quote.price) return null;

  return (
    <>
      <SectionLabel title={t('detail.selectedQuote')} />
      <Group isPadded>
        <View accessible>
          <AppText variant="strong">{quote.seller.legalName}</AppText>
          <AppText variant="small" color="textSecondary">{`GSTIN ${quote.seller.gstin}`}</AppText>
        </View>
        <TotalsBreakdown totals={quote.price} deliveryStateCode={rfq.stateCode} lines={quote.lines} />
      </Group>
    </>
  );
}

interface RfqContentProps {
  rfq: Rfq;
  /** Undefined when the RFQ has no quote. */
  selectedQuote: Quote | undefined;
  onSelectQuote: (quoteId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function RfqContent({ rfq, selectedQuote, onSelectQuote, onRefresh }: RfqContentProps): ReactElement {
  const { t } = useTranslation('rfqs');
  const columns = useComparisonColumns(rfq.quotes, selectedQuote?.id, onSelectQuote);
  const scrollX = useSharedValue(0);
  const [tableLayout, setTableLayout] = useState({ y: 0, height: 0 });
  const [areNamesPinned, setAreNamesPinned] = useState(false);

  function updatePinning(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offsetInTable = event.nativeEvent.contentOffset.y - tableLayout.y;
    setAreNamesPinned(offsetInTable > PINNING_INSET && offsetInTable < tableLayout.height - PINNING_INSET);
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh} onScroll={updatePinning}>
        <RfqHeading rfq={rfq} />
        {selectedQuote && (
          <>
            <SectionLabel title={t('comparison.title')} />
            <View onLayout={(event) => setTableLayout(event.nativeEvent.layout)}>
              <ComparisonTable rfq={rfq} columns={columns} scrollX={scrollX} />
            </View>
            <QuoteBreakdown rfq={rfq} quote={selectedQuote} />
          </>
        )}
        <RfqItemList items={rfq.items} quoteLines={selectedQuote?.lines} />
        {isRfqOpen(rfq.status) && <WithdrawRfqButton rfqId={rfq.id} />}
      </ScrollContent>
      {areNamesPinned && <PinnedSellerNames columns={columns} scrollX={scrollX} />}
    </>
  );
}
