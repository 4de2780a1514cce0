import type { Unit } from '@dhuri/domain';
import { useFormatters } from '../../../hooks/useFormatters';

/** Returns a function that describes an item as "50 pieces · Straight shank". A null `qty` is left out. */
export function useDescribeItem(): (item: { qty: number | null; unit: Unit; spec: string }) => string {
  const { formatQuantity } = useFormatters();
  return ({ qty, unit, spec }) => [qty && formatQuantity(qty, unit), spec.trim()].filter(Boolean).join(' · ');
}
