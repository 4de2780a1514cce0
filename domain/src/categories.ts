export const CATEGORY_IDS = [
  'cutting-tools',
  'power-hand-tools',
  'safety',
  'abrasives-adhesives',
  'facility-furniture',
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];
