import createClient from 'openapi-fetch';

import type { paths } from '@/api/schema';

import { fetchAccountExport } from './fetch-account-export';

const newerTicket = { id: 'a', createdAt: '2027-01-05T12:00:00.5Z' };
const olderTicket = { id: 'b', createdAt: '2027-01-05T12:00:00Z' };
const vehicle = { id: 'c', createdAt: '2026-12-01T12:00:00Z' };

const firstPage = {
  formatVersion: 1,
  records: { tickets: [newerTicket], vehicles: [] },
  nextCursor: 'b',
};
const lastPage = {
  formatVersion: 1,
  records: { tickets: [olderTicket], vehicles: [vehicle] },
  nextCursor: null,
};

function createApi(pagesByQuery: Record<string, object>) {
  return createClient<paths>({
    baseUrl: 'https://api.evenside.test',
    async fetch(request) {
      const page = pagesByQuery[new URL(request.url).search];
      return new Response(JSON.stringify(page ?? {}), { status: page ? 200 : 503 });
    },
  });
}

test('the pages merge into one document, oldest record first', async () => {
  const api = createApi({ '?limit=500': firstPage, '?cursor=b&limit=500': lastPage });

  expect(await fetchAccountExport(api)).toEqual({
    formatVersion: 1,
    records: { tickets: [olderTicket, newerTicket], vehicles: [vehicle] },
  });
});

test('a failed page fails the export instead of truncating it', async () => {
  const api = createApi({ '?limit=500': firstPage });

  await expect(fetchAccountExport(api)).rejects.toMatchObject({ status: 503 });
});
