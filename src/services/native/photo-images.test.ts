import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickFromLibrary, resizeImage } from './photo-images';

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { renderAsync: async () => mockImage, resize: jest.fn(), release: jest.fn() };

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockImage.saveAsync.mockResolvedValue({ uri: 'file:///resized.jpg' });
});

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1600, 1200, []],
])('resizeImage of %d x %d resizes with %j', async (width, height, expectedCalls) => {
  Object.assign(mockImage, { width, height });

  await resizeImage('file:///original.heic');

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

test('pickFromLibrary returns JPEG copies', async () => {
  const assets = [{ uri: 'file:///original.heic', width: 4000, height: 3000 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await pickFromLibrary(3)).toEqual(['file:///resized.jpg']);
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('pickFromLibrary returns no image when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFromLibrary(3)).toEqual([]);
});
