import { MAX_LINE_COUNT, parseWholeNumber, UNITS } from '@dhuri/domain';
import { useFormikContext } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/confirmAction';
import { FormFieldRow, FormSelectField, FormTextField } from '../../../components/form/FormFields';
import { Group } from '../../../components/Group';
import { TextButton } from '../../../components/TextButton';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { LineFormList } from '../lines/LineFormList';
import type { LineSummary } from '../lines/LineHeader';
import { useDescribeItem } from '../lines/useDescribeItem';
import { useLineAccordion } from '../lines/useLineAccordion';
import { BLANK_LINE, isLineBlank, type RfqLineValues, type RfqValues } from './rfqForm';

function ExpandedLine({ index, onRemove }: { index: number; onRemove?: () => void }): ReactElement {
  const { t } = useTranslation(['rfqs', 'common']);
  const { getUnitName } = useFormatters();
  const name = `lines.${index}`;

  return (
    <>
      <FormTextField
        name={`${name}.desc`}
        label={t('create.description')}
        placeholder={t('create.descriptionPlaceholder')}
        returnKeyType="next"
      />
      <FormTextField
        name={`${name}.spec`}
        label={t('create.specification')}
        placeholder={t('create.specificationPlaceholder')}
        multiline
      />
      <FormFieldRow names={[`${name}.qty`]}>
        <FormTextField
          name={`${name}.qty`}
          label={t('common:stepper.quantity')}
          inputMode="numeric"
          returnKeyType="done"
        />
        <FormSelectField
          name={`${name}.unit`}
          label={t('create.unit')}
          options={UNITS.map((unit) => ({ value: unit, label: getUnitName(unit, 2) }))}
        />
      </FormFieldRow>
      {onRemove && (
        <View style={styles.remove}>
          <TextButton color="danger" label={t('create.removeItem')} onPress={onRemove} />
        </View>
      )}
    </>
  );
}

/** The RFQ form's scrolling content: its items, as collapsible lines between `header` and `footer`. */
export function RfqLineList({ header, footer }: { header: ReactNode; footer: ReactNode }): ReactElement {
  const { t } = useTranslation(['rfqs', 'common']);
  const { values, touched, setFieldValue, setTouched } = useFormikContext<RfqValues>();
  const { lines } = values;
  const accordion = useLineAccordion(lines.length === 1 ? 0 : null);
  const describeItem = useDescribeItem();

  function addLine(): void {
    void setFieldValue('lines', [...lines, BLANK_LINE]);
    accordion.expandLine(lines.length);
  }

  function confirmRemoval(line: RfqLineValues): Promise<boolean> {
    const confirmLabel = t('common:stepper.remove');
    return confirmAction({ title: t('create.removeTitle'), message: line.desc, confirmLabel, isDestructive: true });
  }

  async function removeLine(line: RfqLineValues, removedIndex: number): Promise<void> {
    if (!isLineBlank(line) && !(await confirmRemoval(line))) return;
    const isKept = (_value: unknown, index: number) => index !== removedIndex;
    accordion.expandLine(null);
    void setTouched({ ...touched, lines: touched.lines?.filter(isKept) }, false);
    void setFieldValue('lines', lines.filter(isKept));
  }

  function getSummary(line: RfqLineValues, index: number): LineSummary {
    const numberedTitle = t('create.itemNumber', { number: index + 1 });
    if (index === accordion.expandedIndex) return { title: numberedTitle, summary: '' };
    return {
      title: line.desc.trim() || numberedTitle,
      summary: describeItem({ ...line, qty: parseWholeNumber(line.qty) }),
    };
  }

  const addRow = (
    <Group style={styles.addRow}>
      {lines.length < MAX_LINE_COUNT ? (
        <Button variant="plain" icon="add-circle-outline" label={t('create.addItem')} onPress={addLine} />
      ) : (
        <AppText variant="small" color="textSecondary" align="center" style={styles.limit}>
          {t('create.itemLimit', { max: MAX_LINE_COUNT })}
        </AppText>
      )}
    </Group>
  );

  return (
    <LineFormList
      lines={lines}
      accordion={accordion}
      getSummary={getSummary}
      renderFields={(line, index) => (
        <ExpandedLine index={index} onRemove={lines.length > 1 ? () => removeLine(line, index) : undefined} />
      )}
      header={header}
      footer={
        <>
          {addRow}
          {footer}
        </>
      }
      skipLabel={t('create.skipItems')}
    />
  );
}

const styles = StyleSheet.create({
  addRow: { borderTopWidth: 0 },
  limit: { padding: spacing.md },
  remove: { alignItems: 'flex-end', paddingTop: spacing.xs },
});
