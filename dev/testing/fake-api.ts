export interface RecordedRequest {
  method: string;
  path: string;
  body: unknown;
}

/** A JSON body, a `Response`, or a function of the request that returns either. */
export type FakeResponse = object | ((request: RecordedRequest) => unknown);

/** Keys have the form `GET /city`, without a query string. */
export type FakeResponses = Record<string, FakeResponse>;

const COLLECTION_PATHS = [
  '/favorites',
  '/vehicles',
  '/permits',
  '/tickets',
  '/places',
  '/meter-sessions',
  '/notification-preferences',
];

const defaultResponses: FakeResponses = {
  'GET /health': { status: 'ok' },
  'GET /availability': { items: [] },
  'GET /reports': { items: [] },
  ...Object.fromEntries(
    COLLECTION_PATHS.map((path) => [`GET ${path}`, { items: [], nextCursor: null }]),
  ),
};

/** Replaces the global fetch, and returns the list that records its requests. */
export function installFakeApi(responses: FakeResponses): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  globalThis.fetch = async (url, { method = 'GET', body } = {}) => {
    const { pathname, search } = new URL(String(url));
    const request = { method, path: pathname + search, body: body && JSON.parse(String(body)) };
    requests.push(request);

    const key = `${method} ${pathname}`;
    const handler = responses[key] ?? defaultResponses[key];
    if (handler === undefined) {
      return Response.json({ code: 'not_found', message: `No fake for ${key}` }, { status: 404 });
    }
    const result = typeof handler === 'function' ? await handler(request) : handler;
    return result instanceof Response ? result.clone() : Response.json(result);
  };
  return requests;
}
