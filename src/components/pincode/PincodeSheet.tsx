import { parsePincode } from '@dhuri/domain';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { useDeliveryPincode } from '../../context/DeliveryPincodeContext';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useDetectPincode, usePincodeDetails } from '../../hooks/usePincode';
import { pincodeSchema } from '../../utils/fieldSchemas';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormTextField } from '../form/FormFields';
import { Sheet } from '../Sheet';
import { DetectPincodeButton } from './DetectPincodeButton';
import { PincodeMap } from './PincodeMap';

const validationSchema = object({ pincode: pincodeSchema });

export function PincodeSheet(): ReactElement {
  const { t } = useTranslation('home');
  const { isPincodeSheetOpen, closePincodeSheet } = useDeliveryPincode();
  return (
    <Sheet
      isOpen={isPincodeSheetOpen}
      onClose={closePincodeSheet}
      title={t('pincode.title')}
      subtitle={t('pincode.subtitle')}
    >
      <PincodeForm />
    </Sheet>
  );
}

function PincodeForm(): ReactElement {
  const { t } = useTranslation('home');
  const { getStateName } = useFormatters();
  const { haptics } = useDeviceServices();
  const delivery = useDeliveryPincode();
  const detection = useDetectPincode();
  const form = useFormik({
    initialValues: { pincode: delivery.pincode ?? '' },
    validationSchema,
    onSubmit: savePincode,
  });
  const details = usePincodeDetails(form.values.pincode).data;
  const isPermissionRefused = detection.data?.failure === 'denied' || detection.data?.failure === 'blocked';

  async function savePincode(values: { pincode: string }): Promise<void> {
    const pincode = parsePincode(values.pincode);
    if (pincode && pincode !== delivery.pincode) delivery.setDeliveryLocation({ pincode, city: details?.district });
    haptics.playSelection();
    delivery.closePincodeSheet();
  }

  function getHint(): string | undefined {
    if (details === null) return t('pincode.unlisted');
    return detection.data?.pincode === form.values.pincode ? t('pincode.detected') : undefined;
  }

  return (
    <FormikProvider value={form}>
      {!isPermissionRefused && <PincodeMap location={details} />}
      <DetectPincodeButton detection={detection} onDetect={(pincode) => form.setFieldValue('pincode', pincode)} />
      <FormTextField
        name="pincode"
        label={t(isPermissionRefused ? 'pincode.enter' : 'pincode.orEnter')}
        hint={getHint()}
        suffix={
          details && (
            <AppText
              variant="smallStrong"
              color="success"
              align="right"
              numberOfLines={2}
              aria-live="polite"
              style={styles.area}
            >
              {`${details.district}, ${getStateName(details.stateCode)}`}
            </AppText>
          )
        }
        inputMode="numeric"
        autoComplete="postal-code"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('pincode.submit')} onPress={form.submitForm} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  area: { maxWidth: '62%' },
});
