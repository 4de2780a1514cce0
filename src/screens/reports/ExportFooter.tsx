import type { ExportPeriod } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useShareExport } from '../../hooks/useInvoices';

export function ExportFooter({ period, periodName }: { period: ExportPeriod; periodName: string }): ReactElement {
  const { t } = useTranslation('reports');
  const { isOffline } = useNetworkStatus();
  const { share, isSharing } = useShareExport(period);

  return (
    <>
      <Button
        icon="share-outline"
        label={t('export.action', { period: periodName })}
        isLoading={isSharing}
        isDisabled={isOffline}
        onPress={share}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t(isOffline ? 'export.offline' : 'export.contents')}
      </AppText>
    </>
  );
}
