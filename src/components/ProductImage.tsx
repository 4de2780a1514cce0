import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { useNetworkStatus } from '../context/NetworkContext';
import { useResolveApiUrl } from '../hooks/useApi';
import { Icon } from './Icon';

const PLACEHOLDER_ICON_SCALE = 0.42;

interface ProductImageProps {
  /** An image URL as the API returns it. Without one, or when it fails to load, a placeholder shows. */
  url: string | null | undefined;
  /** The side of the square. */
  size?: number;
  /** Describes the image. Omit it when the product's name is beside the image. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProductImage({ url, size = sizes.thumbnail, label, style }: ProductImageProps): ReactElement {
  const resolveApiUrl = useResolveApiUrl();
  const { isOffline } = useNetworkStatus();
  const [failure, setFailure] = useState<{ url: string; isOffline: boolean }>();
  // An image that failed offline loads again when the connection returns.
  const hasFailed = failure?.url === url && failure?.isOffline === isOffline;

  return (
    <View style={[styles.frame, { width: size, height: size }, style]}>
      {url && !hasFailed ? (
        <Image
          source={{ uri: resolveApiUrl(url) }}
          contentFit="contain"
          cachePolicy="memory-disk"
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          onError={() => setFailure({ url, isOffline })}
          style={styles.image}
        />
      ) : (
        <Icon name="cube-outline" color="inputBorder" size={size * PLACEHOLDER_ICON_SCALE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.imageFill,
  },
  image: { width: '92%', height: '92%' },
});
