import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../../components/DetailHeader';
import { GroupGap } from '../../components/Divider';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { DetailSkeleton } from '../../components/Skeleton';
import { StatusPill } from '../../components/StatusPill';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import type { Schema } from '../../services/api/types';
import { SellerCategories } from './SellerCategories';

function CompanyDetails({ company }: { company: Schema<'Company'> }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const copyText = useCopyText();
  const { getStateName } = useFormatters();
  const { line1, city, pincode, stateCode } = company.billingAddress;
  const isSeller = company.kind === 'seller';

  return (
    <>
      <DetailHeader
        status={
          isSeller ? (
            <StatusPill tone="success" label={t('common:verifiedSeller')} hasDot />
          ) : (
            <StatusPill tone="info" label={t('company.buyer')} />
          )
        }
        title={company.legalName}
        subtitle={t('company.subtitle')}
      />
      <SectionLabel title={t('company.gstin')} />
      <Group>
        <ListRow
          icon="business-outline"
          title={company.gstin}
          subtitle={t('company.registeredIn', { state: getStateName(company.stateCode) })}
          trailing={
            <IconButton
              icon="copy-outline"
              color="primary"
              label={t('company.copyGstin')}
              onPress={() => copyText(company.gstin, t('company.gstin'))}
            />
          }
        />
      </Group>
      <SectionLabel title={t('company.billingAddress')} />
      <Group>
        <ListRow icon="location-outline" title={line1} subtitle={`${city} ${pincode}, ${getStateName(stateCode)}`} />
      </Group>
      {isSeller && <SellerCategories categories={company.categories} />}
      <GroupGap />
      <Group>
        <ListRow
          icon="create-outline"
          title={t('company.correct')}
          subtitle={t('company.correctHint')}
          onPress={() =>
            navigation.navigate('TicketCreate', { topic: 'technical', message: t('company.correctMessage') })
          }
        />
      </Group>
    </>
  );
}

export function CompanyScreen(): ReactElement {
  const { t } = useTranslation('account');
  const query = useMe();

  return (
    <Screen header={<Header title={t('company.title')} />} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {({ company }) => (
          <ScrollContent onRefresh={query.refetch}>{company && <CompanyDetails company={company} />}</ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
