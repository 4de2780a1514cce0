import type { ReactElement } from 'react';
import { LineSummary, type OrderLine } from '../../components/shipment/LineSummary';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** A line from a quote has no product to open. */
export function ProductLine({ line }: { line: OrderLine }): ReactElement {
  const navigation = useAppNavigation();
  const { productId } = line;
  if (productId === null) return <LineSummary line={line} />;
  return (
    <Touchable onPress={() => navigation.navigate('Product', { productId })}>
      <LineSummary line={line} />
    </Touchable>
  );
}
