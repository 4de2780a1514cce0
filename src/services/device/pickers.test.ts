import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickers } from './pickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 2000 })) }));

const FILE_OPTIONS = { contentTypes: ['*/*'], allowsMultiple: true };

test('a cancelled picker returns no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickFiles(FILE_OPTIONS)).toEqual([]);
  expect(await pickers.pickPhotos({ maxCount: 5 })).toEqual([]);
});

test('reads the size from disk when the provider reports no size or type', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a', name: 'shaft.step' }] });

  expect(await pickers.pickFiles(FILE_OPTIONS)).toEqual([
    { uri: 'file:///a', name: 'shaft.step', contentType: 'application/octet-stream', sizeBytes: 2000 },
  ]);
});
