import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ProductImage } from '../../../components/ProductImage';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import type { Schema } from '../../../services/api/types';

interface ImageThumbnailsProps {
  images: Schema<'Product'>['images'];
  selectedIndex: number;
  onSelect: (index: number) => void;
  style: StyleProp<ViewStyle>;
}

export function ImageThumbnails({ images, selectedIndex, onSelect, style }: ImageThumbnailsProps): ReactElement | null {
  const { t } = useTranslation('catalog');
  if (images.length < 2) return null;

  return (
    <View role="tablist" style={[styles.row, style]}>
      {images.map(({ thumbnailUrl }, index) => (
        <Touchable
          key={index}
          role="tab"
          aria-selected={index === selectedIndex}
          aria-label={t('gallery.position', { number: index + 1, total: images.length })}
          onPress={() => onSelect(index)}
          style={[styles.frame, index === selectedIndex && styles.selectedFrame]}
        >
          <ProductImage url={thumbnailUrl} size={sizes.touchTarget - 2 * sizes.borderSelected} style={styles.image} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  frame: {
    borderWidth: sizes.borderSelected,
    borderColor: colors.hairline,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedFrame: { borderColor: colors.primary },
  image: { backgroundColor: colors.surface },
});
