import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenCart } from '../hooks/useAppNavigation';
import { useCart } from '../hooks/useCart';
import { IconButton } from './IconButton';

export function CartButton({ isOnBrand }: { isOnBrand?: boolean }): ReactElement {
  const { t } = useTranslation('cart');
  const openCart = useOpenCart();
  const count = useCart().data?.lineCount ?? 0;

  return (
    <IconButton
      icon="cart-outline"
      label={count === 0 ? t('button.empty') : t('button.filled', { count })}
      count={count}
      isOnBrand={isOnBrand}
      onPress={openCart}
    />
  );
}
