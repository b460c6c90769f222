import type { ComponentType } from 'react';

/** The longest edge of a stored photo, in pixels. */
export const MAX_PHOTO_EDGE = 1600;

/** An image in temporary storage, as the camera or the library returned it. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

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
  onCapture: (image: PickedImage) => void;
}

/** A permanent rejection, because no retry can restore the file. */
export const MISSING_PHOTO_RESPONSE: PhotoUploadResponse = {
  status: 410,
  body: JSON.stringify({
    code: 'photo_missing',
    message: 'This photo is no longer on your phone.',
  }),
};

export interface PhotoService {
  /** A viewfinder with a shutter button. It requests the camera permission itself. */
  Camera: ComponentType<CameraProps>;
  /** Resolves to an empty array when the user cancels. */
  pickFromLibrary(maxCount: number): Promise<PickedImage[]>;
  /** Resizes `image` and stores it durably. Returns a relative path, which survives an app update. */
  store(image: PickedImage, id: string): Promise<string>;
  getUri(path: string): string;
  /** Resolves for every HTTP status and rejects on a network failure. */
  upload(request: PhotoUpload): Promise<PhotoUploadResponse>;
  /** Idempotent. */
  remove(path: string): Promise<void>;
  /** Removes every downloaded image. */
  clearCache(): Promise<void>;
}
