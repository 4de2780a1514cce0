import { formatRupeesExact } from '@dhuri/domain';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { GroupGap } from '../../../components/Divider';
import { FooterSummary } from '../../../components/FooterSummary';
import { FormScreen } from '../../../components/form/FormScreen';
import { PendingFormScreen } from '../../../components/form/PendingFormScreen';
import { Group } from '../../../components/Group';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/toast';
import { TotalsBreakdown } from '../../../components/TotalsBreakdown';
import { spacing } from '../../../constants/theme';
import { useNetworkStatus } from '../../../context/NetworkContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDraftAutosave } from '../../../hooks/useDraftAutosave';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePersistedDraft } from '../../../hooks/usePersistedDraft';
import { useSellerRfq, useSendQuote } from '../../../hooks/useSellerRfqs';
import type { RouteProps } from '../../../navigation/types';
import type { Schema } from '../../../services/api/types';
import { formatDestination } from '../formatDestination';
import { createLineFormValidator } from '../lines/createLineFormValidator';
import { isLongList } from '../lines/isLongList';
import {
  createQuoteInput,
  createQuoteValues,
  previewQuote,
  quoteLineSchema,
  quoteSchema,
  type QuoteValues,
} from './quoteForm';
import { ExpandedQuoteLines, QuoteLineList } from './QuoteLineFields';
import { QuoteTermFields } from './QuoteTermFields';
import { useQuotingBlocker } from './useQuotingBlocker';

function QuoteForm({ rfq }: { rfq: Schema<'SellerRfq'> }): ReactElement {
  const { t } = useTranslation('quotes');
  const { formatWeekdayDate } = useFormatters();
  const { isOffline } = useNetworkStatus();
  const getErrorMessage = useErrorMessage('quotes');
  const navigation = useAppNavigation();
  const sendQuote = useSendQuote(rfq.id);
  const blocker = useQuotingBlocker(rfq);
  const { initialDraft, saveDraft, clearDraft } = usePersistedDraft<QuoteValues>(`quote:${rfq.id}`);
  const [validate] = useState(() => createLineFormValidator<QuoteValues>(quoteSchema, quoteLineSchema));

  const form = useFormik<QuoteValues>({
    initialValues: initialDraft ?? createQuoteValues(rfq),
    validate,
    onSubmit: async (values, { setStatus }) => {
      try {
        const { version } = await sendQuote.mutateAsync(createQuoteInput(values));
        clearDraft();
        showToast({ message: t(version === 1 ? 'form.sent' : 'form.revised') });
        if (navigation.isFocused()) navigation.goBack();
      } catch (error) {
        setStatus(getErrorMessage(error));
      }
    },
  });
  useDraftAutosave(form.values, saveDraft);

  const { price, pricedLines } = previewQuote(rfq, form.values);
  const progress = { pricedCount: pricedLines.length, count: rfq.items.length };
  const failure = blocker ?? (form.isSubmitting ? undefined : form.status);
  const actionLabel = t(rfq.quote ? 'revise' : 'send');

  const footer = (
    <>
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <FooterSummary
        amount={formatRupeesExact(price?.totalPaise ?? 0)}
        caption={progress.pricedCount === progress.count ? t('buyerTotal') : t('form.progress', progress)}
      >
        <Button
          label={actionLabel}
          isLoading={form.isSubmitting}
          isDisabled={isOffline || blocker !== undefined}
          onPress={form.handleSubmit}
        />
      </FooterSummary>
    </>
  );

  const screenProps = {
    header: <Header title={actionLabel} subtitle={rfq.reference} />,
    footer,
    offlineMessage: t('form.offline'),
  };

  const deliveryNotice = (
    <View style={styles.notice}>
      <Notice
        message={t('form.delivery', { destination: formatDestination(rfq), date: formatWeekdayDate(rfq.neededBy) })}
      />
    </View>
  );

  const termsAndTotals = (
    <>
      <GroupGap />
      <QuoteTermFields rfq={rfq} />
      <GroupGap />
      {price && (
        <Group isPadded>
          <TotalsBreakdown totals={price} deliveryStateCode={rfq.stateCode} lines={pricedLines} />
        </Group>
      )}
    </>
  );

  return isLongList(rfq.items.length) ? (
    <FormikProvider value={form}>
      <Screen {...screenProps}>
        <QuoteLineList items={rfq.items} header={deliveryNotice} footer={termsAndTotals} />
      </Screen>
    </FormikProvider>
  ) : (
    <FormScreen form={form} {...screenProps} isGrouped isDraftSaved>
      {deliveryNotice}
      <GroupGap />
      <ExpandedQuoteLines items={rfq.items} />
      {termsAndTotals}
    </FormScreen>
  );
}

export function QuoteFormScreen({ route }: RouteProps<'QuoteForm'>): ReactElement {
  const { t } = useTranslation('quotes');
  const query = useSellerRfq(route.params.rfqId);
  if (!query.data) return <PendingFormScreen query={query} header={<Header title={t('send')} />} />;
  return <QuoteForm rfq={query.data} />;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
