import { MAX_LINE_COUNT } from '@dhuri/domain';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { Notice } from '../../../components/Notice';
import { createLineValues, isLineBlank, type RfqPrefill, type RfqValues } from './rfqForm';

interface PrefillChoiceProps {
  prefill: RfqPrefill;
  onAppended: () => void;
  onStartNew: () => void;
}

/** Shown when the form is opened with items while an unsent draft exists. The draft changes only by this choice. */
export function PrefillChoice({ prefill, onAppended, onStartNew }: PrefillChoiceProps): ReactElement {
  const { t } = useTranslation('rfqs');
  const { values, setValues } = useFormikContext<RfqValues>();
  const mergedLines = [...values.lines.filter((line) => !isLineBlank(line)), ...createLineValues(prefill.items)];
  const isWithinLimit = mergedLines.length <= MAX_LINE_COUNT;

  function appendItems(): void {
    void setValues({
      ...values,
      title: values.title || (prefill.title ?? ''),
      categoryId: values.categoryId || (prefill.categoryId ?? ''),
      lines: mergedLines,
    });
    onAppended();
  }

  return (
    <Group isPadded>
      <Notice
        tone="pending"
        title={t('create.draft.title')}
        message={
          isWithinLimit
            ? t('create.draft.question', { count: prefill.items.length, item: prefill.items[0]?.desc })
            : t('create.draft.tooManyItems', { max: MAX_LINE_COUNT })
        }
      />
      {isWithinLimit && <Button variant="tinted" label={t('create.draft.append')} onPress={appendItems} />}
      <Button variant="outline" label={t('create.draft.startNew')} onPress={onStartNew} />
    </Group>
  );
}
