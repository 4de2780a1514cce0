import type { ComponentType, Ref } from 'react';
import type { StyleProp, TextInput, TextInputProps, ViewStyle } from 'react-native';

/** `blocked` means that the system no longer prompts, so only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

interface Coordinates {
  latitude: number;
  longitude: number;
}

/** `unavailable` means that the permission is granted but location is off or no fix arrived in time. */
export type PositionResult =
  { status: 'granted'; coordinates: Coordinates } | { status: 'denied' | 'blocked' | 'unavailable' };

export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  sizeBytes: number;
}

export interface LocalImage {
  uri: string;
  name: string;
}

/** Identifies a file in app storage. The absolute URI is never persisted, because an iOS update changes it. */
export interface StoredFileKey {
  id: string;
  name: string;
}

export interface FileUploadRequest {
  file: LocalFile;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export type DownloadedFile = Omit<LocalFile, 'sizeBytes'>;

interface DownloadWriter {
  append(chunk: Uint8Array<ArrayBuffer>): void;
  /** Call after the last chunk. */
  getUri(): string;
}

export interface FileService {
  /** Copies the file at `sourceUri` to storage that survives a restart. */
  storeUpload(key: StoredFileKey, sourceUri: string): Promise<void>;
  getUploadUri(key: StoredFileKey): Promise<string>;
  /** Posts the file as the multipart field `file`. Resolves for every HTTP status. */
  sendUpload(request: FileUploadRequest): Promise<{ status: number; body: string }>;
  deleteUpload(key: StoredFileKey): Promise<void>;
  deleteAllUploads(): Promise<void>;
  createDownload(key: StoredFileKey, contentType: string): DownloadWriter;
  deleteAllDownloads(): Promise<void>;
  /** Opens the system share sheet, which also offers viewing and saving. */
  shareFile(file: DownloadedFile): Promise<void>;
}

export interface PushService {
  /** Asks for the notification permission. Returns null if it is refused or the build has no push configuration. */
  getPushToken(): Promise<string | null>;
  /** Invalidates the token and dismisses the delivered notifications. */
  unregister(): Promise<void>;
  /** Calls `listener` with the `dhuri://` link of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

export interface MapProps {
  coordinates: Coordinates;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The picker is shown while it is mounted: a dialog on Android, an inline calendar on iOS. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel: string;
  onChange: (date: string) => void;
  onDismiss: () => void;
}

export interface CameraHandle {
  takePhoto(): Promise<LocalImage>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Everything that the app needs from native modules. The entry point hands an implementation to `App`. */
export interface DeviceServices {
  secureStore: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
  };
  network: {
    /** Calls `listener` with the current state and on each change. */
    subscribe(listener: (isConnected: boolean) => void): () => void;
  };
  location: {
    /** Asks for the permission first, if needed. Never rejects. */
    getCurrentPosition(): Promise<PositionResult>;
  };
  camera: {
    requestPermission(): Promise<PermissionStatus>;
    Preview: ComponentType<CameraPreviewProps>;
  };
  /** The system pickers need no permission. A cancelled picker returns no files. */
  pickers: {
    pickPhotos(options: { maxCount: number }): Promise<LocalImage[]>;
    pickFiles(options: { contentTypes: string[]; allowsMultiple: boolean }): Promise<LocalFile[]>;
  };
  images: {
    /** Scales the image down for upload and drops its metadata. A PNG stays a PNG; any other format becomes JPEG. */
    compressImage(image: LocalImage): Promise<LocalFile>;
  };
  files: FileService;
  paymentSheet: {
    /** Resolves when the sheet closes. Only the server knows the outcome of the payment. */
    open(paymentUrl: string): Promise<void>;
  };
  push: PushService;
  haptics: {
    playSelection(): void;
    playSuccess(): void;
    playError(): void;
  };
  clipboard: {
    copyText(text: string): Promise<void>;
    readText(): Promise<string>;
  };
  crashReporter: CrashReporter;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  createUuid(): string;
  /** The language of the device, such as `hi`. */
  getLanguageCode(): string | null;
  /** Renders nothing when the build has no Maps key or the map fails to load. */
  Map: ComponentType<MapProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** The text input to use inside a bottom sheet. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}
