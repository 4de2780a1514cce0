import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { spacing } from '../../../constants/theme';
import { useNetworkStatus } from '../../../context/NetworkContext';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useWithdrawRfq } from '../../../hooks/useRfqs';

export function WithdrawRfqButton({ rfqId }: { rfqId: string }): ReactElement {
  const { t } = useTranslation('rfqs');
  const { isOffline } = useNetworkStatus();
  const runAction = useConfirmedAction('rfqs');
  const withdrawRfq = useWithdrawRfq(rfqId);

  function confirmAndWithdraw(): void {
    void runAction({
      confirmation: {
        title: t('withdraw.title'),
        message: t('withdraw.message'),
        confirmLabel: t('withdraw.confirm'),
        cancelLabel: t('withdraw.cancel'),
        isDestructive: true,
      },
      sendRequest: () => withdrawRfq.mutateAsync(),
      successMessage: t('withdraw.done'),
    });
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
