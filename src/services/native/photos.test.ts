import { Directory, File, Paths } from 'expo-file-system';

import { nativePhotoService as photos } from './photos';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const request = {
  url: 'http://127.0.0.1/tickets/1/photos',
  token: 'token',
  id: 'photo-1',
  path: 'unsent-photos/photo-1.jpg',
  signal: new AbortController().signal,
};
const fetchMock = jest.fn();
const appendSpy = jest.spyOn(FormData.prototype, 'append').mockImplementation();
const getUploadedFile = () => appendSpy.mock.calls.at(-1)?.[1] as File;

async function storePhoto() {
  const temporaryFile = new File(Paths.cache, 'picked.jpg');
  temporaryFile.write('jpeg bytes');
  const path = await photos.store(temporaryFile.uri, 'photo-1');
  temporaryFile.delete();
  return path;
}

beforeEach(() => {
  globalThis.fetch = fetchMock.mockReset().mockResolvedValue(new Response('{}', { status: 201 }));
});

test('store returns a path relative to the document directory', async () => {
  const path = await storePhoto();

  expect(path).toBe('unsent-photos/photo-1.jpg');
  expect(photos.getUri(path)).toBe('file:///mock/document/unsent-photos/photo-1.jpg');
});

test('upload posts the id and a File with the bearer token', async () => {
  await storePhoto();

  expect(await photos.upload(request)).toEqual({ status: 201, body: '{}' });
  expect(appendSpy).toHaveBeenCalledWith('id', 'photo-1');
  expect(getUploadedFile()).toBeInstanceOf(File);
  expect(fetchMock.mock.calls[0][1]).toMatchObject({
    method: 'POST',
    headers: { Authorization: 'Bearer token' },
  });
});

test('upload finds the photo after the cache is cleared and the container moves', async () => {
  await storePhoto();
  const movedDirectory = new Directory('file:///moved/document');
  new Directory(movedDirectory, 'unsent-photos').create({ intermediates: true });
  await new File(Paths.document, request.path).move(new File(movedDirectory, request.path));
  const documentSpy = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  await photos.upload(request);

  documentSpy.mockRestore();
  expect(getUploadedFile().uri).toBe('file:///moved/document/unsent-photos/photo-1.jpg');
  expect(await getUploadedFile().text()).toBe('jpeg bytes');
});

test('upload of a removed photo returns 410 without a request', async () => {
  await photos.remove(await storePhoto());

  expect((await photos.upload(request)).status).toBe(410);
  expect(fetchMock).not.toHaveBeenCalled();
});

test('remove resolves for a missing file', async () => {
  await expect(photos.remove('unsent-photos/missing.jpg')).resolves.toBeUndefined();
});

test('listPaths returns the path that store returned', async () => {
  await storePhoto();

  expect(await photos.listPaths()).toEqual(['unsent-photos/photo-1.jpg']);
});

test.each(['Camera', 'ImagePicker', 'ImageManipulator'])(
  'clearCache deletes the temporary images in %s',
  async (directoryName) => {
    const file = new File(Paths.cache, directoryName, 'image.jpg');
    file.create({ intermediates: true });

    await photos.clearCache();

    expect(file.exists).toBe(false);
  },
);

test('clearCache keeps unsent photos', async () => {
  const path = await storePhoto();

  await photos.clearCache();

  expect(new File(Paths.document, path).exists).toBe(true);
});
