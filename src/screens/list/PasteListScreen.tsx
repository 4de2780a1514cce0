import { MAX_LINE_COUNT, MAX_LIST_TEXT_LENGTH, splitPastedList } from '@dhuri/domain';
import { useFormik } from 'formik';
import i18next from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/confirmAction';
import { FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Header } from '../../components/Header';
import { showToast } from '../../components/toast';
import { spacing } from '../../constants/theme';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import type { RouteProps } from '../../navigation/types';
import { createFieldSchema } from '../../utils/fieldSchemas';
import { ListExamples } from './ListExamples';
import { useListDraft } from './useListDraft';

const INPUT_HEIGHT = 208;

const listSchema = object({
  text: createFieldSchema((text) => {
    const lineCount = splitPastedList(text).lines.length;
    if (lineCount === 0) return i18next.t('list:paste.empty');
    if (lineCount > MAX_LINE_COUNT) return i18next.t('list:paste.tooManyLines', { lineCount, max: MAX_LINE_COUNT });
    return text.length > MAX_LIST_TEXT_LENGTH ? i18next.t('list:paste.tooLong') : null;
  }),
});

export function PasteListScreen({ navigation }: RouteProps<'PasteList'>): ReactElement {
  const { t } = useTranslation('list');
  const { clipboard } = useDeviceServices();
  const { initialDraft = '', saveDraft } = useListDraft();
  const form = useFormik({
    initialValues: { text: initialDraft },
    validationSchema: listSchema,
    onSubmit: async ({ text }) => navigation.navigate('PasteListReview', { text }),
  });
  const { text } = form.values;
  const lineCount = splitPastedList(text).lines.length;

  useEffect(() => saveDraft(text), [saveDraft, text]);

  async function appendClipboardText(): Promise<void> {
    const copiedText = await clipboard.readText();
    if (copiedText.trim() === '') showToast({ message: t('paste.nothingCopied'), tone: 'info' });
    else await form.setFieldValue('text', text.trim() === '' ? copiedText : `${text.trimEnd()}\n${copiedText}`);
  }

  async function clearText(): Promise<void> {
    const question = { title: t('paste.clearTitle'), message: t('paste.clearMessage'), confirmLabel: t('paste.clear') };
    if (await confirmAction({ ...question, isDestructive: true })) form.resetForm({ values: { text: '' } });
  }

  return (
    <FormScreen
      form={form}
      isDraftSaved
      header={<Header title={t('paste.title')} />}
      offlineMessage={t('paste.offline')}
      footer={<SubmitButton label={lineCount > 0 ? t('paste.findCount', { count: lineCount }) : t('paste.find')} />}
    >
      <AppText color="textSecondary">{t('paste.intro')}</AppText>
      <FormTextField
        name="text"
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        multiline
        multilineHeight={INPUT_HEIGHT}
        autoCorrect={false}
        autoCapitalize="none"
      />
      <View style={styles.actions}>
        <Button
          variant="tinted"
          icon="clipboard-outline"
          label={t('paste.paste')}
          onPress={appendClipboardText}
          style={styles.paste}
        />
        {text !== '' && <Button variant="outline" label={t('paste.clear')} onPress={clearText} />}
      </View>
      <ListExamples />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  paste: { flex: 1 },
});
