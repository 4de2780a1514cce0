import { getClaimDeadline, getClaimEligibility, type ClaimRefusal } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useOrder } from '../../hooks/useOrders';
import type { RouteProps } from '../../navigation/types';
import type { Schema } from '../../services/api/types';
import { ClaimForm } from './ClaimForm';

type SubOrder = Schema<'SubOrder'>;

function findOpenClaim(subOrder: SubOrder): Schema<'ClaimSummary'> | undefined {
  return subOrder.claims.find((claim) => claim.status === 'open');
}

/** Says why no claim can be opened now, and offers Support instead. */
function Refusal({
  orderId,
  subOrder,
  refusal,
}: {
  orderId: string;
  subOrder: SubOrder;
  refusal: ClaimRefusal;
}): ReactElement {
  const { t } = useTranslation('orders');
  const { formatWeekdayDate } = useFormatters();
  const navigation = useAppNavigation();
  const openClaim = findOpenClaim(subOrder);
  const date = formatWeekdayDate(
    subOrder.deliveredAt ? getClaimDeadline(new Date(subOrder.deliveredAt)).getTime() : subOrder.eta,
  );

  const supportAction = {
    label: t('report.contactSupport'),
    onPress: () => navigation.replace('TicketCreate', { topic: 'order_issue', orderId }),
  };
  const claimAction = openClaim && {
    label: t('report.viewClaim'),
    onPress: () => navigation.replace('Claim', { claimId: openClaim.id }),
  };

  return (
    <ScrollContent>
      <EmptyState
        image={refusal === 'claim_too_early' ? 'palletTruck' : 'earMuffs'}
        title={t(`report.refusal.${refusal}.title`)}
        message={t(`report.refusal.${refusal}.message`, { date })}
        action={claimAction ?? supportAction}
        secondaryAction={claimAction && supportAction}
      />
    </ScrollContent>
  );
}

export function ReportProblemScreen({ route }: RouteProps<'ReportProblem'>): ReactElement {
  const { t } = useTranslation('orders');
  const { orderId, subOrderId } = route.params;
  const query = useOrder(orderId);
  const subOrder = query.data?.subOrders.find(({ id }) => id === subOrderId);
  const header = (
    <Header title={t('report.title')} subtitle={query.data && t('title', { reference: query.data.reference })} />
  );

  if (!subOrder) {
    return (
      <Screen header={header}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }

  const deliveredAt = subOrder.deliveredAt === null ? null : new Date(subOrder.deliveredAt);
  const hasOpenClaim = findOpenClaim(subOrder) !== undefined;
  const eligibility = getClaimEligibility({ ...subOrder, deliveredAt, hasOpenClaim }, new Date());
  if (eligibility.ok) {
    return <ClaimForm header={header} orderId={orderId} subOrder={subOrder} allowedReasons={eligibility.reasons} />;
  }

  return (
    <Screen header={header} background="surface" dataUpdatedAt={query.dataUpdatedAt}>
      <Refusal orderId={orderId} subOrder={subOrder} refusal={eligibility.refusal} />
    </Screen>
  );
}
