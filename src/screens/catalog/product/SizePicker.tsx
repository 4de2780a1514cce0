import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { spacing } from '../../../constants/theme';
import type { Schema } from '../../../services/api/types';

interface SizePickerProps {
  sizes: NonNullable<Schema<'RelatedProducts'>['sizes']>;
  selectedId: string;
  onSelect: (productId: string) => void;
}

export function SizePicker({ sizes, selectedId, onSelect }: SizePickerProps): ReactElement {
  return (
    <View>
      <AppText variant="smallStrong">{sizes.specName}</AppText>
      <View role="radiogroup" aria-label={sizes.specName} style={styles.options}>
        {sizes.options.map(({ productId, value }) => (
          <Chip
            key={productId}
            role="radio"
            label={value}
            isSelected={productId === selectedId}
            onPress={() => onSelect(productId)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
