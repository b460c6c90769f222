import type { ComponentType } from 'react';

export interface PhotoUpload {
  url: string;
  token: string;
  id: string;
  path: string;
  signal: AbortSignal;
}

export interface PhotoUploadResponse {
  status: number;
  body: string;
}

export interface CameraProps {
  onCapture: (temporaryUri: string) => void;
}

/** A permanent rejection, because no retry can restore the file. */
export const MISSING_PHOTO_RESPONSE: PhotoUploadResponse = {
  status: 410,
  body: JSON.stringify({
    code: 'photo_missing',
    message: 'This photo is no longer on your phone.',
  }),
};

/** The camera and the library both return JPEG images of at most 1600 pixels per edge. */
export interface PhotoService {
  /** A viewfinder with a shutter button. It requests the camera permission itself. */
  Camera: ComponentType<CameraProps>;
  /** Resolves to temporary URIs, and to an empty array when the user cancels. */
  pickFromLibrary(maxCount: number): Promise<string[]>;
  /** Stores the image durably. Returns a relative path, which survives an app update. */
  store(temporaryUri: string, id: string): Promise<string>;
  /** Returns the path of every stored image, of all accounts. */
  listPaths(): Promise<string[]>;
  getUri(path: string): string;
  /** Resolves for every HTTP status and rejects on a network failure. */
  upload(request: PhotoUpload): Promise<PhotoUploadResponse>;
  /** Idempotent. */
  remove(path: string): Promise<void>;
  /** Removes every downloaded image and every temporary one. */
  clearCache(): Promise<void>;
}
