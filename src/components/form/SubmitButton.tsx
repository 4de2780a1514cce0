import { useFormikContext } from 'formik';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNetworkStatus } from '../../context/NetworkContext';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { IsInSheetContext } from './BareTextInput';

/** Submits the enclosing form, except offline. Above it shows the form's `status`: why the last submit failed. */
export function SubmitButton({ label, variant }: { label: string; variant?: 'danger' }): ReactElement {
  const { t } = useTranslation();
  const { isSubmitting, status, handleSubmit } = useFormikContext();
  const { isOffline } = useNetworkStatus();
  const isInSheet = use(IsInSheetContext);

  function renderNotice(): ReactElement | null {
    // A sheet's backdrop dims the screen's connection banner.
    if (isOffline && isInSheet)
      return <Notice tone="neutral" icon="cloud-offline-outline" message={t('connection.required')} />;
    return status && !isSubmitting && !isOffline ? <Notice tone="danger" message={status} /> : null;
  }

  return (
    <>
      {renderNotice()}
      <Button label={label} variant={variant} isLoading={isSubmitting} isDisabled={isOffline} onPress={handleSubmit} />
    </>
  );
}
