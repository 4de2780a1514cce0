import { MAX_SCHEDULED_DELIVERY_COUNT, toIstDate } from '@dhuri/domain';
import { FieldArray, useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormDateField, FormTextField } from '../../components/form/FormFields';
import { TextButton } from '../../components/TextButton';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useProduct } from '../../hooks/useProducts';
import type { TicketValues } from './ticketForm';

const PLURAL_COUNT = 2;

function ProductUnit({ productId }: { productId: string }): ReactElement {
  const { getUnitName } = useFormatters();
  const unit = useProduct(productId).data?.unit;
  return <AppText color="textSecondary">{unit && getUnitName(unit, PLURAL_COUNT)}</AppText>;
}

/** The quantities and dates of the enclosing ticket form. */
export function ScheduleFields({ productId }: { productId: string | undefined }): ReactElement {
  const { t } = useTranslation('support');
  const { schedule } = useFormikContext<TicketValues>().values;
  const today = toIstDate(new Date());

  return (
    <FieldArray name="schedule">
      {({ push, remove }) => (
        <View style={styles.list}>
          {schedule.map((_delivery, index) => (
            <View key={index} style={styles.card}>
              <View style={styles.titleLine}>
                <AppText role="heading" variant="strong">
                  {t('schedule.delivery', { number: index + 1 })}
                </AppText>
                {schedule.length > 1 && (
                  <TextButton
                    label={t('schedule.remove')}
                    aria-label={t('schedule.removeDelivery', { number: index + 1 })}
                    color="danger"
                    onPress={() => remove(index)}
                  />
                )}
              </View>
              <FormTextField
                name={`schedule.${index}.qty`}
                label={t('schedule.quantity')}
                suffix={productId && <ProductUnit productId={productId} />}
                inputMode="numeric"
                returnKeyType="done"
              />
              <FormDateField name={`schedule.${index}.date`} label={t('schedule.date')} minimumDate={today} />
            </View>
          ))}
          {schedule.length < MAX_SCHEDULED_DELIVERY_COUNT && (
            <Button
              variant="tinted"
              icon="add"
              label={t('schedule.add')}
              onPress={() => push({ qty: schedule.at(-1)?.qty ?? '', date: '' })}
            />
          )}
        </View>
      )}
    </FieldArray>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.hairline,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
