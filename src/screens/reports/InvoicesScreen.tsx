import { getFinancialYear, sumValues } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { LedgerSkeleton } from '../../components/LedgerSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../constants/theme';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useInvoiceMonths } from '../../hooks/useInvoices';
import type { Schema } from '../../services/api/types';
import { ExportFooter } from './ExportFooter';
import { MonthRow } from './MonthRow';
import { PeriodSummary, type PeriodTotals } from './PeriodSummary';

type InvoiceMonth = Schema<'InvoiceMonth'>;

function getYearOfMonth({ month }: InvoiceMonth): string {
  return getFinancialYear(`${month}-01`);
}

function sumMonths(months: InvoiceMonth[]): PeriodTotals {
  const sumField = (field: keyof PeriodTotals) => sumValues(months.map((month) => month[field]));
  return {
    invoiceCount: sumField('invoiceCount'),
    missingCount: sumField('missingCount'),
    totalPaise: sumField('totalPaise'),
    taxPaise: sumField('taxPaise'),
  };
}

export function InvoicesScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const openTab = useOpenTab();
  const query = useInvoiceMonths();
  const [selectedYear, setSelectedYear] = useState<string>();

  const years = [...new Set(query.data?.map(getYearOfMonth))];
  const financialYear = selectedYear ?? years[0];
  const months = query.data?.filter((month) => getYearOfMonth(month) === financialYear) ?? [];
  const totals = sumMonths(months);

  const yearChips = years.length > 1 && (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.years}
    >
      {years.map((year) => (
        <Chip
          key={year}
          role="radio"
          label={t('financialYear', { year })}
          isSelected={year === financialYear}
          onPress={() => setSelectedYear(year)}
        />
      ))}
    </ScrollView>
  );

  return (
    <Screen
      header={<Header title={t('title')} bottom={yearChips} />}
      footer={
        financialYear &&
        totals.invoiceCount > 0 && (
          <ExportFooter period={{ financialYear }} periodName={t('financialYear', { year: financialYear })} />
        )
      }
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryContent query={query} skeleton={<LedgerSkeleton />}>
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            {financialYear ? (
              <>
                <PeriodSummary periodName={t('financialYear', { year: financialYear })} totals={totals} />
                <SectionLabel title={t('byMonth')} />
                <Group hasDividers>
                  {months.map((month) => (
                    <MonthRow key={month.month} month={month} />
                  ))}
                </Group>
              </>
            ) : (
              <EmptyState
                image="bin"
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ label: t('empty.action'), onPress: () => openTab('Catalog') }}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  years: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs, gap: spacing.sm },
});
