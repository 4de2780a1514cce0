import type { CategoryId } from '@dhuri/domain';
import type { TFunction } from 'i18next';
import type { ProductCriteria } from '../../../hooks/useProducts';
import type { Schema } from '../../../services/api/types';

interface FilterOption {
  label: string;
  count: number;
  isSelected: boolean;
  /** The criteria after the user presses this option. */
  toggledCriteria: ProductCriteria;
}

export interface FilterGroup {
  key: string;
  label: string;
  options: FilterOption[];
  clearedCriteria: ProductCriteria;
}

interface GroupSource<Value extends string> {
  key: string;
  label: string;
  facetValues: { value: Value; count: number }[];
  selectedValues: Value[];
  getOptionLabel?: (value: Value) => string;
  /** A single-choice filter keeps the last of `values`. */
  selectValues: (values: Value[]) => ProductCriteria;
}

/** A removed filter must equal an absent one, so that both share a cached result. */
function omitEmpty(values: string[]): string[] | undefined {
  return values.length > 0 ? values : undefined;
}

function createGroup<Value extends string>(source: GroupSource<Value>): FilterGroup {
  const { key, label, facetValues, selectedValues, selectValues, getOptionLabel = String } = source;
  // A selected value that no result has stays listed, so that it can be removed.
  const missingValues = selectedValues.filter((value) => !facetValues.some((facet) => facet.value === value));

  const options = [...facetValues, ...missingValues.map((value) => ({ value, count: 0 }))].map(({ value, count }) => {
    const isSelected = selectedValues.includes(value);
    const toggledValues = isSelected
      ? selectedValues.filter((selected) => selected !== value)
      : [...selectedValues, value];
    return { label: getOptionLabel(value), count, isSelected, toggledCriteria: selectValues(toggledValues) };
  });
  return { key, label, options, clearedCriteria: selectValues([]) };
}

/** A specification filter is the text `name:value`. */
function createSpecGroup(name: string, facetValues: Schema<'FacetValue'>[], criteria: ProductCriteria): FilterGroup {
  const prefix = `${name}:`;
  const specFilters = criteria.spec ?? [];
  const otherFilters = specFilters.filter((filter) => !filter.startsWith(prefix));
  return createGroup({
    key: prefix,
    label: name,
    facetValues,
    selectedValues: specFilters
      .filter((filter) => filter.startsWith(prefix))
      .map((filter) => filter.slice(prefix.length)),
    selectValues: (values) => ({
      ...criteria,
      spec: omitEmpty([...otherFilters, ...values.map((value) => prefix + value)]),
    }),
  });
}

interface FilterContext {
  criteria: ProductCriteria;
  facets: Schema<'ProductFacets'>;
  t: TFunction<'catalog'>;
  getCategoryName: (categoryId: CategoryId) => string;
}

export function hasSelection(group: FilterGroup): boolean {
  return group.options.some((option) => option.isSelected);
}

/** Lists the filters that offer a choice or are in use, the most specific first. */
export function listFilterGroups({ criteria, facets, t, getCategoryName }: FilterContext): FilterGroup[] {
  const specNames = new Set([
    ...facets.specs.map(({ name }) => name),
    ...(criteria.spec ?? []).map((filter) => filter.slice(0, filter.indexOf(':'))),
  ]);

  const groups = [
    ...[...specNames].map((name) =>
      createSpecGroup(name, facets.specs.find((spec) => spec.name === name)?.values ?? [], criteria),
    ),
    createGroup({
      key: 'productType',
      label: t('filters.productType'),
      facetValues: facets.productTypes,
      selectedValues: criteria.productType ? [criteria.productType] : [],
      selectValues: (values) => ({ ...criteria, productType: values.at(-1), spec: undefined }),
    }),
    createGroup({
      key: 'brand',
      label: t('filters.brand'),
      facetValues: facets.brands,
      selectedValues: criteria.brand ?? [],
      selectValues: (values) => ({ ...criteria, brand: omitEmpty(values) }),
    }),
    createGroup({
      key: 'category',
      label: t('filters.category'),
      facetValues: facets.categories,
      selectedValues: criteria.categoryId ? [criteria.categoryId] : [],
      getOptionLabel: getCategoryName,
      selectValues: (values) => ({ ...criteria, categoryId: values.at(-1), productType: undefined, spec: undefined }),
    }),
  ];
  return groups.filter((group) => group.options.length > 1 || hasSelection(group));
}
