const LEGAL_SUFFIX = /[\s,]+((pvt\.?|private|\(p\))\s*)?(ltd\.?|limited|llp)$/i;

/** Returns `legalName` without its legal form, for rows where width is short. */
export function getTradeName(legalName: string): string {
  return legalName.replace(LEGAL_SUFFIX, '');
}
