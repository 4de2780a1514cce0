import { randomUUID } from 'node:crypto';

import { useEffect, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import type {
  CameraPreviewProps,
  DatePickerProps,
  DeviceServices,
  FileService,
  LocalFile,
  MapProps,
} from '../src/services/device/DeviceServices';

function FakeMap({ accessibilityLabel }: MapProps) {
  return <View accessible role="img" aria-label={accessibilityLabel} />;
}

/** Choose a date with `fireEvent.changeText(screen.getByTestId('date-picker'), '2027-01-20')`. */
function FakeDatePicker({ value, onChange }: DatePickerProps) {
  return <TextInput testID="date-picker" value={value} onChangeText={onChange} />;
}

function FakeCameraPreview({ ref, onReady }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri: 'camera://photo', name: 'photo.jpg' }) }));
  useEffect(() => void onReady(), [onReady]);
  return null;
}

function createFakeFiles(bytesByUri: Map<string, Uint8Array<ArrayBuffer>>) {
  const deleteByPrefix = async (prefix: string) =>
    [...bytesByUri.keys()].filter((uri) => uri.startsWith(prefix)).forEach((uri) => bytesByUri.delete(uri));

  return {
    storeUpload: async ({ id }, sourceUri) =>
      void bytesByUri.set(`uploads://${id}`, bytesByUri.get(sourceUri) ?? new Uint8Array(1)),
    getUploadUri: async ({ id }) => `uploads://${id}`,
    async sendUpload({ file, url, headers, signal }) {
      const body = new FormData();
      body.append('file', new Blob([bytesByUri.get(file.uri)!], { type: file.contentType }), file.name);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
    deleteUpload: ({ id }) => deleteByPrefix(`uploads://${id}`),
    deleteAllUploads: () => deleteByPrefix('uploads://'),
    createDownload({ id }) {
      const uri = `downloads://${id}`;
      return {
        append: (chunk) => bytesByUri.set(uri, new Uint8Array([...(bytesByUri.get(uri) ?? []), ...chunk])),
        getUri: () => uri,
      };
    },
    deleteAllDownloads: () => deleteByPrefix('downloads://'),
    shareFile: jest.fn<Promise<void>, Parameters<FileService['shareFile']>>(async () => undefined),
  } satisfies FileService;
}

/** An in-memory device. Passing the same one to a second render simulates a restart of the app. */
export function createFakeDevice() {
  const secrets = new Map<string, string>();
  const bytesByUri = new Map<string, Uint8Array<ArrayBuffer>>();
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const tapListeners = new Set<(url: string) => void>();
  let isConnected = true;

  const services = {
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isConnected);
        return () => void networkListeners.delete(listener);
      },
    },
    location: { getCurrentPosition: jest.fn().mockResolvedValue({ status: 'denied' }) },
    camera: { requestPermission: jest.fn().mockResolvedValue('granted'), Preview: FakeCameraPreview },
    pickers: { pickPhotos: jest.fn().mockResolvedValue([]), pickFiles: jest.fn().mockResolvedValue([]) },
    images: { compressImage: jest.fn(async (image) => ({ ...image, contentType: 'image/jpeg', sizeBytes: 1 })) },
    files: createFakeFiles(bytesByUri),
    paymentSheet: { open: jest.fn().mockResolvedValue(undefined) },
    push: {
      getPushToken: jest.fn().mockResolvedValue(null),
      unregister: jest.fn().mockResolvedValue(undefined),
      subscribeToTaps(listener) {
        tapListeners.add(listener);
        return () => void tapListeners.delete(listener);
      },
    },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined), readText: jest.fn().mockResolvedValue('') },
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    openSettings: jest.fn().mockResolvedValue(undefined),
    createUuid: randomUUID,
    getLanguageCode: jest.fn().mockReturnValue('en'),
    Map: FakeMap,
    DatePicker: FakeDatePicker,
    SheetTextInput: TextInput,
  } satisfies DeviceServices;

  return {
    ...services,
    bytesByUri,
    isConnected: () => isConnected,

    setConnected(value: boolean) {
      isConnected = value;
      networkListeners.forEach((listener) => listener(value));
    },

    tapNotification(url: string) {
      tapListeners.forEach((listener) => listener(url));
    },

    /** Returns a file for a picker to resolve with. */
    createFile(name: string, contentType: string, content: string | Uint8Array = 'content'): LocalFile {
      const bytes = new Uint8Array(Buffer.from(content));
      bytesByUri.set(`picked://${name}`, bytes);
      return { uri: `picked://${name}`, name, contentType, sizeBytes: bytes.length };
    },
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
