import { CameraShutter } from '@/services/native/camera-shutter';
import { MISSING_PHOTO_RESPONSE, type PhotoService, type PhotoUpload } from '@/services/photos';

export interface FakePhotoService extends PhotoService {
  /** What the library returns next. */
  libraryUris: string[];
  storedPaths: Set<string>;
  uploads: PhotoUpload[];
}

/** Keeps paths in memory, and acknowledges every upload of a stored path. */
export function createFakePhotoService(): FakePhotoService {
  const service: FakePhotoService = {
    libraryUris: ['file:///cache/library.jpg'],
    storedPaths: new Set(),
    uploads: [],
    Camera: ({ onCapture }) => (
      <CameraShutter onPress={() => onCapture('file:///cache/camera.jpg')} />
    ),
    pickFromLibrary: async () => service.libraryUris,
    async store(_temporaryUri, id) {
      service.storedPaths.add(`${id}.jpg`);
      return `${id}.jpg`;
    },
    listPaths: async () => [...service.storedPaths],
    getUri: (path) => `file:///documents/${path}`,
    async upload(request) {
      if (!service.storedPaths.has(request.path)) return MISSING_PHOTO_RESPONSE;
      service.uploads.push(request);
      const photo = { id: request.id, url: `${new URL(request.url).pathname}/${request.id}` };
      return { status: 201, body: JSON.stringify(photo) };
    },
    remove: async (path) => void service.storedPaths.delete(path),
    clearCache: async () => {},
  };
  return service;
}
