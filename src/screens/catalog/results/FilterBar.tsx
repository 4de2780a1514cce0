import { formatRupees } from '@dhuri/domain';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ProductCriteria } from '../../../hooks/useProducts';
import type { Schema } from '../../../services/api/types';
import { FilterForm } from './FilterForm';
import { hasSelection, listFilterGroups, type FilterGroup } from './filterGroups';

const ALL_GROUPS_KEY = 'all';
/** The section that the screen opened with is named in the search box, and needs no chip. */
const SECTION_GROUP_KEYS = ['category', 'productType'];

interface FilterBarProps {
  criteria: ProductCriteria;
  initialCriteria: ProductCriteria;
  facets: Schema<'ProductFacets'>;
  /** Undefined while the count is unknown. */
  resultCountText: string | undefined;
  onChange: (criteria: ProductCriteria) => void;
}

function describeSelection(group: FilterGroup): string {
  const labels = group.options.filter((option) => option.isSelected).map((option) => option.label);
  return `${group.label}: ${labels.join(', ')}`;
}

function describePriceRange({ minPricePaise, maxPricePaise }: ProductCriteria, t: TFunction<'catalog'>): string | null {
  if (maxPricePaise !== undefined) return `${formatRupees(minPricePaise ?? 0)}–${formatRupees(maxPricePaise)}`;
  return minPricePaise === undefined ? null : t('filters.priceFrom', { price: formatRupees(minPricePaise) });
}

export function FilterBar({
  criteria,
  initialCriteria,
  facets,
  resultCountText,
  onChange,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation('catalog');
  const { getCategoryName } = useFormatters();
  const [sheet, setSheet] = useState({ isOpen: false, groupKey: ALL_GROUPS_KEY });

  const groups = listFilterGroups({ criteria, facets, t, getCategoryName });
  const isInitialSection =
    criteria.categoryId === initialCriteria.categoryId && criteria.productType === initialCriteria.productType;
  const isNamedInSearchBox = (group: FilterGroup): boolean =>
    !criteria.q && isInitialSection && SECTION_GROUP_KEYS.includes(group.key);
  const sheetGroup = groups.find((group) => group.key === sheet.groupKey);
  const priceRange = describePriceRange(criteria, t);

  const openSheet = (groupKey: string): void => setSheet({ isOpen: true, groupKey });
  const closeSheet = (): void => setSheet((current) => ({ ...current, isOpen: false }));
  const renderRemovableChip = (label: string, clearedCriteria: ProductCriteria): ReactElement => (
    <Chip
      key={label}
      isSelected
      label={label}
      aria-label={t('filters.remove', { label })}
      trailingIcon="close"
      onPress={() => onChange(clearedCriteria)}
    />
  );

  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        <Chip icon="options-outline" label={t('filters.title')} onPress={() => openSheet(ALL_GROUPS_KEY)} />
        {groups
          .filter((group) => hasSelection(group) && !isNamedInSearchBox(group))
          .map((group) => renderRemovableChip(describeSelection(group), group.clearedCriteria))}
        {priceRange !== null &&
          renderRemovableChip(priceRange, { ...criteria, minPricePaise: undefined, maxPricePaise: undefined })}
        {groups
          .filter((group) => !hasSelection(group))
          .map((group) => (
            <Chip
              key={group.key}
              label={group.label}
              trailingIcon="chevron-down"
              onPress={() => openSheet(group.key)}
            />
          ))}
      </ScrollView>
      <Sheet isOpen={sheet.isOpen} onClose={closeSheet} title={sheetGroup?.label ?? t('filters.title')}>
        <FilterForm
          criteria={criteria}
          groups={sheetGroup ? [sheetGroup] : groups}
          isSingleGroup={sheetGroup !== undefined}
          clearedCriteria={sheetGroup?.clearedCriteria ?? { ...initialCriteria, sort: criteria.sort }}
          resultCountText={resultCountText}
          onChange={onChange}
          onDone={closeSheet}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
