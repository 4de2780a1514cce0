import { useState, type RefObject } from 'react';
import type { View } from 'react-native';

interface InvalidFields {
  /** The value for `InvalidFieldsContext`. */
  views: Set<View>;
  /** Resolves to the offset of the topmost invalid field inside the container. `views` must not be empty. */
  measureFirstTop: () => Promise<number>;
}

function measureTop(view: View, container: View | null): Promise<number> {
  return new Promise((resolve) => container && view.measureLayout(container, (_left, top) => resolve(top)));
}

/** Tracks the fields that show an error inside the view of `containerRef`. The result keeps its identity. */
export function useInvalidFields(containerRef: RefObject<View | null>): InvalidFields {
  const [invalidFields] = useState((): InvalidFields => {
    const views = new Set<View>();
    const measureFirstTop = async () =>
      Math.min(...(await Promise.all([...views].map((view) => measureTop(view, containerRef.current)))));
    return { views, measureFirstTop };
  });
  return invalidFields;
}
