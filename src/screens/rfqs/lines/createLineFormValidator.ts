import { yupToFormErrors, type FormikErrors } from 'formik';
import type { Schema } from 'yup';

function findErrors<Values>(schema: Schema, values: Values): FormikErrors<Values> | undefined {
  try {
    schema.validateSync(values, { abortEarly: false });
    return undefined;
  } catch (error) {
    return yupToFormErrors(error);
  }
}

/**
 * Returns formik's `validate` for a form with a `lines` array. Formik validates on each keystroke and keeps the
 * identity of unchanged lines, so each line object is validated once instead of 200 lines every time.
 */
export function createLineFormValidator<Values extends { lines: object[] }>(
  formSchema: Schema,
  lineSchema: Schema,
): (values: Values) => FormikErrors<Values> {
  const errorsByLine = new WeakMap<object, object | undefined>();

  function getLineErrors(line: object): object | undefined {
    if (!errorsByLine.has(line)) errorsByLine.set(line, findErrors(lineSchema, line));
    return errorsByLine.get(line);
  }

  return (values) => {
    const errors = findErrors(formSchema, values) ?? {};
    const lines = values.lines.map(getLineErrors);
    return lines.some(Boolean) ? { ...errors, lines } : errors;
  };
}
