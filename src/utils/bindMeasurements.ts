const NO_BREAK_SPACE = '\u00A0';
/** A space after a number or ×, or a phrase that ends in a number. */
const UNBREAKABLE_TEXT = /[\d×] |(?: of|\bsize) (?=\d)/gi;

/** Keeps "150 × 20 mm", "4 Flute" and "Size 9" on one line when `text` wraps. For display only. */
export function bindMeasurements(text: string): string {
  return text.replace(UNBREAKABLE_TEXT, (match) => match.replaceAll(' ', NO_BREAK_SPACE));
}
