import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Group } from '../../../components/Group';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionLabel } from '../../../components/SectionLabel';
import { spacing } from '../../../constants/theme';
import { useRecentSearches } from '../../../hooks/useRecentSearches';
import type { RouteProps } from '../../../navigation/types';
import { SearchInput } from '../SearchBox';
import { SearchSuggestions } from './SearchSuggestions';

const EXAMPLE_KEYS = ['size', 'code', 'tradeName', 'inches'] as const;

export function SearchScreen({ navigation, route }: RouteProps<'Search'>): ReactElement {
  const { t } = useTranslation('catalog');
  const [text, setText] = useState(route.params?.q ?? '');
  const { searches, addSearch, clearSearches } = useRecentSearches();
  const typedQuery = text.trim();

  function showResults(q: string, productType?: string): void {
    if (q === '') return;
    addSearch(q);
    navigation.replace('ProductResults', { q, productType });
  }

  return (
    <Screen
      header={
        <Header>
          <SearchInput text={text} onChangeText={setText} onSubmit={() => showResults(typedQuery)} />
        </Header>
      }
    >
      <ScrollContent keyboardDismissMode="on-drag">
        {typedQuery === '' ? (
          <>
            {searches.length > 0 && (
              <>
                <SectionLabel
                  title={t('search.recent')}
                  action={{ label: t('search.clearRecent'), onPress: clearSearches }}
                />
                <Group hasDividers>
                  {searches.map((q) => (
                    <ListRow key={q} icon="time-outline" title={q} onPress={() => showResults(q)} />
                  ))}
                </Group>
              </>
            )}
            <SectionLabel title={t('search.examplesTitle')} />
            <View style={styles.examples}>
              {EXAMPLE_KEYS.map((key) => (
                <Chip
                  key={key}
                  icon="search"
                  label={t(`search.examples.${key}`)}
                  onPress={() => showResults(t(`search.examples.${key}`))}
                />
              ))}
            </View>
          </>
        ) : (
          <SearchSuggestions
            q={typedQuery}
            onSearch={(productType) => showResults(typedQuery, productType)}
            onOpenProduct={() => addSearch(typedQuery)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingHorizontal: spacing.lg },
});
