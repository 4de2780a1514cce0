import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Header } from '../../../components/Header';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { useProduct } from '../../../hooks/useProducts';
import type { RouteProps } from '../../../navigation/types';
import { ImageThumbnails } from './ImageThumbnails';
import { ZoomableImage } from './ZoomableImage';

export function ProductGalleryScreen({ route }: RouteProps<'ProductGallery'>): ReactElement {
  const { t } = useTranslation('catalog');
  const query = useProduct(route.params.productId);
  const [imageIndex, setImageIndex] = useState(route.params.imageIndex ?? 0);
  const images = query.data?.images ?? [];
  const position = t('gallery.position', { number: imageIndex + 1, total: images.length });

  function stepImage(step: number): void {
    setImageIndex((index) => Math.max(0, Math.min(index + step, images.length - 1)));
  }

  return (
    <Screen
      header={<Header title={query.data?.name} subtitle={query.data && position} />}
      footer={
        <>
          <ImageThumbnails
            images={images}
            selectedIndex={imageIndex}
            onSelect={setImageIndex}
            style={styles.thumbnails}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            {t('gallery.hint')}
          </AppText>
        </>
      }
    >
      <QueryContent query={query}>
        {(product) => (
          <ZoomableImage key={imageIndex} url={images[imageIndex]?.url} label={product.name} onSwipe={stepImage} />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnails: { justifyContent: 'center' },
});
