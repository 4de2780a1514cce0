import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/confirmAction';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toast';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useDeleteAddress, type Address } from '../../hooks/useAddresses';
import { useErrorMessage } from '../../hooks/useErrorMessage';

export function DeleteAddressButton({ address }: { address: Address }): ReactElement {
  const { t } = useTranslation('addresses');
  const { isOffline } = useNetworkStatus();
  const getErrorMessage = useErrorMessage('addresses');
  const deleteAddress = useDeleteAddress();
  const { id, label } = address;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('delete.title', { label }),
      message: t('delete.message'),
      confirmLabel: t('delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAddress.mutateAsync(id).then(
      () => showToast({ message: t('delete.done') }),
      (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    );
  }

  return (
    <IconButton
      icon="trash-outline"
      color="textSecondary"
      label={t('delete.label', { label })}
      isDisabled={isOffline || deleteAddress.isPending}
      onPress={confirmDeletion}
    />
  );
}
