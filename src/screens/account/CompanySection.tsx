import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Touchable } from '../../components/Touchable';
import { useAddresses } from '../../hooks/useAddresses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCredit } from '../../hooks/useCredit';
import { useTeam } from '../../hooks/useTeam';
import { CreditCard } from './CreditCard';

function TeamRow(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const memberCount = useTeam().data?.members.length;
  return (
    <ListRow
      icon="people-outline"
      title={t('team.title')}
      value={memberCount?.toString()}
      onPress={() => navigation.navigate('Team')}
    />
  );
}

export function BuyerCompanySection(): ReactElement {
  const { t } = useTranslation(['account', 'addresses']);
  const navigation = useAppNavigation();
  const addressCount = useAddresses().data?.length;
  const credit = useCredit().data;
  const openStatement = () => navigation.navigate('CreditStatement');

  return (
    <>
      {credit?.account && (
        <Touchable accessibilityHint={t('credit.openStatement')} onPress={openStatement}>
          <CreditCard account={credit.account} dues={credit.dues} />
        </Touchable>
      )}
      <SectionLabel title={t('sections.company')} />
      <Group hasDividers>
        <ListRow
          icon="location-outline"
          title={t('addresses:title')}
          value={addressCount?.toString()}
          onPress={() => navigation.navigate('Addresses')}
        />
        <TeamRow />
        <ListRow icon="receipt-outline" title={t('rows.invoices')} onPress={() => navigation.navigate('Invoices')} />
        {!credit?.account && (
          <ListRow
            icon="wallet-outline"
            title={t('rows.credit')}
            value={credit && t('rows.creditNotSetUp')}
            onPress={openStatement}
          />
        )}
      </Group>
    </>
  );
}

export function SellerCompanySection(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <SectionLabel title={t('sections.company')} />
      <Group>
        <TeamRow />
      </Group>
    </>
  );
}
