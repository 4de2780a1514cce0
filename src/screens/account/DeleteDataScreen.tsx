import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/confirmAction';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { showToast } from '../../components/toast';
import type { Tone } from '../../constants/theme';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useSession } from '../../context/SessionContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequestDeletion } from '../../hooks/usePrivacy';
import { useTeam } from '../../hooks/useTeam';
import type { en } from '../../locales/en';
import { isApiError } from '../../services/api/ApiError';

interface ConsequenceProps {
  name: keyof typeof en.account.deletion.items;
  icon: IconName;
  tone: Tone;
}

function Consequence({ name, icon, tone }: ConsequenceProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} />}
      title={t(`deletion.items.${name}.title`)}
      subtitle={t(`deletion.items.${name}.message`)}
    />
  );
}

/** Until the team has loaded, this states the larger consequence: that of the last member. */
function CompanyConsequences({ role }: { role: 'buyer' | 'seller' }): ReactElement {
  const { t } = useTranslation('account');
  const hasColleagues = (useTeam().data?.members.length ?? 1) > 1;

  return (
    <>
      <SectionLabel title={t('deletion.company')} />
      <Group>
        {hasColleagues ? (
          <Consequence name="colleagues" icon="people-outline" tone="neutral" />
        ) : (
          <Consequence name={role} icon="business-outline" tone="danger" />
        )}
      </Group>
      <SectionLabel title={t('deletion.kept')} />
      <Group hasDividers>
        <Consequence name="orders" icon="receipt-outline" tone="neutral" />
        {role === 'buyer' && <Consequence name="debts" icon="wallet-outline" tone="neutral" />}
      </Group>
    </>
  );
}

export function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation('account');
  const role = useSession().user?.role;
  const { isOffline } = useNetworkStatus();
  const getErrorMessage = useErrorMessage('account');
  const deletion = useRequestDeletion();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Signing out unmounts this screen, which would drop a callback passed to `mutate`.
    await deletion.mutateAsync().then(
      () => showToast({ message: t('deletion.done') }),
      (error) =>
        isApiError(error, 'unauthenticated') && showToast({ tone: 'info', message: t('deletion.unconfirmed') }),
    );
  }

  return (
    <Screen
      header={<Header title={t('deletion.title')} />}
      offlineMessage={t('deletion.offline')}
      footer={
        <>
          {deletion.error && <Notice tone="danger" message={getErrorMessage(deletion.error)} />}
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('deletion.title')}
            isLoading={deletion.isPending}
            isDisabled={isOffline}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <ScrollContent>
        <Group isPadded>
          <AppText role="heading" variant="title">
            {t('deletion.heading')}
          </AppText>
          <AppText color="textSecondary">{t('deletion.message')}</AppText>
        </Group>
        <SectionLabel title={t('deletion.erased')} />
        <Group hasDividers>
          <Consequence name="identity" icon="person-outline" tone="danger" />
          {role && <Consequence name="activity" icon="chatbubbles-outline" tone="danger" />}
        </Group>
        {role && <CompanyConsequences role={role} />}
      </ScrollContent>
    </Screen>
  );
}
