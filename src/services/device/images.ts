import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalFile, LocalImage } from './DeviceServices';

// Large enough to read the dimensions on a photographed drawing.
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** Returns the URI of the JPEG file. */
export async function encodeScaledJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_EDGE_PIXELS) {
    context.resize(original.width >= original.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const scaled = await context.renderAsync();
  const { uri } = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A decoded photo holds about 50 MB of native memory, which the JavaScript garbage collector frees too late.
  [original, scaled, context].forEach((sharedObject) => sharedObject.release());
  return uri;
}

export function toJpegName(name: string): string {
  return `${name.replace(/\.[^.]+$/, '')}.jpg`;
}

export async function convertToJpeg(image: LocalImage): Promise<LocalFile> {
  const uri = await encodeScaledJpeg(image.uri);
  return { uri, name: toJpegName(image.name), contentType: 'image/jpeg', sizeBytes: new File(uri).size };
}
