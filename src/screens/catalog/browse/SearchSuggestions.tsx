import { formatRupees, getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { useSearchSuggestions } from '../../../hooks/useProducts';
import { bindMeasurements } from '../../../utils/bindMeasurements';
import { ProductLinkRow } from '../ProductLinkRow';
import { getProductTitle } from '../productText';

const TYPING_DELAY_MS = 200;

interface SearchSuggestionsProps {
  q: string;
  onSearch: (productType?: string) => void;
  onOpenProduct: () => void;
}

/** The first row runs the search, so the screen works while suggestions load, fail or are unavailable offline. */
export function SearchSuggestions({ q, onSearch, onOpenProduct }: SearchSuggestionsProps): ReactElement {
  const { t } = useTranslation('catalog');
  const [settledQuery] = useDebounce(q, TYPING_DELAY_MS);
  const { productTypes = [], products = [] } = useSearchSuggestions(settledQuery).data ?? {};

  return (
    <>
      <Group hasDividers>
        <ListRow icon="search" title={t('search.searchFor', { q })} onPress={onSearch} />
        {productTypes.map(({ value, count }) => (
          <ListRow
            key={value}
            icon="grid-outline"
            title={t('search.inProductType', { productType: value })}
            value={String(count)}
            onPress={() => onSearch(value)}
          />
        ))}
      </Group>
      {products.length > 0 && (
        <>
          <SectionLabel title={t('search.products')} />
          <Group hasDividers>
            {products.map((product) => (
              <ProductLinkRow
                key={product.id}
                product={product}
                title={bindMeasurements(getProductTitle(product))}
                subtitle={`${formatRupees(product.unitPaise)} · ${getTradeName(product.seller.name)}`}
                onOpen={onOpenProduct}
              />
            ))}
          </Group>
        </>
      )}
    </>
  );
}
