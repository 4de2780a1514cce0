import { MAX_NAME_LENGTH } from '@dhuri/domain';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { confirmAction } from '../../components/confirmAction';
import { FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Header } from '../../components/Header';
import { IconCircle } from '../../components/IconCircle';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { sizes, spacing } from '../../constants/theme';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { Me } from '../../hooks/useMe';
import { useAcceptInvitation, useDeclineInvitation } from '../../hooks/useOnboarding';
import { createTextSchema } from '../../utils/fieldSchemas';
import { AccountExitActions } from './AccountExitActions';

const validationSchema = object({ userName: createTextSchema({ maxLength: MAX_NAME_LENGTH }) });

export function InvitationForm({ invitation }: { invitation: Me['invitations'][number] }): ReactElement {
  const { t } = useTranslation('auth');
  const { isOffline } = useNetworkStatus();
  const getErrorMessage = useErrorMessage('auth');
  const acceptInvitation = useAcceptInvitation(invitation.id);
  const declineInvitation = useDeclineInvitation(invitation.id);

  // A toast, because a withdrawn invitation removes this form.
  function showError(error: unknown): void {
    showToast({ tone: 'danger', message: getErrorMessage(error) });
  }

  const form = useFormik({
    initialValues: { userName: '' },
    validationSchema,
    onSubmit: (values) => acceptInvitation.mutateAsync(values).catch(showError),
  });

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('invitation.declineTitle'),
      message: t('invitation.declineMessage'),
      confirmLabel: t('invitation.decline'),
      isDestructive: true,
    });
    if (isConfirmed) await declineInvitation.mutateAsync().catch(showError);
  }

  return (
    <FormScreen
      form={form}
      header={<Header title={t('invitation.header')} />}
      offlineMessage={t('invitation.offline')}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t('invitation.decline')}
            isLoading={declineInvitation.isPending}
            isDisabled={isOffline}
            onPress={confirmDecline}
          />
          <SubmitButton label={t('invitation.accept')} />
        </ButtonRow>
      }
    >
      <View style={styles.intro}>
        <IconCircle icon="people-outline" size={sizes.control} />
        <AppText role="heading" variant="title">
          {t('invitation.title', { name: invitation.legalName })}
        </AppText>
        <AppText color="textSecondary">{t(`invitation.${invitation.kind}`)}</AppText>
      </View>
      <Notice
        icon="business"
        title={t('invitation.gstin', { gstin: invitation.gstin })}
        message={t('invitation.caution')}
      />
      <FormTextField
        name="userName"
        label={t('company.userName')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <AccountExitActions />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingTop: spacing.sm },
});
