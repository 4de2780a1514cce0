import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { useDetectPincode } from '../../hooks/usePincode';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface DetectPincodeButtonProps {
  detection: ReturnType<typeof useDetectPincode>;
  onDetect: (pincode: string) => void;
}

/** "Use my location" and the reason why it failed. A refused permission removes the button. */
export function DetectPincodeButton({ detection, onDetect }: DetectPincodeButtonProps): ReactElement {
  const { t } = useTranslation('home');
  const { openSettings } = useDeviceServices();
  const getErrorMessage = useErrorMessage();
  const failure = detection.data?.failure;

  if (failure === 'denied' || failure === 'blocked') {
    const action = failure === 'blocked' ? { label: t('pincode.openSettings'), onPress: openSettings } : undefined;
    return <Notice icon="location-outline" message={t(`pincode.failures.${failure}`)} action={action} />;
  }

  return (
    <>
      <Button
        variant="tinted"
        icon="locate"
        label={t('pincode.useLocation')}
        isLoading={detection.isPending}
        onPress={() => detection.mutate(undefined, { onSuccess: ({ pincode }) => pincode && onDetect(pincode) })}
      />
      {failure && <Notice tone="pending" message={t(`pincode.failures.${failure}`)} />}
      {detection.error && <Notice tone="danger" message={getErrorMessage(detection.error)} />}
    </>
  );
}
