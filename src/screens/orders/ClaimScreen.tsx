import { formatRupees, getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import { DetailHeader } from '../../components/DetailHeader';
import { GroupGap } from '../../components/Divider';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { ClaimStatusPill } from '../../components/shipment/ClaimStatusPill';
import { DetailSkeleton } from '../../components/Skeleton';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClaim } from '../../hooks/useClaims';
import { useFormatters } from '../../hooks/useFormatters';
import type { RouteProps } from '../../navigation/types';
import type { Schema } from '../../services/api/types';

function ClaimContent({ claim }: { claim: Schema<'Claim'> }): ReactElement {
  const { t } = useTranslation('orders');
  const { formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const role = useSession().user?.role === 'seller' ? 'seller' : 'buyer';
  const otherParty = getTradeName(role === 'seller' ? claim.buyerName : claim.sellerName);

  function openOrder(): void {
    if (role === 'buyer') navigation.navigate('Order', { orderId: claim.orderId }, { pop: true });
    else navigation.navigate('SellerOrder', { subOrderId: claim.subOrderId }, { pop: true });
  }

  function contactSupport(): void {
    const message = t('claim.supportMessage', { reference: claim.reference, orderReference: claim.orderReference });
    navigation.navigate('TicketCreate', {
      topic: 'order_issue',
      orderId: role === 'buyer' ? claim.orderId : undefined,
      message,
    });
  }

  return (
    <>
      <DetailHeader
        status={<ClaimStatusPill status={claim.status} hasDot />}
        title={t(`claim.reason.${claim.reason}`)}
        subtitle={t('claim.reportedAt', { company: otherParty, time: formatDateTime(claim.createdAt) })}
      >
        {claim.status === 'open' && <Notice icon="shield-checkmark" message={t(`claim.reviewing.${role}`)} />}
      </DetailHeader>
      {claim.closedAt && (
        <>
          <SectionLabel title={t('claim.decision')} />
          <Group isPadded>
            <AppText>{claim.outcome}</AppText>
            {claim.refundPaise > 0 && (
              <Notice
                tone={role === 'buyer' ? 'success' : 'info'}
                message={t(`claim.refund.${role}`, { amount: formatRupees(claim.refundPaise) })}
              />
            )}
            <AppText variant="small" color="textSecondary">
              {t('claim.decidedAt', { time: formatDateTime(claim.closedAt) })}
            </AppText>
          </Group>
        </>
      )}
      <SectionLabel title={t(`claim.report.${role}`)} />
      <Group isPadded>
        <AppText selectable>{claim.description}</AppText>
        <AttachmentList attachments={claim.photos} />
      </Group>
      <GroupGap />
      <Group hasDividers>
        <ListRow icon="cube-outline" title={t('claim.viewOrder')} onPress={openOrder} />
        <ListRow icon="headset-outline" title={t('claim.askSupport')} onPress={contactSupport} />
      </Group>
    </>
  );
}

/** A claim's status and outcome, for its buyer and its seller. */
export function ClaimScreen({ route }: RouteProps<'Claim'>): ReactElement {
  const { t } = useTranslation('orders');
  const query = useClaim(route.params.claimId);
  const title = query.data ? t('claim.title', { reference: query.data.reference }) : t('claim.untitled');
  const subtitle = query.data && t('title', { reference: query.data.orderReference });

  return (
    <Screen header={<Header title={title} subtitle={subtitle} />} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(claim) => (
          <ScrollContent onRefresh={query.refetch}>
            <ClaimContent claim={claim} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
