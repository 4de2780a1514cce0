import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import type { FileKind } from '../../utils/files';
import { Icon, type IconName } from '../Icon';

const KIND_ICONS: Record<FileKind, IconName> = {
  image: 'image-outline',
  pdf: 'document-text-outline',
  drawing: 'shapes-outline',
};

interface FileThumbnailProps {
  kind: FileKind;
  /** The local file. An image without one shows its icon. */
  uri?: string;
  size?: number;
}

export function FileThumbnail({ kind, uri, size = sizes.thumbnail }: FileThumbnailProps): ReactElement {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {kind === 'image' && uri !== undefined ? (
        <Image source={uri} cachePolicy="memory" accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={KIND_ICONS[kind]} color="primary" />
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
    backgroundColor: colors.primaryTint,
  },
});
