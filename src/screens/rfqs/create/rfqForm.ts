import {
  addDays,
  MAX_LINE_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_RFQ_OPEN_DAYS,
  MAX_RFQ_SPEC_LENGTH,
  parsePincode,
  parseWholeNumber,
  toIstDate,
  type CategoryId,
  type IsoDate,
  type Unit,
} from '@dhuri/domain';
import { object } from 'yup';
import { i18next } from '../../../i18n';
import type { StackParamList } from '../../../navigation/types';
import type { Schema } from '../../../services/api/types';
import {
  choiceSchema,
  createFieldSchema,
  createTextSchema,
  pincodeSchema,
  quantitySchema,
} from '../../../utils/fieldSchemas';

export type RfqPrefill = NonNullable<NonNullable<StackParamList['RfqCreate']>['prefill']>;

export interface RfqLineValues {
  desc: string;
  spec: string;
  qty: string;
  unit: Unit;
}

export interface RfqValues {
  title: string;
  categoryId: CategoryId | '';
  lines: RfqLineValues[];
  neededBy: IsoDate;
  pincode: string;
  /** Chosen only for a pin code that the table does not list. */
  stateCode: string;
}

export const BLANK_LINE: RfqLineValues = { desc: '', spec: '', qty: '', unit: 'piece' };

export function getNeededByRange(): { minimumDate: IsoDate; maximumDate: IsoDate } {
  const today = toIstDate(new Date());
  return { minimumDate: today, maximumDate: addDays(today, MAX_RFQ_OPEN_DAYS) };
}

export const rfqSchema = object({
  title: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  categoryId: choiceSchema,
  pincode: pincodeSchema,
  // The picker offers only valid dates, but a draft can outlive its date.
  neededBy: createFieldSchema((date) => {
    const { minimumDate, maximumDate } = getNeededByRange();
    return date >= minimumDate && date <= maximumDate ? null : i18next.t('rfqs:errors.needed_by_out_of_range');
  }),
});

export const rfqLineSchema = object({
  desc: createTextSchema({ maxLength: MAX_LINE_TEXT_LENGTH }),
  spec: createTextSchema({ maxLength: MAX_RFQ_SPEC_LENGTH, isOptional: true }),
  qty: quantitySchema,
});

export function createLineValues(items: RfqPrefill['items']): RfqLineValues[] {
  return items.map(({ desc, spec, qty, unit }) => ({ desc, spec, qty: String(qty), unit }));
}

export function createRfqValues(pincode: string, prefill?: RfqPrefill): RfqValues {
  return {
    title: prefill?.title ?? '',
    categoryId: prefill?.categoryId ?? '',
    lines: prefill?.items.length ? createLineValues(prefill.items) : [BLANK_LINE],
    neededBy: '',
    pincode,
    stateCode: '',
  };
}

export function isLineBlank({ desc, spec, qty }: RfqLineValues): boolean {
  return `${desc}${spec}${qty}`.trim() === '';
}

export function hasTypedText(values: RfqValues): boolean {
  return values.title.trim() !== '' || !values.lines.every(isLineBlank);
}

/** `values` must have passed validation. */
export function createRfqInput(values: RfqValues, attachmentIds: string[]): Schema<'RfqInput'> {
  return {
    title: values.title,
    categoryId: values.categoryId as CategoryId,
    items: values.lines.map((line) => ({ ...line, qty: Number(parseWholeNumber(line.qty)) })),
    attachmentIds,
    neededBy: values.neededBy,
    pincode: String(parsePincode(values.pincode)),
    stateCode: values.stateCode || undefined,
  };
}
