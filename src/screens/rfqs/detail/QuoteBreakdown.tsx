import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Group } from '../../../components/Group';
import { SectionLabel } from '../../../components/SectionLabel';
import { TotalsBreakdown } from '../../../components/TotalsBreakdown';
import type { Schema } from '../../../services/api/types';

interface QuoteBreakdownProps {
  quote: Schema<'ComparedQuote'>;
  deliveryStateCode: string;
}

export function QuoteBreakdown({ quote, deliveryStateCode }: QuoteBreakdownProps): ReactElement | null {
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
        <TotalsBreakdown totals={quote.price} deliveryStateCode={deliveryStateCode} lines={quote.lines} />
      </Group>
    </>
  );
}
