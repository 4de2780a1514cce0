import { useState, type ReactElement } from 'react';
import { create } from 'zustand';

import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { requestJson } from '../devServer';
import { DevButton, DevSheet } from '../DevSheet';

interface OpenPayment {
  paymentUrl: string;
  onClosed: () => void;
}

const usePaymentStore = create<{ payment: OpenPayment | null }>(() => ({ payment: null }));

export const testPaymentSheet: DeviceServices['paymentSheet'] = {
  open: (paymentUrl) => new Promise((onClosed) => usePaymentStore.setState({ payment: { paymentUrl, onClosed } })),
};

function PaymentChoices({ paymentUrl, onClosed }: OpenPayment): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string>();

  function closeSheet(): void {
    usePaymentStore.setState({ payment: null });
    onClosed();
  }

  function sendOutcome(outcome: 'success' | 'failure' | 'cancel'): void {
    requestJson(paymentUrl, { outcome }).then(closeSheet, (error: Error) => setErrorMessage(error.message));
  }

  return (
    <DevSheet
      title="Test payment"
      description="No money moves. Choose what the fake gateway reports."
      errorMessage={errorMessage}
      onClose={closeSheet}
    >
      <DevButton isPrimary label="Pay successfully" onPress={() => sendOutcome('success')} />
      <DevButton label="Fail" onPress={() => sendOutcome('failure')} />
      <DevButton label="Cancel" onPress={() => sendOutcome('cancel')} />
    </DevSheet>
  );
}

export function TestPaymentSheet(): ReactElement | null {
  const { payment } = usePaymentStore();
  return payment && <PaymentChoices {...payment} />;
}
