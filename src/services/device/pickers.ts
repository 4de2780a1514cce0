import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { DeviceServices } from './DeviceServices';

export const pickers: DeviceServices['pickers'] = {
  async pickPhotos({ maxCount }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map((asset) => ({ uri: asset.uri, name: asset.fileName ?? 'photo.jpg' }));
  },

  async pickFiles({ contentTypes, allowsMultiple }) {
    const { assets } = await getDocumentAsync({ type: contentTypes, multiple: allowsMultiple });
    return (assets ?? []).map((asset) => ({
      uri: asset.uri,
      name: asset.name,
      contentType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: asset.size ?? new File(asset.uri).size,
    }));
  },
};
