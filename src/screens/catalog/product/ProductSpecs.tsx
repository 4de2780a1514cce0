import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Group } from '../../../components/Group';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { SectionLabel } from '../../../components/SectionLabel';
import type { Schema } from '../../../services/api/types';

const GRAMS_PER_KILOGRAM = 1000;

export function ProductSpecs({ product }: { product: Schema<'Product'> }): ReactElement {
  const { t } = useTranslation('catalog');
  const { weightGrams } = product;
  const weight = weightGrams < GRAMS_PER_KILOGRAM ? `${weightGrams} g` : `${weightGrams / GRAMS_PER_KILOGRAM} kg`;

  return (
    <>
      <SectionLabel title={t('specs.title')} />
      <Group hasDividers>
        {product.specs.map(({ name, value }) => (
          <KeyValueRow key={name} label={name} value={value} />
        ))}
        <KeyValueRow label={t('specs.weight')} value={weight} />
        <KeyValueRow label={t('specs.hsn')} value={product.hsn} />
        <KeyValueRow label={t('specs.gstRate')} value={`${product.gstRatePct}%`} />
        <KeyValueRow label={t('specs.origin')} value={product.countryOfOrigin} />
      </Group>
      {product.description !== '' && (
        <>
          <SectionLabel title={t('specs.about')} />
          <Group isPadded>
            <AppText>{product.description}</AppText>
          </Group>
        </>
      )}
    </>
  );
}
