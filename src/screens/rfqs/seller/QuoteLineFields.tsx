import { formatRupees, GST_RATES_PCT } from '@dhuri/domain';
import { useFormikContext } from 'formik';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { GroupGap } from '../../../components/Divider';
import { FormFieldRow, FormSelectField, FormTextField } from '../../../components/form/FormFields';
import { Group } from '../../../components/Group';
import { spacing } from '../../../constants/theme';
import type { Schema } from '../../../services/api/types';
import { LineFormList } from '../lines/LineFormList';
import { useDescribeItem } from '../lines/useDescribeItem';
import { useLineAccordion } from '../lines/useLineAccordion';
import { parseUnitPrice, type QuoteLineValues, type QuoteValues } from './quoteForm';

/** The window width, at the default font scale, from which a price, a GST rate and an HSN fit in one row. */
const SINGLE_ROW_MIN_WIDTH = 375;
const GST_OPTIONS = GST_RATES_PCT.map((ratePct) => ({ value: ratePct, label: `${ratePct}%` }));

type Item = Schema<'RfqItem'>;

function formatLineAmount(item: Item, line: QuoteLineValues | undefined): string | undefined {
  const unitPaise = parseUnitPrice(line?.unitPrice ?? '');
  return unitPaise === null ? undefined : formatRupees(unitPaise * item.qty);
}

interface PriceFieldsProps {
  item: Item;
  index: number;
  /** Gives the unit price a row of its own. */
  isStacked: boolean;
  autoFocus?: boolean;
}

function PriceFields({ item, index, isStacked, autoFocus }: PriceFieldsProps): ReactElement {
  const { t } = useTranslation('quotes');
  const priceName = `lines.${index}.unitPrice`;
  const hsnName = `lines.${index}.hsn`;

  const priceField = (
    <FormTextField
      name={priceName}
      label={t('form.unitPrice')}
      aria-label={`${t('form.unitPrice')}, ${item.desc}`}
      prefix="₹"
      inputMode="decimal"
      returnKeyType="next"
      autoFocus={autoFocus}
      style={!isStacked && styles.priceField}
    />
  );

  return (
    <>
      {isStacked && priceField}
      <FormFieldRow names={isStacked ? [hsnName] : [priceName, hsnName]}>
        {!isStacked && priceField}
        <FormSelectField name={`lines.${index}.gstRatePct`} label="GST" options={GST_OPTIONS} />
        <FormTextField
          name={hsnName}
          label="HSN"
          aria-label={`HSN, ${item.desc}`}
          inputMode="numeric"
          returnKeyType="next"
          style={styles.hsnField}
        />
      </FormFieldRow>
    </>
  );
}

/** The fields of every line at once, for a short quote. */
export function ExpandedQuoteLines({ items }: { items: Item[] }): ReactElement[] {
  const { values } = useFormikContext<QuoteValues>();
  const describeItem = useDescribeItem();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < SINGLE_ROW_MIN_WIDTH * fontScale;

  return items.map((item, index) => (
    <Fragment key={index}>
      {index > 0 && <GroupGap />}
      <Group isPadded>
        <View>
          <View style={styles.titleLine}>
            <AppText variant="strong" style={styles.title}>
              {item.desc}
            </AppText>
            <AppText variant="strong" isTabular>
              {formatLineAmount(item, values.lines[index])}
            </AppText>
          </View>
          <AppText variant="small" color="textSecondary">
            {describeItem(item)}
          </AppText>
        </View>
        <PriceFields item={item} index={index} isStacked={isStacked} />
      </Group>
    </Fragment>
  ));
}

interface QuoteLineListProps {
  items: Item[];
  header: ReactNode;
  footer: ReactNode;
}

/** The scrolling content of a long quote's form, which shows the fields of one line at a time. */
export function QuoteLineList({ items, header, footer }: QuoteLineListProps): ReactElement {
  const { t } = useTranslation('quotes');
  const { values, setFieldValue } = useFormikContext<QuoteValues>();
  const describeItem = useDescribeItem();
  const accordion = useLineAccordion(0);
  const hasLineWithoutHsn = values.lines.some((line) => line.hsn === '');

  function copyTaxToEmptyLines({ gstRatePct, hsn }: QuoteLineValues): void {
    const lines = values.lines.map((line) => (line.hsn === '' ? { ...line, gstRatePct, hsn } : line));
    void setFieldValue('lines', lines);
  }

  function renderFields(item: Item, index: number): ReactNode {
    const line = values.lines[index];
    if (!line) return null;

    return (
      <>
        <PriceFields
          item={item}
          index={index}
          isStacked
          autoFocus={accordion.isExpandedByUser && line.unitPrice === ''}
        />
        <View>
          {index < items.length - 1 && (
            <Button
              variant="tinted"
              size="small"
              label={t('form.nextItem')}
              onPress={() => accordion.expandLine(index + 1)}
            />
          )}
          {line.hsn !== '' && hasLineWithoutHsn && (
            <Button variant="plain" size="small" label={t('form.copyTax')} onPress={() => copyTaxToEmptyLines(line)} />
          )}
        </View>
      </>
    );
  }

  return (
    <LineFormList
      lines={items}
      accordion={accordion}
      getSummary={(item, index) => ({
        title: item.desc,
        summary: describeItem(item),
        amount: formatLineAmount(item, values.lines[index]),
      })}
      renderFields={renderFields}
      header={header}
      footer={footer}
      skipLabel={t('form.skipItems')}
    />
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
  priceField: { flex: 1.25 },
  hsnField: { flex: 1.35 },
});
