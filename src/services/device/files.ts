import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService, StoredFileKey } from './DeviceServices';

// 80 characters of three UTF-8 bytes each stay under the file system's limit of 255 bytes.
const MAX_FILE_NAME_LENGTH = 80;

// The system may empty the cache directory at any time, so unsent files go in the document directory.
const getUploadDirectory = (): Directory => new Directory(Paths.document, 'uploads');
const getDownloadDirectory = (): Directory => new Directory(Paths.cache, 'downloads');

/** Keeps the end of a long name, where the extension is. */
function toSafeFileName(name: string): string {
  return Array.from(name.replace(/[\\/:*?"<>|#%[\]\r\n]/g, '-'))
    .slice(-MAX_FILE_NAME_LENGTH)
    .join('');
}

// Each file has its own directory, because uploading and sharing both take the name from the path.
function getFile(root: Directory, key: StoredFileKey): File {
  return new File(root, key.id, toSafeFileName(key.name));
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export const files: FileService = {
  async storeUpload(key, sourceUri) {
    const file = getFile(getUploadDirectory(), key);
    createParentDirectory(file);
    await new File(sourceUri).copy(file, { overwrite: true });
  },

  getUploadUri: async (key) => getFile(getUploadDirectory(), key).uri,

  sendUpload: ({ file, url, headers, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.contentType,
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  deleteUpload: async (key) => deleteDirectory(new Directory(getUploadDirectory(), key.id)),

  async deleteAllUploads() {
    deleteDirectory(getUploadDirectory());
    // The camera, the pickers and the image converter leave their copies in these cache directories.
    for (const name of ['Camera', 'ImagePicker', 'DocumentPicker', 'ImageManipulator']) {
      deleteDirectory(new Directory(Paths.cache, name));
    }
  },

  createDownload(key) {
    const file = getFile(getDownloadDirectory(), key);
    createParentDirectory(file);
    file.create({ overwrite: true });
    return { append: (chunk) => file.write(chunk, { append: true }), getUri: () => file.uri };
  },

  deleteAllDownloads: async () => deleteDirectory(getDownloadDirectory()),

  shareFile: (file) => shareAsync(file.uri, { mimeType: file.contentType, dialogTitle: file.name }),
};
