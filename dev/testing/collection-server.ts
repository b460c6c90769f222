import { jwtDecode } from 'jwt-decode';

export interface Note {
  id: string;
  text: string;
  parentId?: string;
}

/** `lostResponse` and `lateResponse` commit the request; the other faults do not. */
export type Fault = 'unreachable' | 'serverError' | 'rateLimit' | 'lostResponse' | 'lateResponse';

export const INVALID_TEXT = 'invalid';
const LATE_RESPONSE_DELAY_MS = 9000;

function buildError(status: number, message: string, extraFields = {}): Response {
  return Response.json({ code: `error_${status}`, message, ...extraFields }, { status });
}

/** An in-memory server of one collection, `/notes`, that follows the API's conventions. */
export class CollectionServer {
  /** Each write consumes the first fault. */
  readonly faults: Fault[] = [];
  readonly revokedTokens = new Set<string>();
  /** Every write received, as `METHOD /path`. */
  readonly writeLog: string[] = [];
  isReachable = true;
  pageSize = 500;
  private readonly notesByAccount = new Map<string, Map<string, Note>>();

  getNotes(accountId: string): Map<string, Note> {
    const notes = this.notesByAccount.get(accountId) ?? new Map<string, Note>();
    this.notesByAccount.set(accountId, notes);
    return notes;
  }

  async fetch(url: URL, { method = 'GET', headers, body, signal }: RequestInit): Promise<Response> {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const fault = method === 'GET' ? undefined : this.faults.shift();
    if (method !== 'GET') this.writeLog.push(`${method} ${url.pathname}`);
    if (fault === 'unreachable') throw new TypeError('Network request failed');
    if (fault === 'serverError') return buildError(503, 'Busy.');
    if (fault === 'rateLimit') return buildError(429, 'Try again in 7 min.', { retryMinutes: 7 });

    const token = new Headers(headers).get('Authorization')?.replace('Bearer ', '');
    const response = this.handleRequest(method, url, token, body ? JSON.parse(String(body)) : {});
    if (fault === 'lostResponse') throw new TypeError('Network request failed');
    if (fault !== 'lateResponse') return response;
    return new Promise((resolve, reject) => {
      setTimeout(() => resolve(response), LATE_RESPONSE_DELAY_MS);
      signal?.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  }

  private handleRequest(method: string, url: URL, token: string | undefined, body: Note): Response {
    if (url.pathname === '/health') return Response.json({ status: 'ok' });
    if (!token || this.revokedTokens.has(token)) return buildError(401, 'Sign in to continue.');
    if (url.pathname === '/auth/sign-out') {
      this.revokedTokens.add(token);
      return new Response(null, { status: 204 });
    }

    const notes = this.getNotes(String(jwtDecode(token).sub));
    if (method === 'GET') {
      const start = Number(url.searchParams.get('cursor'));
      const end = start + this.pageSize;
      const items = [...notes.values()].slice(start, end);
      return Response.json({ items, nextCursor: end < notes.size ? String(end) : null });
    }

    const id = url.pathname.split('/')[2] ?? body.id;
    if (method === 'POST' && notes.has(id)) return Response.json(notes.get(id));
    if (method !== 'POST' && !notes.has(id)) return buildError(404, 'No such note.');
    if (method === 'DELETE') {
      notes.delete(id);
      return new Response(null, { status: 204 });
    }
    if (body.text === INVALID_TEXT) return buildError(422, 'That text is not allowed.');
    if (body.parentId && !notes.has(body.parentId)) return buildError(404, 'No such parent.');
    notes.set(id, { ...body, id });
    return Response.json(notes.get(id));
  }
}
