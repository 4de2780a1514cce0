import { MAX_PO_NUMBER_LENGTH } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useMe } from '../../hooks/useMe';

interface BillingRowProps {
  poNumber: string;
  onChangePoNumber: (poNumber: string) => void;
}

/** Reports every valid edit, so that closing the sheet in any way keeps what was typed. */
function PoNumberForm({ poNumber, onChangePoNumber, onDone }: BillingRowProps & { onDone: () => void }): ReactElement {
  const { t } = useTranslation(['cart', 'common']);
  const [text, setText] = useState(poNumber);
  const isTooLong = (value: string): boolean => value.trim().length > MAX_PO_NUMBER_LENGTH;

  function changeText(value: string): void {
    setText(value);
    if (!isTooLong(value)) onChangePoNumber(value.trim());
  }

  return (
    <>
      <TextField
        label={t('checkout.poNumber')}
        hint={t('checkout.poHint')}
        error={isTooLong(text) ? t('common:validation.tooLong', { max: MAX_PO_NUMBER_LENGTH }) : undefined}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={isTooLong(text) ? undefined : onDone}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label={t('common:actions.save')} isDisabled={isTooLong(text)} onPress={onDone} />
    </>
  );
}

/** Shows the company that the invoices will name, and takes the PO number. */
export function BillingRow(props: BillingRowProps): ReactElement {
  const { t } = useTranslation(['cart', 'common']);
  const company = useMe().data?.company;
  const [isEditing, setIsEditing] = useState(false);
  const { poNumber } = props;
  const details = [
    company && t('checkout.gstin', { gstin: company.gstin }),
    poNumber && t('checkout.poValue', { poNumber }),
  ];

  return (
    <View>
      <ListRow
        icon="receipt-outline"
        title={company?.legalName ?? t('checkout.poSheetTitle')}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <AppText variant="smallStrong" color="primary">
            {t(poNumber ? 'common:actions.change' : 'checkout.addPo')}
          </AppText>
        }
        onPress={() => setIsEditing(true)}
      />
      <Sheet isOpen={isEditing} onClose={() => setIsEditing(false)} title={t('checkout.poSheetTitle')}>
        <PoNumberForm {...props} onDone={() => setIsEditing(false)} />
      </Sheet>
    </View>
  );
}
