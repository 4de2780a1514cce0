import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useNetworkStatus } from '../../context/NetworkContext';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** Submits the enclosing form, except offline. Above it shows the form's `status`: why the last submit failed. */
export function SubmitButton({ label, variant }: { label: string; variant?: 'danger' }): ReactElement {
  const { isSubmitting, status, handleSubmit } = useFormikContext();
  const { isOffline } = useNetworkStatus();

  return (
    <>
      {status && !isSubmitting ? <Notice tone="danger" message={status} /> : null}
      <Button label={label} variant={variant} isLoading={isSubmitting} isDisabled={isOffline} onPress={handleSubmit} />
    </>
  );
}
