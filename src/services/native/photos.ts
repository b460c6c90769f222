import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { MISSING_PHOTO_RESPONSE, type PhotoService } from '../photos';
import { sendPhoto } from '../send-photo';
import { PhotoCamera } from './photo-camera';
import { pickFromLibrary } from './photo-images';

const UNSENT_DIRECTORY = 'unsent-photos';
/** Where expo-camera, expo-image-picker and expo-image-manipulator write, on both platforms. */
const TEMPORARY_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator'];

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

  async listPaths() {
    const directory = new Directory(Paths.document, UNSENT_DIRECTORY);
    return directory.exists
      ? directory.list().map(({ name }) => `${UNSENT_DIRECTORY}/${name}`)
      : [];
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
    for (const name of TEMPORARY_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
