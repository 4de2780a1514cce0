import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { ProductImage } from '../../components/ProductImage';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import type { Schema } from '../../services/api/types';

interface ProductLinkRowProps {
  product: Schema<'ProductSummary'>;
  title: string;
  subtitle: string;
  onOpen?: () => void;
}

/** A compact row that opens a product. */
export function ProductLinkRow({ product, title, subtitle, onOpen }: ProductLinkRowProps): ReactElement {
  const openProduct = useOpenProduct();

  function handlePress(): void {
    onOpen?.();
    openProduct(product.id);
  }

  return (
    <ListRow
      leading={<ProductImage url={product.thumbnailUrl} />}
      title={title}
      subtitle={subtitle}
      onPress={handlePress}
    />
  );
}
