import { pickFromLibrary, resizeImage } from '@/services/native/photo-images';
import { MISSING_PHOTO_RESPONSE, type PhotoService } from '@/services/photos';
import { sendPhoto } from '@/services/send-photo';

import { SampleCamera } from './sample-camera';

const PREVIEW_EDGE_PIXELS = 640;

const openFileCache = () => caches.open('unsent-photos');

async function readAsDataUrl(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });
}

/**
 * Files live in Cache Storage, which survives a reload. `getUri` is synchronous, so it returns a
 * preview that is small enough for localStorage.
 */
export const browserPhotoService: PhotoService = {
  Camera: SampleCamera,
  pickFromLibrary,

  async store(temporaryUri, id) {
    const path = `/unsent-photos/${id}.jpg`;
    await (await openFileCache()).put(path, await fetch(temporaryUri));
    const previewUri = await resizeImage(temporaryUri, PREVIEW_EDGE_PIXELS);
    localStorage.setItem(path, await readAsDataUrl(previewUri));
    return path;
  },

  async listPaths() {
    const requests = await (await openFileCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname);
  },

  getUri: (path) => localStorage.getItem(path) ?? path,

  async upload(request) {
    const stored = await (await openFileCache()).match(request.path);
    return stored ? sendPhoto(request, await stored.blob()) : MISSING_PHOTO_RESPONSE;
  },

  async remove(path) {
    localStorage.removeItem(path);
    await (await openFileCache()).delete(path);
  },

  // The server marks photos no-store, so the browser keeps no download.
  clearCache: async () => {},
};
