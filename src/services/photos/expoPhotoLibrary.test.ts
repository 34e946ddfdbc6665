import { launchImageLibraryAsync } from 'expo-image-picker';

import { expoPhotoLibrary } from './expoPhotoLibrary';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const launchMock = launchImageLibraryAsync as jest.Mock;

test('a cancelled picker returns no photos', async () => {
  launchMock.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoPhotoLibrary.pickPhotos(5)).toEqual([]);
});

test.each([
  [5, true],
  [1, false],
])(
  'with room for %i photos, multiple selection is %s',
  async (selectionLimit, allowsMultipleSelection) => {
    launchMock.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///well.heic' }] });
    expect(await expoPhotoLibrary.pickPhotos(selectionLimit)).toEqual(['file:///well.heic']);
    expect(launchMock).toHaveBeenLastCalledWith({
      mediaTypes: 'images',
      selectionLimit,
      allowsMultipleSelection,
    });
  },
);
