import { TICKET_TOPICS } from '@dhuri/domain';
import { useFormik } from 'formik';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AttachmentField } from '../../components/attachments/AttachmentField';
import { GroupGap } from '../../components/Divider';
import { FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { RadioCard } from '../../components/RadioCard';
import { SectionLabel } from '../../components/SectionLabel';
import { showToast } from '../../components/toast';
import { spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePersistedDraft } from '../../hooks/usePersistedDraft';
import { useCreateTicket } from '../../hooks/useTickets';
import { useUploads } from '../../hooks/useUploads';
import type { RouteProps } from '../../navigation/types';
import { RelatedOrderRow, RelatedProductRow } from './RelatedRecords';
import { ScheduleFields } from './ScheduleFields';
import { createTicketValues, getDraftKey, ticketSchema, toTicketInput, type TicketValues } from './ticketForm';
import { TOPIC_ICONS } from './topicIcons';

const SELLER_TOPICS = TICKET_TOPICS.filter((topic) => topic !== 'bulk_scheduling');

export function TicketCreateScreen({ navigation, route }: RouteProps<'TicketCreate'>): ReactElement {
  const params = route.params ?? {};
  const { t } = useTranslation('support');
  const isBuyer = useSession().user?.role === 'buyer';
  const getErrorMessage = useErrorMessage('support');
  const createTicket = useCreateTicket();
  const attachments = useUploads(getDraftKey(params));
  const { initialDraft, saveDraft, clearDraft } = usePersistedDraft<TicketValues>(getDraftKey(params));

  const form = useFormik({
    initialValues: initialDraft ?? createTicketValues(params),
    validationSchema: ticketSchema,
    onSubmit: async (values, { setStatus }) => {
      if (!attachments.isComplete) return setStatus(t('create.uploadsPending'));
      try {
        const ticket = await createTicket.mutateAsync(toTicketInput(values, params, attachments.fileIds));
        clearDraft();
        await attachments.clearUploads();
        showToast({ message: t('create.sent') });
        if (navigation.isFocused()) navigation.replace('Ticket', { ticketId: ticket.id });
      } catch (error) {
        setStatus(getErrorMessage(error));
      }
    },
  });
  const { values, dirty } = form;

  useEffect(() => {
    if (dirty) saveDraft(values);
    else if (!initialDraft) clearDraft();
  }, [dirty, values, initialDraft, saveDraft, clearDraft]);

  return (
    <FormScreen
      form={form}
      isGrouped
      isDraftSaved
      header={<Header title={t('list.create')} />}
      footer={<SubmitButton label={t('create.submit')} />}
      offlineMessage={t('offline')}
    >
      {isBuyer && (params.orderId ?? params.productId) && (
        <Group hasDividers>
          {params.orderId && <RelatedOrderRow orderId={params.orderId} />}
          {params.productId && <RelatedProductRow productId={params.productId} />}
        </Group>
      )}

      <SectionLabel title={t('create.topic')} />
      <Group isPadded>
        <View role="radiogroup" aria-label={t('create.topic')} style={styles.topics}>
          {(isBuyer ? TICKET_TOPICS : SELLER_TOPICS).map((topic) => (
            <RadioCard
              key={topic}
              title={t(`topics.${topic}.title`)}
              subtitle={t(`topics.${topic}.hint`)}
              icon={TOPIC_ICONS[topic]}
              isSelected={topic === values.topic}
              onPress={() => form.setFieldValue('topic', topic)}
            />
          ))}
        </View>
      </Group>

      {values.topic === 'bulk_scheduling' && (
        <>
          <SectionLabel title={t('schedule.title')} />
          <Group isPadded>
            <ScheduleFields productId={params.productId} />
          </Group>
        </>
      )}

      <GroupGap />
      <Group isPadded>
        <FormTextField
          name="text"
          label={t('create.message')}
          placeholder={t(`topics.${values.topic}.placeholder`)}
          multiline
        />
        <AttachmentField label={t('create.attachments')} group={attachments} accepts="documents" />
      </Group>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  topics: { gap: spacing.sm },
});
