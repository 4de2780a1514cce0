import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';
import { ListRow } from '../ListRow';
import { ClaimStatusPill } from './ClaimStatusPill';

export function ClaimRow({ claim }: { claim: Schema<'ClaimSummary'> }): ReactElement {
  const { t } = useTranslation('orders');
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();

  return (
    <ListRow
      icon="shield-checkmark-outline"
      title={t(`claim.reason.${claim.reason}`)}
      subtitle={`${claim.reference} · ${formatDate(claim.createdAt)}`}
      trailing={<ClaimStatusPill status={claim.status} />}
      onPress={() => navigation.navigate('Claim', { claimId: claim.id })}
    />
  );
}
