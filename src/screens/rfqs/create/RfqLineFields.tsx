import { MAX_LINE_COUNT, parseWholeNumber, UNITS } from '@dhuri/domain';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/confirmAction';
import { FormFieldRow, FormSelectField, FormTextField } from '../../../components/form/FormFields';
import { Group } from '../../../components/Group';
import { SectionLabel } from '../../../components/SectionLabel';
import { TextButton } from '../../../components/TextButton';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { LineHeader } from '../lines/LineHeader';
import { RevealLinesButton } from '../lines/RevealLinesButton';
import { useDescribeItem } from '../lines/useDescribeItem';
import { useLineAccordion } from '../lines/useLineAccordion';
import { BLANK_LINE, isLineBlank, type RfqLineValues, type RfqValues } from './rfqForm';

function ExpandedLine({ index, onRemove }: { index: number; onRemove?: () => void }): ReactElement {
  const { t } = useTranslation(['rfqs', 'common']);
  const { getUnitName } = useFormatters();
  const name = `lines.${index}`;

  return (
    <View style={styles.fields}>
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
    </View>
  );
}

/** The items of the RFQ form, as collapsible blocks. */
export function RfqLineFields(): ReactElement {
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

  return (
    <>
      <SectionLabel title={t('itemCount', { count: lines.length })} />
      <Group hasDividers>
        {lines.slice(0, accordion.revealedCount).map((line, index) => {
          const isExpanded = index === accordion.expandedIndex;
          const fallbackTitle = t('create.itemNumber', { number: index + 1 });
          return (
            <View key={index}>
              <LineHeader
                index={index}
                title={(!isExpanded && line.desc.trim()) || fallbackTitle}
                summary={isExpanded ? '' : describeItem({ ...line, qty: parseWholeNumber(line.qty) })}
                isExpanded={isExpanded}
                isInvalid={accordion.isLineInvalid(index)}
                onExpand={accordion.expandLine}
              />
              {isExpanded && (
                <ExpandedLine index={index} onRemove={lines.length > 1 ? () => removeLine(line, index) : undefined} />
              )}
            </View>
          );
        })}
        {accordion.hiddenCount > 0 && <RevealLinesButton lines={accordion} />}
        {lines.length < MAX_LINE_COUNT ? (
          <Button variant="plain" icon="add-circle-outline" label={t('create.addItem')} onPress={addLine} />
        ) : (
          <AppText variant="small" color="textSecondary" align="center" style={styles.limit}>
            {t('create.itemLimit', { max: MAX_LINE_COUNT })}
          </AppText>
        )}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  limit: { padding: spacing.md },
  remove: { alignItems: 'flex-end', paddingTop: spacing.xs },
});
