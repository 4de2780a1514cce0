import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../constants/theme';
import type { Schema } from '../../../services/api/types';

interface QueryNoticeProps {
  page: Schema<'ProductPage'>;
  onRequestQuote: () => void;
}

/** Says so when the results are for a corrected query, or leave some of its words out. */
export function QueryNotice({
  page: { correctedQuery, ignoredWords },
  onRequestQuote,
}: QueryNoticeProps): ReactElement | null {
  const { t } = useTranslation('catalog');
  if (correctedQuery === null && ignoredWords.length === 0) return null;

  const sentences = [
    ignoredWords.length > 0 && t('results.ignoredWords', { words: ignoredWords.join(' ') }),
    correctedQuery !== null && t('results.corrected', { q: correctedQuery }),
  ];
  return (
    <View style={styles.container}>
      <Notice
        isStacked
        message={sentences.filter(Boolean).join(' ')}
        action={ignoredWords.length > 0 ? { label: t('product.requestQuote'), onPress: onRequestQuote } : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
