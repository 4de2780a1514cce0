import { MAX_AWB_LENGTH, MAX_LINE_TEXT_LENGTH, MAX_NAME_LENGTH } from '@dhuri/domain';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/form/FormFields';
import { FormSheet } from '../../components/form/FormSheet';
import { SubmitButton } from '../../components/form/SubmitButton';
import { showToast } from '../../components/toast';
import { spacing } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePersistedDraft } from '../../hooks/usePersistedDraft';
import {
  useAddTrackingUpdate,
  useRejectSubOrder,
  useShipSubOrder,
  type SellerOrder,
} from '../../hooks/useSellerOrders';
import { createTextSchema } from '../../utils/fieldSchemas';

export type SellerOrderSheet = 'reject' | 'ship' | 'update';

interface ActionSheetProps {
  order: SellerOrder;
  isOpen: boolean;
  onClose: () => void;
}

const lineTextSchema = createTextSchema({ maxLength: MAX_LINE_TEXT_LENGTH });
const rejectionSchema = object({ reason: lineTextSchema });
const shipmentSchema = object({
  courier: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  awb: createTextSchema({ maxLength: MAX_AWB_LENGTH }),
});
const updateSchema = shipmentSchema.shape({ note: lineTextSchema });

/** A text field under chips that fill it with a common answer. */
function SuggestedTextField({
  name,
  label,
  suggestions,
}: {
  name: string;
  label: string;
  suggestions: string[];
}): ReactElement {
  const [{ value }, , { setValue }] = useField<string>(name);
  return (
    <>
      <View style={styles.suggestions}>
        {suggestions.map((text) => (
          <Chip key={text} label={text} isSelected={text === value} onPress={() => setValue(text)} />
        ))}
      </View>
      <FormTextField name={name} label={label} returnKeyType="done" />
    </>
  );
}

function CourierFields(): ReactElement {
  const { t } = useTranslation('seller');
  return (
    <>
      <FormTextField
        name="courier"
        label={t('ship.courier')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
      />
      <FormTextField
        name="awb"
        label={t('ship.awb')}
        hint={t('ship.awbHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}

function RejectSheet({ order, ...sheetProps }: ActionSheetProps): ReactElement {
  const { t } = useTranslation('seller');
  const { mutateAsync: reject } = useRejectSubOrder(order.id);
  const suggestions = [t('reject.outOfStock'), t('reject.cannotDeliver'), t('reject.discontinued')];

  return (
    <FormSheet
      {...sheetProps}
      title={t('reject.title')}
      subtitle={t('reject.subtitle')}
      initialValues={{ reason: '' }}
      validationSchema={rejectionSchema}
      getErrorMessage={useErrorMessage('seller')}
      onSubmit={(values) => reject(values).then(() => showToast({ message: t('reject.done') }))}
    >
      <SuggestedTextField name="reason" label={t('reject.reason')} suggestions={suggestions} />
      <SubmitButton variant="danger" label={t('reject.submit')} />
    </FormSheet>
  );
}

function ShipSheet({ order, ...sheetProps }: ActionSheetProps): ReactElement {
  const { t } = useTranslation('seller');
  const { mutateAsync: ship } = useShipSubOrder(order.id);
  const { initialDraft: lastCourier = '', saveDraft: saveCourier } = usePersistedDraft<string>('courier');

  async function markShipped(values: { courier: string; awb: string }): Promise<void> {
    await ship(values);
    saveCourier(values.courier.trim());
    showToast({ message: t('ship.done') });
  }

  return (
    <FormSheet
      {...sheetProps}
      title={t('ship.action')}
      subtitle={t('ship.subtitle')}
      initialValues={{ courier: lastCourier, awb: '' }}
      validationSchema={shipmentSchema}
      getErrorMessage={useErrorMessage('seller')}
      onSubmit={markShipped}
    >
      <CourierFields />
      <SubmitButton label={t('ship.submit')} />
    </FormSheet>
  );
}

function UpdateSheet({ order, ...sheetProps }: ActionSheetProps): ReactElement {
  const { t } = useTranslation('seller');
  const { mutateAsync: addUpdate } = useAddTrackingUpdate(order.id);
  const suggestions = [t('update.reachedHub'), t('update.outForDelivery'), t('update.delayed')];

  return (
    <FormSheet
      {...sheetProps}
      title={t('update.title')}
      subtitle={t('update.subtitle')}
      initialValues={{ note: '', courier: order.courier ?? '', awb: order.awb ?? '' }}
      validationSchema={updateSchema}
      getErrorMessage={useErrorMessage('seller')}
      onSubmit={(values) => addUpdate(values).then(() => showToast({ message: t('update.done') }))}
    >
      <SuggestedTextField name="note" label={t('update.note')} suggestions={suggestions} />
      <CourierFields />
      <SubmitButton label={t('update.submit')} />
    </FormSheet>
  );
}

export function SellerOrderSheets({
  openSheet,
  ...props
}: Omit<ActionSheetProps, 'isOpen'> & { openSheet: SellerOrderSheet | null }): ReactElement {
  return (
    <>
      <RejectSheet {...props} isOpen={openSheet === 'reject'} />
      <ShipSheet {...props} isOpen={openSheet === 'ship'} />
      <UpdateSheet {...props} isOpen={openSheet === 'update'} />
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
