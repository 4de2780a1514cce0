import { CLAIM_REASONS, MAX_MESSAGE_LENGTH, type ClaimReason } from '@dhuri/domain';
import { useFormik } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { AttachmentField } from '../../components/attachments/AttachmentField';
import { Field } from '../../components/form/Field';
import { FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { RadioCard } from '../../components/RadioCard';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../constants/theme';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenClaim } from '../../hooks/useClaims';
import { useDraftAutosave } from '../../hooks/useDraftAutosave';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePersistedDraft } from '../../hooks/usePersistedDraft';
import { useUploads } from '../../hooks/useUploads';
import type { Schema } from '../../services/api/types';
import { choiceSchema, createTextSchema } from '../../utils/fieldSchemas';
import { ShipmentSummary } from './ShipmentSummary';

interface ClaimValues {
  reason: ClaimReason | '';
  description: string;
}

interface ClaimFormProps {
  header: ReactNode;
  orderId: string;
  subOrder: Schema<'SubOrder'>;
  allowedReasons: readonly ClaimReason[];
}

const claimSchema = object({ reason: choiceSchema, description: createTextSchema({ maxLength: MAX_MESSAGE_LENGTH }) });

export function ClaimForm({ header, orderId, subOrder, allowedReasons }: ClaimFormProps): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const { haptics } = useDeviceServices();
  const getErrorMessage = useErrorMessage('orders');
  const { mutateAsync: openClaim } = useOpenClaim(subOrder.id);
  const draftKey = `claim:${subOrder.id}`;
  const photos = useUploads(draftKey);
  const { initialDraft, saveDraft, clearDraft } = usePersistedDraft<ClaimValues>(draftKey);
  const onlyReason = allowedReasons.length === 1 ? allowedReasons[0] : undefined;

  const form = useFormik<ClaimValues>({
    initialValues: { reason: onlyReason ?? initialDraft?.reason ?? '', description: initialDraft?.description ?? '' },
    validationSchema: claimSchema,
    async onSubmit({ reason, description }, { setStatus }) {
      if (!photos.isComplete) return setStatus(t('report.photosIncomplete'));
      try {
        const claim = await openClaim({ reason: reason as ClaimReason, description, photoIds: photos.fileIds });
        clearDraft();
        if (navigation.isFocused()) navigation.replace('Claim', { claimId: claim.id });
        haptics.playSuccess();
        await photos.clearUploads();
      } catch (error) {
        setStatus(getErrorMessage(error));
      }
    },
  });

  useDraftAutosave(form.values, saveDraft);

  return (
    <FormScreen
      form={form}
      header={header}
      footer={<SubmitButton label={t('report.submit')} />}
      offlineMessage={t('report.offline')}
      isDraftSaved
    >
      <ShipmentSummary subOrder={subOrder} />
      {subOrder.lines.length > 1 && (
        <View style={styles.linesLink}>
          <TextButton
            label={t('report.seeItems')}
            onPress={() => navigation.navigate('ShipmentLines', { orderId, subOrderId: subOrder.id })}
          />
        </View>
      )}
      <Field label={t('report.reason')} error={form.touched.reason ? form.errors.reason : undefined}>
        <View role="radiogroup" aria-label={t('report.reason')} style={styles.reasons}>
          {CLAIM_REASONS.map((reason) => {
            const isAllowed = allowedReasons.includes(reason);
            return (
              <RadioCard
                key={reason}
                title={t(`claim.reason.${reason}`)}
                subtitle={isAllowed ? t(`report.reasonHint.${reason}`) : t('report.afterDelivery')}
                isSelected={form.values.reason === reason}
                isDisabled={!isAllowed}
                onPress={() => form.setFieldValue('reason', reason)}
              />
            );
          })}
        </View>
      </Field>
      <FormTextField
        name="description"
        label={t('report.description')}
        placeholder={t('report.descriptionPlaceholder')}
        multiline
      />
      <AttachmentField label={t('report.photos')} hint={t('report.photosHint')} group={photos} accepts="photos" />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  linesLink: { alignItems: 'flex-start', marginTop: -spacing.sm },
  reasons: { gap: spacing.sm },
});
