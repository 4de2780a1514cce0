import { formatRupees, MAX_TOTAL_PAISE, parseRupees } from '@dhuri/domain';
import { FormikProvider, useFormik } from 'formik';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object, string, type Schema } from 'yup';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { FormFieldRow, FormTextField } from '../../../components/form/FormFields';
import { spacing } from '../../../constants/theme';
import type { ProductCriteria } from '../../../hooks/useProducts';
import type { FilterGroup } from './filterGroups';

interface FilterFormProps {
  criteria: ProductCriteria;
  groups: FilterGroup[];
  /** Omits the group's heading and the price range. */
  isSingleGroup: boolean;
  clearedCriteria: ProductCriteria;
  /** Undefined while the count is unknown. */
  resultCountText: string | undefined;
  onChange: (criteria: ProductCriteria) => void;
  onDone: () => void;
}

function toPriceText(paise: number | undefined): string {
  return paise === undefined ? '' : formatRupees(paise).replace('₹', '');
}

function createPriceRangeSchema(t: TFunction<['catalog', 'common']>): Schema {
  const priceSchema = string()
    .trim()
    .test(
      'rupees',
      t('common:validation.rupees'),
      (text) => !text || (parseRupees(text) ?? Infinity) <= MAX_TOTAL_PAISE,
    );
  return object({
    minPrice: priceSchema,
    maxPrice: priceSchema.test(
      'range',
      t('filters.priceOrder'),
      (text, { parent }) => (parseRupees(text ?? '') ?? Infinity) >= (parseRupees(parent.minPrice ?? '') ?? 0),
    ),
  });
}

/** An option applies when it is pressed, so that the counts follow. The price range applies with the button. */
export function FilterForm({
  criteria,
  groups,
  isSingleGroup,
  clearedCriteria,
  resultCountText,
  onChange,
  onDone,
}: FilterFormProps): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);

  function applyCriteria(nextCriteria: ProductCriteria): void {
    onChange(nextCriteria);
    onDone();
  }

  const form = useFormik({
    initialValues: { minPrice: toPriceText(criteria.minPricePaise), maxPrice: toPriceText(criteria.maxPricePaise) },
    validationSchema: createPriceRangeSchema(t),
    onSubmit: ({ minPrice, maxPrice }) =>
      applyCriteria({
        ...criteria,
        minPricePaise: parseRupees(minPrice) ?? undefined,
        maxPricePaise: parseRupees(maxPrice) ?? undefined,
      }),
  });

  return (
    <FormikProvider value={form}>
      {groups.map((group) => (
        <View key={group.key} role="group" aria-label={group.label}>
          {!isSingleGroup && <AppText variant="smallStrong">{group.label}</AppText>}
          <View style={styles.options}>
            {group.options.map(({ label, count, isSelected, toggledCriteria }) => (
              <Chip
                key={label}
                role="checkbox"
                label={`${label} (${count})`}
                isSelected={isSelected}
                onPress={() => onChange(toggledCriteria)}
              />
            ))}
          </View>
        </View>
      ))}
      {!isSingleGroup && (
        <FormFieldRow names={['minPrice', 'maxPrice']}>
          <FormTextField
            name="minPrice"
            label={t('filters.minPrice')}
            prefix="₹"
            inputMode="decimal"
            returnKeyType="next"
          />
          <FormTextField
            name="maxPrice"
            label={t('filters.maxPrice')}
            prefix="₹"
            inputMode="decimal"
            returnKeyType="done"
            onSubmitEditing={form.submitForm}
          />
        </FormFieldRow>
      )}
      <View style={styles.buttons}>
        <Button
          variant="outline"
          label={t('filters.clear')}
          onPress={() => applyCriteria(clearedCriteria)}
          style={styles.clearButton}
        />
        <Button
          label={form.dirty || !resultCountText ? t('filters.apply') : t('filters.show', { results: resultCountText })}
          onPress={form.submitForm}
          style={styles.showButton}
        />
      </View>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  clearButton: { flex: 1 },
  showButton: { flex: 2 },
});
