import { useCallback, useState } from 'react';

const INITIAL_LINE_COUNT = 8;
const LINES_PER_STEP = 50;

export interface RevealedLines {
  revealedCount: number;
  hiddenCount: number;
  revealMore: () => void;
  revealThrough: (index: number) => void;
}

/** Limits how many of up to 200 lines are rendered, which also keeps the content under them within reach. */
export function useRevealedLines(lineCount: number): RevealedLines {
  const [limit, setLimit] = useState(INITIAL_LINE_COUNT);
  const revealedCount = Math.min(limit, lineCount);

  return {
    revealedCount,
    hiddenCount: lineCount - revealedCount,
    revealMore: () => setLimit(limit + LINES_PER_STEP),
    revealThrough: useCallback((index) => setLimit((currentLimit) => Math.max(currentLimit, index + 1)), []),
  };
}
