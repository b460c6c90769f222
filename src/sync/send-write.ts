import type { Backend } from '@/api/backend';
import { parseResponse } from '@/api/client';
import type { PhotoService } from '@/services/photos';

import type { QueuedWrite } from './queued-write';

// A 500 kB photo needs longer than the usual timeout on a weak cellular connection.
const UPLOAD_TIMEOUT_MS = 60_000;

export function createWriteSender({ apiUrl, transport }: Backend, photos: PhotoService) {
  return async function sendWrite(write: QueuedWrite, token: string): Promise<unknown> {
    const { method, recordId, filePath, body } = write;
    const url = apiUrl + write.path;
    const response = filePath
      ? await transport.runRequest(
          (signal) => photos.upload({ url, token, id: recordId, path: filePath, signal }),
          token,
          UPLOAD_TIMEOUT_MS,
        )
      : await transport.sendJson({ method, url, token, body: body && JSON.stringify(body) });
    return parseResponse(response);
  };
}
