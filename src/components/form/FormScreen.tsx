import { FormikProvider, type FormikContextType } from 'formik';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { spacing } from '../../constants/theme';
import { useUnsavedTextGuard } from '../../hooks/useUnsavedTextGuard';
import { Screen, type ScreenProps } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { InvalidFieldsContext } from './Field';
import { useInvalidFields } from './useInvalidFields';

interface FormScreenProps<Values> extends ScreenProps {
  /** The result of `useFormik`. Its `onSubmit` must return a promise, which ends the submitting state. */
  form: FormikContextType<Values>;
  /** Removes the gutter and uses the page colour, for a form made of groups. */
  isGrouped?: boolean;
  /** Set when the values are saved as a draft, so that leaving needs no confirmation. */
  isDraftSaved?: boolean;
}

/** A scrolling form that reveals its first invalid field after a submit, and asks before discarding edits. */
export function FormScreen<Values>({
  form,
  isGrouped = false,
  isDraftSaved = false,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const invalidFields = useInvalidFields(contentRef);

  useUnsavedTextGuard(form.dirty && !form.isSubmitting && !isDraftSaved);

  useEffect(() => {
    if (form.submitCount === 0 || form.isSubmitting || invalidFields.views.size === 0) return;
    void invalidFields
      .measureFirstTop()
      .then((top) => scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing.lg) }));
  }, [form.submitCount, form.isSubmitting, invalidFields]);

  return (
    <FormikProvider value={form}>
      <Screen background={isGrouped ? 'page' : 'surface'} {...screenProps}>
        <ScrollContent ref={scrollRef}>
          <View ref={contentRef} collapsable={false} style={!isGrouped && styles.padded}>
            <InvalidFieldsContext value={invalidFields.views}>{children}</InvalidFieldsContext>
          </View>
        </ScrollContent>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  padded: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.lg, gap: spacing.lg },
});
