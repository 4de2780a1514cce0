import { getIn, useFormikContext } from 'formik';
import { useCallback, useState } from 'react';
import { useRevealedLines, type RevealedLines } from './useRevealedLines';

interface LineAccordion extends RevealedLines {
  expandedIndex: number | null;
  expandLine: (index: number | null) => void;
  /** False for every line until the form has been submitted. */
  isLineInvalid: (index: number) => boolean;
}

/** Keeps at most one line of the enclosing form's `lines` expanded. A failed submit expands the first invalid line. */
export function useLineAccordion(initialIndex: number | null): LineAccordion {
  const { values, errors, submitCount, isSubmitting } = useFormikContext<{ lines: object[] }>();
  const { revealThrough, ...revealedLines } = useRevealedLines(values.lines.length);
  const [expandedIndex, setExpandedIndex] = useState(initialIndex);
  const [handledSubmitCount, setHandledSubmitCount] = useState(submitCount);
  const lineErrors: unknown[] = getIn(errors, 'lines', []);

  const expandLine = useCallback(
    (index: number | null) => {
      setExpandedIndex(index);
      if (index !== null) revealThrough(index);
    },
    [revealThrough],
  );

  // Runs during rendering, so that the line's fields exist when the form screen looks for one to scroll to.
  if (submitCount !== handledSubmitCount && !isSubmitting) {
    setHandledSubmitCount(submitCount);
    if (lineErrors.some(Boolean)) expandLine(lineErrors.findIndex(Boolean));
  }

  const isLineInvalid = (index: number) => submitCount > 0 && Boolean(lineErrors[index]);
  return { ...revealedLines, revealThrough, expandedIndex, expandLine, isLineInvalid };
}
