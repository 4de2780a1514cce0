import { useEffect, useState } from 'react';

/** Saves `values` after each edit. A form that is only opened leaves no draft. */
export function useDraftAutosave<Values>(values: Values, saveDraft: (values: Values) => void): void {
  const [uneditedValues] = useState(values);

  useEffect(() => {
    if (values !== uneditedValues) saveDraft(values);
  }, [values, uneditedValues, saveDraft]);
}
