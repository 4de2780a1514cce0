import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { RadioMark } from '../../components/RadioMark';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { OfferSummary } from './OfferSummary';
import type { LineEdit, ReviewLine } from './reviewLines';

const OTHER_DECISIONS = ['quote', 'skipped'] as const;

function OptionRow({
  isSelected,
  onPress,
  children,
}: {
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <Divider />
      <Touchable
        role="radio"
        aria-checked={isSelected}
        feedback="highlight"
        onPress={() => onPress()}
        style={styles.row}
      >
        {children}
        <RadioMark isSelected={isSelected} />
      </Touchable>
    </>
  );
}

/** The choices for one line: each matching product, a quote, or nothing. */
export function LineOptions({
  line,
  onChoose,
}: {
  line: ReviewLine;
  onChoose: (edit: LineEdit) => void;
}): ReactElement {
  const { t } = useTranslation('list');
  return (
    <View role="radiogroup">
      {line.source.options.map((product) => (
        <OptionRow
          key={product.id}
          isSelected={product.id === line.product?.id}
          onPress={() => onChoose({ productId: product.id, decision: undefined })}
        >
          <OfferSummary product={product} qty={line.qty} />
        </OptionRow>
      ))}
      {OTHER_DECISIONS.map((decision) => (
        <OptionRow key={decision} isSelected={line.status === decision} onPress={() => onChoose({ decision })}>
          <AppText variant="bodyMedium" style={styles.label}>
            {t(`options.decisions.${decision}`)}
          </AppText>
        </OptionRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flex: 1, paddingVertical: spacing.xs },
});
