import { expect, type Page, request } from '@playwright/test';

import { API_URL } from './environment';

/** Returns the JSON body of a successful response. `email` signs the request in. */
export async function callApi(
  method: string,
  path: string,
  { data, email }: { data?: object; email?: string } = {},
) {
  const headers = email ? { Authorization: `Bearer ${await createToken(email)}` } : undefined;
  const context = await request.newContext({ baseURL: API_URL });
  const response = await context.fetch(path, { method, data, headers });
  const body = await response.text();
  await context.dispose();
  expect(response.ok(), `${method} ${path}: ${body}`).toBe(true);
  return body ? JSON.parse(body) : null;
}

export async function createToken(email: string): Promise<string> {
  return (await callApi('POST', '/dev/token', { data: { email } })).token;
}

/** Returns the first page of the collection at `path` for the account of `email`. */
export async function listItems(path: string, email: string) {
  return (await callApi('GET', path, { email })).items;
}

function matchApiPath(path: string) {
  return (url: URL) => url.origin === API_URL && url.pathname === path;
}

/** Answers the page's requests to `path` with a 503. */
export async function failRequests(page: Page, path: string) {
  await page.route(matchApiPath(path), (route) =>
    route.fulfill({
      status: 503,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'unavailable', message: 'Evenside is unavailable right now. Try again soon.' },
    }),
  );
}

/** Leaves the page's requests to `path` pending. */
export async function stallRequests(page: Page, path: string) {
  await page.route(matchApiPath(path), () => {});
}
