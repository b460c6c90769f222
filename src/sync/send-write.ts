import type { Backend } from '@/api/backend';
import { parseResponse } from '@/api/client';
import type { TextResponse } from '@/api/transport';

import type { QueuedWrite } from './queued-write';

// A 500 kB photo needs longer than the usual timeout on a weak cellular connection.
const UPLOAD_TIMEOUT_MS = 60_000;

/** The part of the photos service that the queue uses. */
export interface FileService {
  upload(request: {
    url: string;
    token: string;
    id: string;
    path: string;
    signal: AbortSignal;
  }): Promise<TextResponse>;
  remove(path: string): Promise<void>;
}

export function createWriteSender({ apiUrl, transport }: Backend, files: FileService) {
  return async function sendWrite(write: QueuedWrite, token: string): Promise<unknown> {
    const { method, recordId, filePath, body } = write;
    const url = apiUrl + write.path;
    const response = filePath
      ? await transport.runRequest(
          (signal) => files.upload({ url, token, id: recordId, path: filePath, signal }),
          token,
          UPLOAD_TIMEOUT_MS,
        )
      : await transport.sendJson({ method, url, token, body: body && JSON.stringify(body) });
    return parseResponse(response);
  };
}
