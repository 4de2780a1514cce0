import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useOpenCart } from '../../hooks/useAppNavigation';
import { useAddCartLines, useSetCartLines } from '../../hooks/useCart';
import type { Schema } from '../../services/api/types';
import type { CartEdit, CartRefusal } from '../../services/offline/cartQueue';

interface ProductLine {
  product: Schema<'ProductSummary'>;
  qty: number;
}

interface CartActions {
  /** Sets the line's quantity and confirms with a toast, which by default has an action that opens the cart. */
  addToCart: (line: ProductLine, options?: { hasCartAction: boolean }) => Promise<void>;
  /** Sets the line's quantity, and shows a toast only if the server refuses it. */
  setCartQuantity: (line: ProductLine) => Promise<void>;
  /** Adds to the quantities that the cart already has. The Cart screen reports any refusal. */
  addOnTopOfCart: (lines: ProductLine[]) => void;
}

export function toCartEdit({ product: { id, name, thumbnailUrl, unit, priceTiers }, qty }: ProductLine): CartEdit {
  return { productId: id, qty, product: { name, thumbnailUrl, unit, priceTiers } };
}

export function useCartActions(): CartActions {
  const { t } = useTranslation(['catalog', 'cart', 'common']);
  const openCart = useOpenCart();
  const setCartLines = useSetCartLines();
  const addCartLines = useAddCartLines();

  function showRefusal({ code, availableQty }: CartRefusal): void {
    const message =
      availableQty > 0
        ? t('stock.only', { count: availableQty })
        : t(`cart:errors.${code}`, { defaultValue: t('common:errors.unknown') });
    showToast({ tone: 'danger', message });
  }

  return {
    async addToCart(line, { hasCartAction } = { hasCartAction: true }) {
      const {
        refusals: [refusal],
        isPending,
      } = await setCartLines([toCartEdit(line)]);
      if (refusal) return showRefusal(refusal);
      showToast({
        message: isPending ? t('cart.addedOffline') : t('cart.added'),
        action: hasCartAction ? { label: t('cart.view'), onPress: openCart } : undefined,
      });
    },

    async setCartQuantity(line) {
      const {
        refusals: [refusal],
      } = await setCartLines([toCartEdit(line)]);
      if (refusal) showRefusal(refusal);
    },

    addOnTopOfCart: (lines) => void addCartLines(lines.map(toCartEdit)),
  };
}
