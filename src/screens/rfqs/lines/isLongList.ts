const MAX_SHORT_LIST_LENGTH = 5;

/** True when `itemCount` items would push the rest of a screen out of reach, so that it needs another layout. */
export function isLongList(itemCount: number): boolean {
  return itemCount > MAX_SHORT_LIST_LENGTH;
}
