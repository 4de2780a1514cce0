import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GroupGap } from '../../components/Divider';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { IconCircle } from '../../components/IconCircle';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { DetailSkeleton } from '../../components/Skeleton';
import { showToast } from '../../components/toast';
import { spacing } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import type { RouteProps } from '../../navigation/types';
import type { Schema } from '../../services/api/types';
import { formatAddress } from '../../utils/formatAddress';
import { AccountExitActions } from './AccountExitActions';

const STATUS_ICON_SIZE = 72;

/** A seller's first screen until the company is known to be verified. */
export function VerificationScreen({ navigation }: RouteProps<'Verification'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage();
  const me = useMe();
  const company = me.data?.company;

  async function checkStatus(): Promise<void> {
    const { data, error } = await me.refetch();
    if (error) showToast({ tone: 'danger', message: getErrorMessage(error) });
    else if (data?.company?.verification === 'pending')
      showToast({ tone: 'info', message: t('verification.stillPending') });
  }

  const footer =
    company?.verification === 'rejected' ? (
      <Button label={t('verification.correct')} onPress={() => navigation.navigate('CompanyCorrection', { company })} />
    ) : (
      <Button
        variant="tinted"
        icon="refresh"
        label={t('verification.check')}
        isLoading={me.isFetching}
        onPress={checkStatus}
      />
    );

  return (
    <Screen
      header={<Header title={t(company ? 'verification.header' : 'common:appName')} />}
      footer={company && footer}
      dataUpdatedAt={me.dataUpdatedAt}
    >
      <ScrollContent onRefresh={me.refetch}>
        <QueryContent
          query={{ data: company ?? undefined, error: me.error, refetch: me.refetch }}
          skeleton={<DetailSkeleton />}
        >
          {(loadedCompany) => (
            <>
              <VerificationStatus company={loadedCompany} />
              <SubmittedDetails company={loadedCompany} />
              <GroupGap />
              <Group>
                <ListRow
                  icon="headset-outline"
                  title={t('verification.support')}
                  onPress={() => navigation.navigate('Tickets')}
                />
              </Group>
            </>
          )}
        </QueryContent>
        <AccountExitActions />
      </ScrollContent>
    </Screen>
  );
}

function VerificationStatus({ company }: { company: Schema<'Company'> }): ReactElement {
  const { t } = useTranslation('auth');
  const isRejected = company.verification === 'rejected';
  const status = isRejected ? 'rejected' : 'pending';

  return (
    <Group isPadded style={styles.status}>
      <View aria-live="polite" style={styles.summary}>
        <IconCircle
          icon={isRejected ? 'alert-circle-outline' : 'hourglass-outline'}
          tone={isRejected ? 'danger' : 'pending'}
          size={STATUS_ICON_SIZE}
        />
        <AppText role="heading" variant="title" align="center">
          {t(`verification.${status}.title`)}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`verification.${status}.message`)}
        </AppText>
      </View>
      {isRejected && company.rejectionReason ? (
        <Notice tone="danger" title={t('verification.reason')} message={company.rejectionReason} />
      ) : null}
    </Group>
  );
}

function SubmittedDetails({ company }: { company: Schema<'Company'> }): ReactElement {
  const { t } = useTranslation('auth');
  const { getStateName } = useFormatters();

  return (
    <>
      <SectionLabel title={t('verification.submitted')} />
      <Group hasDividers>
        <KeyValueRow label={t('company.legalName')} value={company.legalName} />
        <KeyValueRow label={t('company.gstin')} value={company.gstin} />
        <KeyValueRow label={t('verification.state')} value={getStateName(company.stateCode)} />
        <KeyValueRow label={t('company.address')} value={formatAddress(company.billingAddress)} />
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  status: { borderTopWidth: 0 },
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
