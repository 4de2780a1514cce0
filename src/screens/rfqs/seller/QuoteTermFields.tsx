import { calculateEta, countDaysBetween, MAX_QUOTE_LEAD_DAYS, parseWholeNumber } from '@dhuri/domain';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FieldMessage } from '../../../components/form/FieldMessage';
import { FormFieldRow, FormTextField } from '../../../components/form/FormFields';
import { Group } from '../../../components/Group';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schema } from '../../../services/api/types';
import type { QuoteValues } from './quoteForm';

type Rfq = Schema<'SellerRfq'>;

function ArrivalMessage({ rfq }: { rfq: Rfq }): ReactElement {
  const { t } = useTranslation('quotes');
  const { formatDate } = useFormatters();
  const leadDays = parseWholeNumber(useFormikContext<QuoteValues>().values.leadDays);
  if (leadDays === null || leadDays > MAX_QUOTE_LEAD_DAYS || !rfq.shippingRule) {
    return <FieldMessage hint={t('form.leadTimeHint')} />;
  }

  const eta = calculateEta(rfq.shippingRule, new Date(), leadDays);
  const date = formatDate(eta);
  const marginDays = countDaysBetween(eta, rfq.neededBy);
  if (marginDays === 0) return <FieldMessage success={t('form.arrivesOnDate', { date })} />;
  if (marginDays > 0) return <FieldMessage success={t('form.arrivesEarly', { date, count: marginDays })} />;
  return (
    <AppText aria-live="polite" variant="smallStrong" color="pending">
      {t('form.arrivesLate', { date, count: -marginDays })}
    </AppText>
  );
}

/** The lead time and validity in the enclosing form, with the arrival date that the buyer will see. */
export function QuoteTermFields({ rfq }: { rfq: Rfq }): ReactElement {
  const { t } = useTranslation('quotes');
  return (
    <Group isPadded>
      <FormFieldRow names={['leadDays', 'validDays']}>
        <FormTextField
          name="leadDays"
          label={t('form.leadTime')}
          suffix={t('form.days')}
          inputMode="numeric"
          returnKeyType="next"
        />
        <FormTextField
          name="validDays"
          label={t('form.validFor')}
          suffix={t('form.days')}
          inputMode="numeric"
          returnKeyType="done"
        />
      </FormFieldRow>
      <ArrivalMessage rfq={rfq} />
    </Group>
  );
}
