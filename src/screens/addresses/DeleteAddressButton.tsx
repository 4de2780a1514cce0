import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useDeleteAddress, type Address } from '../../hooks/useAddresses';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';

export function DeleteAddressButton({ address }: { address: Address }): ReactElement {
  const { t } = useTranslation('addresses');
  const { isOffline } = useNetworkStatus();
  const runAction = useConfirmedAction('addresses');
  const deleteAddress = useDeleteAddress();
  const { id, label } = address;

  function confirmDeletion(): void {
    void runAction({
      confirmation: {
        title: t('delete.title', { label }),
        message: t('delete.message'),
        confirmLabel: t('delete.confirm'),
        isDestructive: true,
      },
      sendRequest: () => deleteAddress.mutateAsync(id),
      successMessage: t('delete.done'),
    });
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
