import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/confirmAction';
import { showToast } from '../../../components/toast';
import { spacing } from '../../../constants/theme';
import { useNetworkStatus } from '../../../context/NetworkContext';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useWithdrawRfq } from '../../../hooks/useRfqs';

export function WithdrawRfqButton({ rfqId }: { rfqId: string }): ReactElement {
  const { t } = useTranslation('rfqs');
  const { isOffline } = useNetworkStatus();
  const getErrorMessage = useErrorMessage('rfqs');
  const withdrawRfq = useWithdrawRfq(rfqId);

  async function confirmAndWithdraw(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('withdraw.title'),
      message: t('withdraw.message'),
      confirmLabel: t('withdraw.confirm'),
      cancelLabel: t('withdraw.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await withdrawRfq.mutateAsync().then(
      () => showToast({ message: t('withdraw.done') }),
      (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    );
  }

  return (
    <Button
      variant="outline"
      label={t('withdraw.action')}
      isLoading={withdrawRfq.isPending}
      isDisabled={isOffline}
      onPress={confirmAndWithdraw}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});
