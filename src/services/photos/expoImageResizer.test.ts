import { ImageManipulator } from 'expo-image-manipulator';

import { expoImageResizer } from './expoImageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** `width` and `height` are those after the library has applied the EXIF orientation. */
function mockImage(width: number, height: number) {
  const release = jest.fn();
  const context = {
    release,
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({
      width,
      height,
      release,
      saveAsync: async () => ({ uri: 'encoded.jpg' }),
    }),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context;
}

test.each([
  ['case 21: a portrait photo', 3024, 4032, { height: 2048 }],
  ['a landscape photo', 4032, 3024, { width: 2048 }],
])('%s is scaled by its upright long side', async (_, width, height, expectedSize) => {
  const { resize } = mockImage(width, height);
  await expoImageResizer.resizeImage('source.heic', 2048);
  expect(resize.mock.calls).toEqual([[expectedSize]]);
});

test('a small image is encoded again without being enlarged', async () => {
  const { resize } = mockImage(600, 800);
  expect(await expoImageResizer.resizeImage('source.png', 2048)).toBe('encoded.jpg');
  expect(resize).not.toHaveBeenCalled();
});

test('the context and both bitmaps are released', async () => {
  const { release } = mockImage(4032, 3024);
  await expoImageResizer.resizeImage('source.heic', 2048);
  expect(release).toHaveBeenCalledTimes(3);
});
