import type { Store } from '@/lib/store';

import { createNetworkError } from './api-error';
import type { Session } from './session';

const REQUEST_TIMEOUT_MS = 8000;
const GATEWAY_FAILURE_STATUSES = [502, 504];

export interface TextResponse {
  status: number;
  body: string;
}

export interface JsonRequest {
  method: string;
  url: string;
  body?: string;
  token: string | null;
}

export type Transport = ReturnType<typeof createTransport>;

/** Every request passes through here, for its timeout and its effect on session and connectivity. */
export function createTransport(session: Session, isOnline: Store<boolean>) {
  async function runRequest<Result extends TextResponse>(
    send: (signal: AbortSignal) => Promise<Result>,
    token: string | null,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Result> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await send(controller.signal);
      if (response.status === 401 && token) session.expireToken(token);
      isOnline.setState(!GATEWAY_FAILURE_STATUSES.includes(response.status));
      return response;
    } catch {
      isOnline.setState(false);
      throw createNetworkError(controller.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  function sendJson({ method, url, body, token }: JsonRequest, extraHeaders?: Headers) {
    const headers = new Headers(extraHeaders);
    if (token) headers.set('Authorization', `Bearer ${token}`);
    if (body) headers.set('Content-Type', 'application/json');
    return runRequest(async (signal) => {
      const response = await fetch(url, { method, headers, body, signal });
      // The body is read here so that the timeout covers a download that stalls.
      return { status: response.status, headers: response.headers, body: await response.text() };
    }, token);
  }

  return { runRequest, sendJson };
}
