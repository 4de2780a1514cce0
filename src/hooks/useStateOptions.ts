import { STATE_CODES } from '@dhuri/domain';
import { useFormatters } from './useFormatters';

/** The states and union territories for a select field, sorted by name in the current language. */
export function useStateOptions(): { value: string; label: string }[] {
  const { getStateName } = useFormatters();
  const options = STATE_CODES.map((value) => ({ value, label: getStateName(value) }));
  return options.sort((left, right) => (left.label < right.label ? -1 : 1));
}
