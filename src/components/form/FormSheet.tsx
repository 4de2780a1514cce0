import { FormikProvider, useFormik, type FormikValues } from 'formik';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { AnyObjectSchema } from 'yup';
import { Sheet } from '../Sheet';

interface FormSheetProps<Values> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  initialValues: Values;
  validationSchema: AnyObjectSchema;
  /** The sheet closes when this resolves. When it rejects, the values stay and the error becomes the form's status. */
  onSubmit: (values: Values) => Promise<unknown>;
  getErrorMessage: (error: unknown) => string;
  /** The fields and the submit button. */
  children: ReactNode;
}

/** Holds the form's state inside the sheet's portal, so that typing does not pass through the screen. */
function SheetForm<Values extends FormikValues>({
  initialValues,
  validationSchema,
  onSubmit,
  onClose,
  onDirtyChange,
  getErrorMessage,
  children,
}: FormSheetProps<Values> & { onDirtyChange: (isDirty: boolean) => void }): ReactElement {
  const form = useFormik({
    initialValues,
    validationSchema,
    onSubmit: (values, { setStatus }) => onSubmit(values).then(onClose, (error) => setStatus(getErrorMessage(error))),
  });

  useEffect(() => onDirtyChange(form.dirty), [form.dirty, onDirtyChange]);

  return <FormikProvider value={form}>{children}</FormikProvider>;
}

/** A short form in a sheet, which asks before discarding edits. */
export function FormSheet<Values extends FormikValues>(props: FormSheetProps<Values>): ReactElement {
  const { isOpen, onClose, title, subtitle } = props;
  const [isDirty, setIsDirty] = useState(false);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} subtitle={subtitle} hasUnsavedText={isDirty}>
      <SheetForm {...props} onDirtyChange={setIsDirty} />
    </Sheet>
  );
}
