import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { DeviceServices } from './DeviceServices';

// Large enough to read the dimensions on a photographed drawing.
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

const JPEG = { format: SaveFormat.JPEG, extension: 'jpg', contentType: 'image/jpeg' };
const PNG = { format: SaveFormat.PNG, extension: 'png', contentType: 'image/png' };

/** Returns the URI of the new file. */
async function encodeScaledImage(sourceUri: string, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_EDGE_PIXELS) {
    context.resize(original.width >= original.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const scaled = await context.renderAsync();
  const { uri } = await scaled.saveAsync({ format, compress: JPEG_QUALITY });

  // A decoded photo holds about 50 MB of native memory, which the JavaScript garbage collector frees too late.
  [original, scaled, context].forEach((sharedObject) => sharedObject.release());
  return uri;
}

export function createImageService(readSizeBytes: (uri: string) => Promise<number>): DeviceServices['images'] {
  return {
    async compressImage(image) {
      // JPEG turns transparency black, which would hide the black lines of an exported drawing.
      const { format, extension, contentType } = /\.png$/i.test(image.name) ? PNG : JPEG;
      const uri = await encodeScaledImage(image.uri, format);
      return {
        uri,
        name: `${image.name.replace(/\.[^.]+$/, '')}.${extension}`,
        contentType,
        sizeBytes: await readSizeBytes(uri),
      };
    },
  };
}
