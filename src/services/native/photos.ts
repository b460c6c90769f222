import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { MISSING_PHOTO_RESPONSE, type PhotoService } from '../photos';
import { sendPhoto } from '../send-photo';
import { PhotoCamera } from './photo-camera';
import { pickFromLibrary } from './photo-images';

const UNSENT_DIRECTORY = 'unsent-photos';

/** The OS may clear the cache directory, and iOS moves the container on an app update. */
const getFile = (path: string) => new File(Paths.document, path);

export const nativePhotoService: PhotoService = {
  Camera: PhotoCamera,
  pickFromLibrary,

  async store(temporaryUri, id) {
    const path = `${UNSENT_DIRECTORY}/${id}.jpg`;
    const file = getFile(path);
    file.parentDirectory.create({ idempotent: true });
    await new File(temporaryUri).copy(file, { overwrite: true });
    return path;
  },

  getUri: (path) => getFile(path).uri,

  async upload(request) {
    const file = getFile(request.path);
    return file.exists ? sendPhoto(request, file) : MISSING_PHOTO_RESPONSE;
  },

  async remove(path) {
    const file = getFile(path);
    if (file.exists) {
      file.delete();
    }
  },

  async clearCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
