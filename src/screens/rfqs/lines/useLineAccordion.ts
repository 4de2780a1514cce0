import { getIn, useFormikContext } from 'formik';
import { useCallback, useState } from 'react';

interface Expansion {
  expandedIndex: number | null;
  /** False for the initial line, and for a line that a failed submit expanded. */
  isExpandedByUser: boolean;
}

export interface LineAccordion extends Expansion {
  expandLine: (index: number | null) => void;
  /** False for every line until the form has been submitted. */
  isLineInvalid: (index: number) => boolean;
}

/** Keeps at most one line of the enclosing form's `lines` expanded. A failed submit expands the first invalid line. */
export function useLineAccordion(initialIndex: number | null): LineAccordion {
  const { errors, submitCount, isSubmitting } = useFormikContext();
  const [expansion, setExpansion] = useState<Expansion>({ expandedIndex: initialIndex, isExpandedByUser: false });
  const [handledSubmitCount, setHandledSubmitCount] = useState(submitCount);
  const lineErrors: unknown[] = getIn(errors, 'lines', []);

  // Runs during rendering, so that the line is expanded when the list looks for the first invalid field.
  if (submitCount !== handledSubmitCount && !isSubmitting) {
    setHandledSubmitCount(submitCount);
    const invalidIndex = lineErrors.findIndex(Boolean);
    if (invalidIndex >= 0) setExpansion({ expandedIndex: invalidIndex, isExpandedByUser: false });
  }

  return {
    ...expansion,
    expandLine: useCallback((expandedIndex) => setExpansion({ expandedIndex, isExpandedByUser: true }), []),
    isLineInvalid: (index) => submitCount > 0 && Boolean(lineErrors[index]),
  };
}
