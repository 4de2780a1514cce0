import { ImageManipulator } from 'expo-image-manipulator';

import { createImageService } from './images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const { compressImage } = createImageService(async () => 2000);

function mockImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async ({ format }) => ({ uri: `file:///cache/out.${format}` }),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

test.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [800, 600, []],
])('a %i × %i photo is resized with %j', async (width, height, expectedCalls) => {
  const context = mockImage(width, height);

  await compressImage({ uri: 'file:///photo', name: 'photo.jpg' });

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a HEIC photo becomes a JPEG file with a matching name', async () => {
  mockImage(800, 600);

  expect(await compressImage({ uri: 'file:///photo', name: 'M10 x 1.5.HEIC' })).toEqual({
    uri: 'file:///cache/out.jpeg',
    name: 'M10 x 1.5.jpg',
    contentType: 'image/jpeg',
    sizeBytes: 2000,
  });
});

test('a PNG stays a PNG, so a transparent drawing does not turn black', async () => {
  mockImage(800, 600);

  expect(await compressImage({ uri: 'file:///drawing', name: 'shaft.PNG' })).toMatchObject({
    uri: 'file:///cache/out.png',
    name: 'shaft.png',
    contentType: 'image/png',
  });
});
