import createClient, { type Client } from 'openapi-fetch';

import { createResponseError } from './api-error';
import type { paths } from './schema';
import type { Session } from './session';
import type { TextResponse, Transport } from './transport';

export type ApiClient = Client<paths>;

export function createApiClient(apiUrl: string, session: Session, transport: Transport): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    async fetch(request) {
      const { token } = session.getState();
      const body = (await request.text()) || undefined;
      const response = await transport.sendJson(
        { method: request.method, url: request.url, body, token },
        request.headers,
      );
      return new Response(response.body || null, response);
    },
  });
}

/** Returns the data of an openapi-fetch call, or throws ApiError. */
export async function unwrapResponse<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) throw createResponseError(response.status, error);
  return data as Data;
}

/** The counterpart of `unwrapResponse` for a request whose path is not known at compile time. */
export function parseResponse({ status, body }: TextResponse): unknown {
  if (status >= 200 && status < 300) return body ? JSON.parse(body) : null;
  throw createResponseError(status, parseErrorBody(body));
}

function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}
