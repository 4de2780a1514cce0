import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupGap } from '../../components/Divider';
import { FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PendingFormScreen } from '../../components/form/PendingFormScreen';
import { SectionLabel } from '../../components/SectionLabel';
import { showToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { useAddresses, useSaveAddress, type Address } from '../../hooks/useAddresses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { RouteProps } from '../../navigation/types';
import { deliveryAddressSchema, toAddressInput, toAddressValues } from './addressForm';
import { LocationFields } from './LocationFields';

interface AddressFormProps {
  addressId: string | undefined;
  addresses: Address[];
  header: ReactElement;
}

function AddressForm({ addressId, addresses, header }: AddressFormProps): ReactElement {
  const { t } = useTranslation('addresses');
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage('addresses');
  const saveAddress = useSaveAddress(addressId);
  const isDefault = addressId !== undefined && addresses[0]?.id === addressId;

  const form = useFormik({
    initialValues: toAddressValues(addresses.find((address) => address.id === addressId)),
    validationSchema: deliveryAddressSchema,
    onSubmit: async (values, { setStatus }) => {
      try {
        await saveAddress.mutateAsync(toAddressInput(values));
        showToast({ message: t('form.saved') });
        if (navigation.isFocused()) navigation.goBack();
      } catch (error) {
        setStatus(getErrorMessage(error));
      }
    },
  });
  const { makeDefault } = form.values;

  return (
    <FormScreen
      form={form}
      isGrouped
      header={header}
      footer={<SubmitButton label={t('form.save')} />}
      offlineMessage={t('form.offline')}
    >
      <Group isPadded>
        <FormTextField
          name="label"
          label={t('form.label')}
          placeholder={t('form.labelExample')}
          autoCapitalize="sentences"
          returnKeyType="next"
        />
        <LocationFields />
      </Group>

      <SectionLabel title={t('form.contact')} />
      <Group isPadded>
        <FormTextField
          name="contactName"
          label={t('form.contactName')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
        />
        <FormTextField
          name="contactPhone"
          label={t('form.contactPhone')}
          hint={t('form.contactHint')}
          prefix="+91"
          inputMode="tel"
          autoComplete="tel"
          returnKeyType="done"
        />
      </Group>

      {!isDefault && (
        <>
          <GroupGap />
          <Group>
            <Touchable
              role="checkbox"
              aria-checked={makeDefault}
              feedback="highlight"
              onPress={() => form.setFieldValue('makeDefault', !makeDefault)}
            >
              <ListRow
                leading={
                  <Icon
                    name={makeDefault ? 'checkbox' : 'square-outline'}
                    color={makeDefault ? 'primary' : 'textSecondary'}
                  />
                }
                title={t('form.makeDefault')}
              />
            </Touchable>
          </Group>
        </>
      )}
    </FormScreen>
  );
}

export function AddressFormScreen({ route }: RouteProps<'AddressForm'>): ReactElement {
  const addressId = route.params?.addressId;
  const { t } = useTranslation('addresses');
  const query = useAddresses();
  const header = <Header title={t(addressId ? 'form.editTitle' : 'form.addTitle')} />;

  if (addressId && !query.data) return <PendingFormScreen query={query} header={header} />;
  return <AddressForm addressId={addressId} addresses={query.data ?? []} header={header} />;
}
