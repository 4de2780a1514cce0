import { formatPhone } from '@dhuri/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useCancelInvitation, useRemoveMember } from '../../hooks/useTeam';
import type { Schema } from '../../services/api/types';
import { Avatar } from './Avatar';

interface RemovalButtonProps {
  /** Selects the texts under `team`. */
  kind: 'removeMember' | 'cancelInvitation';
  id: string;
  name: string;
  mutation: UseMutationResult<void, Error, string>;
}

function RemovalButton({ kind, id, name, mutation }: RemovalButtonProps): ReactElement {
  const { t } = useTranslation('account');
  const { isOffline } = useNetworkStatus();
  const runAction = useConfirmedAction('account');

  function confirmRemoval(): void {
    void runAction({
      confirmation: {
        title: t(`team.${kind}.title`, { name }),
        message: t(`team.${kind}.message`),
        confirmLabel: t(`team.${kind}.confirm`),
        cancelLabel: t('team.keep'),
        isDestructive: true,
      },
      sendRequest: () => mutation.mutateAsync(id),
      successMessage: t(`team.${kind}.done`, { name }),
    });
  }

  return (
    <Button
      variant="outline"
      size="small"
      label={t(`team.${kind}.button`)}
      aria-label={t(`team.${kind}.label`, { name })}
      isLoading={mutation.isPending}
      isDisabled={isOffline}
      onPress={confirmRemoval}
    />
  );
}

interface MemberRowProps {
  member: Schema<'TeamMember'>;
  isCurrentUser: boolean;
  canManage: boolean;
}

export function MemberRow({ member, isCurrentUser, canManage }: MemberRowProps): ReactElement {
  const { t } = useTranslation('account');
  const removeMember = useRemoveMember();
  const phone = formatPhone(member.phone);
  const name = member.name ?? phone;

  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={isCurrentUser ? t('team.currentUser', { name }) : name}
      subtitle={member.name === null ? t('team.noName') : phone}
      trailing={
        member.isTeamManager ? (
          <StatusPill tone="info" label={t('team.manager')} />
        ) : (
          canManage && <RemovalButton kind="removeMember" id={member.id} name={name} mutation={removeMember} />
        )
      }
    />
  );
}

interface InvitationRowProps {
  invitation: Schema<'Invitation'>;
  canManage: boolean;
}

export function InvitationRow({ invitation, canManage }: InvitationRowProps): ReactElement {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const cancelInvitation = useCancelInvitation();
  const phone = formatPhone(invitation.phone);

  return (
    <ListRow
      leading={<IconCircle icon="time-outline" tone="pending" />}
      title={phone}
      subtitle={t('team.validUntil', { date: formatDate(invitation.expiresAt) })}
      trailing={
        canManage && (
          <RemovalButton kind="cancelInvitation" id={invitation.id} name={phone} mutation={cancelInvitation} />
        )
      }
    />
  );
}
