import { CATEGORY_IDS } from '@dhuri/domain';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentField } from '../../../components/attachments/AttachmentField';
import { confirmAction } from '../../../components/confirmAction';
import { GroupGap } from '../../../components/Divider';
import { FormSelectField, FormTextField } from '../../../components/form/FormFields';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Group } from '../../../components/Group';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { showToast } from '../../../components/toast';
import { useDeliveryPincode } from '../../../context/DeliveryPincodeContext';
import { useDraftAutosave } from '../../../hooks/useDraftAutosave';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePersistedDraft } from '../../../hooks/usePersistedDraft';
import { useCreateRfq } from '../../../hooks/useRfqs';
import { useUploads } from '../../../hooks/useUploads';
import type { RouteProps } from '../../../navigation/types';
import { createLineFormValidator } from '../lines/createLineFormValidator';
import { DeliveryFields } from './DeliveryFields';
import { PrefillChoice } from './PrefillChoice';
import {
  createRfqInput,
  createRfqValues,
  hasTypedText,
  rfqLineSchema,
  rfqSchema,
  type RfqPrefill,
  type RfqValues,
} from './rfqForm';
import { RfqLineList } from './RfqLineList';

const DRAFT_KEY = 'rfq';

export function RfqCreateScreen({ route, navigation }: RouteProps<'RfqCreate'>): ReactElement {
  const { t } = useTranslation(['rfqs', 'common']);
  const { getCategoryName } = useFormatters();
  const getErrorMessage = useErrorMessage('rfqs');
  const { pincode = '' } = useDeliveryPincode();
  const createRfq = useCreateRfq();
  const attachments = useUploads(DRAFT_KEY);
  const hasAttachments = attachments.uploads.length > 0;
  const { initialDraft, saveDraft, clearDraft } = usePersistedDraft<RfqValues>(DRAFT_KEY);

  const prefill = route.params?.prefill;
  const draft = initialDraft && (hasTypedText(initialDraft) || hasAttachments) ? initialDraft : undefined;
  const [pendingPrefill, setPendingPrefill] = useState(draft && prefill);
  const [validate] = useState(() => createLineFormValidator<RfqValues>(rfqSchema, rfqLineSchema));
  /** Remounts the list when the draft is discarded, which resets the expanded line. */
  const [resetCount, setResetCount] = useState(0);

  const form = useFormik<RfqValues>({
    initialValues: draft ?? createRfqValues(pincode, prefill),
    validate,
    onSubmit: async (values, { setStatus }) => {
      if (!attachments.isComplete) return setStatus(t('create.uploadsIncomplete'));
      try {
        const rfq = await createRfq.mutateAsync(createRfqInput(values, attachments.fileIds));
        clearDraft();
        await attachments.clearUploads();
        showToast({ message: t('create.sent') });
        if (navigation.isFocused()) navigation.replace('Rfq', { rfqId: rfq.id });
      } catch (error) {
        setStatus(getErrorMessage(error));
      }
    },
  });

  useDraftAutosave(form.values, saveDraft);
  // Attaching a file to an unedited prefill also starts a draft.
  useEffect(() => {
    if (hasAttachments) saveDraft(form.values);
  }, [hasAttachments, form.values, saveDraft]);

  async function discardDraft(newPrefill?: RfqPrefill): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('create.draft.discardTitle'),
      message: t('create.draft.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.resetForm({ values: createRfqValues(pincode, newPrefill) });
    setPendingPrefill(undefined);
    setResetCount(resetCount + 1);
    await attachments.clearUploads();
  }

  const discardButton = (hasTypedText(form.values) || hasAttachments) && (
    <IconButton icon="trash-outline" label={t('create.draft.discard')} onPress={() => discardDraft(pendingPrefill)} />
  );

  const fieldsBeforeLines = (
    <>
      {pendingPrefill && (
        <>
          <PrefillChoice
            prefill={pendingPrefill}
            onAppended={() => setPendingPrefill(undefined)}
            onStartNew={() => discardDraft(pendingPrefill)}
          />
          <GroupGap />
        </>
      )}
      <Group isPadded>
        <FormTextField
          name="title"
          label={t('create.titleLabel')}
          placeholder={t('create.titlePlaceholder')}
          returnKeyType="next"
        />
        <FormSelectField
          name="categoryId"
          label={t('create.category')}
          hint={t('create.categoryHint')}
          options={CATEGORY_IDS.map((categoryId) => ({ value: categoryId, label: getCategoryName(categoryId) }))}
        />
      </Group>
    </>
  );

  const fieldsAfterLines = (
    <>
      <GroupGap />
      <Group isPadded>
        <AttachmentField label={t('create.attachments')} group={attachments} accepts="drawings" />
      </Group>
      <SectionLabel title={t('delivery')} />
      <Group isPadded>
        <DeliveryFields />
      </Group>
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen
        header={<Header title={t('create.title')} actions={discardButton} />}
        footer={<SubmitButton label={t('create.submit')} />}
        offlineMessage={t('create.offline')}
      >
        <RfqLineList key={resetCount} header={fieldsBeforeLines} footer={fieldsAfterLines} />
      </Screen>
    </FormikProvider>
  );
}
