import type { PhotoUpload, PhotoUploadResponse } from './photos';

/** `file` must be a Blob: Expo's fetch rejects React Native's `{ uri, name, type }` form part. */
export async function sendPhoto(
  { url, token, id, signal }: PhotoUpload,
  file: Blob,
): Promise<PhotoUploadResponse> {
  const body = new FormData();
  body.append('id', id);
  body.append('file', file);
  const headers = { Authorization: `Bearer ${token}` };
  const response = await fetch(url, { method: 'POST', headers, body, signal });
  return { status: response.status, body: await response.text() };
}
