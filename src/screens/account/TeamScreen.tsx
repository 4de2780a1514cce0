import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/form/FieldMessage';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { ListSkeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useSession } from '../../context/SessionContext';
import { useTeam } from '../../hooks/useTeam';
import { InviteSheet } from './InviteSheet';
import { InvitationRow, MemberRow } from './TeamRows';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { user } = useSession();
  const { isOffline } = useNetworkStatus();
  const query = useTeam();
  const [isInviting, setIsInviting] = useState(false);
  const canManage = query.data?.members.some((member) => member.id === user?.id && member.isTeamManager) ?? false;

  return (
    <Screen
      header={<Header title={t('team.title')} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        canManage && (
          <>
            {isOffline && <FieldMessage hint={t('team.offline')} />}
            <Button
              icon="person-add-outline"
              label={t('team.invite')}
              isDisabled={isOffline}
              onPress={() => setIsInviting(true)}
            />
          </>
        )
      }
    >
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({ members, invitations }) => (
          <ScrollContent onRefresh={query.refetch}>
            <SectionLabel title={t('team.members')} />
            <Group hasDividers>
              {members.map((member) => (
                <MemberRow
                  key={member.id}
                  member={member}
                  isCurrentUser={member.id === user?.id}
                  canManage={canManage}
                />
              ))}
            </Group>
            {invitations.length > 0 && (
              <>
                <SectionLabel title={t('team.invitations')} />
                <Group hasDividers>
                  {invitations.map((invitation) => (
                    <InvitationRow key={invitation.id} invitation={invitation} canManage={canManage} />
                  ))}
                </Group>
              </>
            )}
            <AppText variant="small" color="textSecondary" style={styles.note}>
              {t(user?.role === 'seller' ? 'team.sellerNote' : 'team.buyerNote')}
            </AppText>
          </ScrollContent>
        )}
      </QueryContent>
      <InviteSheet isOpen={isInviting} onClose={() => setIsInviting(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
});
