import { MAX_NAME_LENGTH, parsePhone } from '@dhuri/domain';
import { object } from 'yup';
import { addressFieldSchemas, type AddressValues } from '../../components/form/AddressFields';
import type { Address } from '../../hooks/useAddresses';
import { i18next } from '../../i18n';
import type { Schema } from '../../services/api/types';
import { choiceSchema, createFieldSchema, createTextSchema } from '../../utils/fieldSchemas';

export interface DeliveryAddressValues extends AddressValues {
  label: string;
  stateCode: string;
  contactName: string;
  contactPhone: string;
  makeDefault: boolean;
}

const COUNTRY_CODE = /^\+91/;

export const deliveryAddressSchema = object({
  ...addressFieldSchemas,
  label: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  stateCode: choiceSchema,
  contactName: createTextSchema({ maxLength: MAX_NAME_LENGTH, isOptional: true }),
  contactPhone: createFieldSchema((text) =>
    text.trim() === '' || parsePhone(text) ? null : i18next.t('validation.phone'),
  ),
});

export function toAddressValues(address: Address | undefined): DeliveryAddressValues {
  return {
    label: address?.label ?? '',
    line1: address?.line1 ?? '',
    pincode: address?.pincode ?? '',
    city: address?.city ?? '',
    stateCode: address?.stateCode ?? '',
    contactName: address?.contactName ?? '',
    contactPhone: address?.contactPhone?.replace(COUNTRY_CODE, '') ?? '',
    makeDefault: false,
  };
}

export function toAddressInput(values: DeliveryAddressValues): Schema<'AddressInput'> {
  return { ...values, contactName: values.contactName.trim() || null, contactPhone: parsePhone(values.contactPhone) };
}
