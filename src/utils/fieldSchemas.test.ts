import {
  createTextSchema,
  gstinSchema,
  phoneSchema,
  pincodeSchema,
  quantitySchema,
  rupeesSchema,
} from './fieldSchemas';

const nameSchema = createTextSchema({ maxLength: 5 });

test.each([
  ['+91 98765-43210', phoneSchema],
  ['110 001', pincodeSchema],
  ['GSTIN: 07zzzcz9999z1zl', gstinSchema],
  ['₹1,250.50', rupeesSchema],
  ['2,000', quantitySchema],
])('accepts %s as people type it', (text, schema) => {
  expect(schema.isValidSync(text)).toBe(true);
});

test.each([
  ['12345', 'Enter a 10-digit Indian mobile number.', phoneSchema],
  ['012345', 'A pin code has 6 digits and cannot start with 0.', pincodeSchema],
  ['07ZZZCZ9999Z1Z', 'A GSTIN has 15 characters.', gstinSchema],
  ['07ZZZCZ9999Z1ZA', 'This GSTIN has a typing mistake.', gstinSchema],
  ['12.345', 'Enter an amount in rupees', rupeesSchema],
  ['0', 'Enter an amount from ₹0.01', rupeesSchema],
  ['1.5', 'Enter a whole number from 1 to 10,00,000.', quantitySchema],
  ['   ', 'Fill this in.', nameSchema],
  ['Narela', 'Use at most 5 characters.', nameSchema],
])('rejects "%s" with "%s"', (text, message, schema) => {
  expect(() => schema.validateSync(text)).toThrow(message);
});

test('accepts an empty optional text', () => {
  expect(createTextSchema({ maxLength: 5, isOptional: true }).isValidSync(undefined)).toBe(true);
});
