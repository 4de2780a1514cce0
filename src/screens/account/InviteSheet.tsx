import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormTextField } from '../../components/form/FormFields';
import { FormSheet } from '../../components/form/FormSheet';
import { SubmitButton } from '../../components/form/SubmitButton';
import { showToast } from '../../components/toast';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useInviteColleague } from '../../hooks/useTeam';
import { phoneSchema } from '../../utils/fieldSchemas';

const validationSchema = object({ phone: phoneSchema });

export function InviteSheet(sheetProps: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage('account');
  const inviteColleague = useInviteColleague();

  async function sendInvitation({ phone }: { phone: string }): Promise<void> {
    await inviteColleague.mutateAsync(phone);
    showToast({ message: t('team.invited') });
  }

  return (
    <FormSheet
      title={t('team.invite')}
      subtitle={t('team.inviteSubtitle')}
      initialValues={{ phone: '' }}
      validationSchema={validationSchema}
      onSubmit={sendInvitation}
      getErrorMessage={getErrorMessage}
      {...sheetProps}
    >
      <FormTextField
        name="phone"
        label={t('mobileNumber')}
        hint={t('team.inviteHint')}
        prefix="+91"
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
      />
      <SubmitButton label={t('team.sendInvitation')} />
    </FormSheet>
  );
}
