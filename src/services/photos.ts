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
  photoId: string;
  localPath: string;
}

export interface PhotoUploadResponse {
  status: number;
  /** The parsed JSON body, or null when the body is not JSON. */
  body: unknown;
}

export interface CameraProps {
  onCapture: (image: PickedImage) => void;
}

/** Retrying cannot succeed, so the write queue treats this as a permanent rejection. */
export class MissingPhotoError extends Error {
  constructor(localPath: string) {
    super(`No stored photo at localPath=${localPath}`);
  }
}

export interface PhotoService {
  /** A viewfinder with a shutter button. It requests the camera permission itself. */
  Camera: ComponentType<CameraProps>;
  /** Resolves to an empty array when the user cancels. */
  pickFromLibrary(maxCount: number): Promise<PickedImage[]>;
  /** Resizes `image` and stores it durably. Returns a path that survives a container move. */
  store(image: PickedImage, accountId: string, photoId: string): Promise<string>;
  getUri(localPath: string): Promise<string>;
  /** Resolves for every HTTP status. Rejects on a network failure or with MissingPhotoError. */
  upload(request: PhotoUpload): Promise<PhotoUploadResponse>;
  remove(localPath: string): Promise<void>;
  /** Removes the account's unsent photos and every cached download. */
  removeAll(accountId: string): Promise<void>;
}
