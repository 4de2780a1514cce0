import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductImage } from '../../../components/ProductImage';
import { Touchable } from '../../../components/Touchable';
import { colors, spacing } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Schema } from '../../../services/api/types';
import { ImageThumbnails } from './ImageThumbnails';

export const HERO_HEIGHT = 208;

export function ProductHero({ product }: { product: Schema<'Product'> }): ReactElement {
  const { t } = useTranslation('catalog');
  const navigation = useAppNavigation();
  const [imageIndex, setImageIndex] = useState(0);
  const image = product.images[imageIndex];

  return (
    <View style={styles.hero}>
      <Touchable
        aria-label={t('gallery.open')}
        disabled={!image}
        onPress={() => navigation.navigate('ProductGallery', { productId: product.id, imageIndex })}
        style={styles.image}
      >
        <ProductImage url={image?.url} size={HERO_HEIGHT} />
      </Touchable>
      <ImageThumbnails
        images={product.images}
        selectedIndex={imageIndex}
        onSelect={setImageIndex}
        style={styles.thumbnails}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: colors.imageFill },
  image: { alignItems: 'center' },
  thumbnails: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
