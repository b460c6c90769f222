import { type ApiClient, unwrapResponse } from '@/api/client';
import type { Schema } from '@/api/types';

type ExportPage = Schema<'AccountExport'>;
type ExportRow = ExportPage['records'][string][number];
type AccountExport = Omit<ExportPage, 'nextCursor'>;

/** About 200 KB. One response with a long history would time out on a slow connection. */
const PAGE_SIZE = 500;

export async function fetchAccountExport(api: ApiClient): Promise<AccountExport> {
  const fetchPage = (cursor?: string) =>
    unwrapResponse(api.GET('/me/export', { params: { query: { cursor, limit: PAGE_SIZE } } }));

  const { nextCursor, ...accountExport } = await fetchPage();
  const { records } = accountExport;
  let cursor = nextCursor;
  while (cursor) {
    const page = await fetchPage(cursor);
    for (const [kind, rows] of Object.entries(page.records)) {
      records[kind] = [...(records[kind] ?? []), ...rows];
    }
    cursor = page.nextCursor;
  }
  // The pages are in order of id.
  Object.values(records).forEach((rows) =>
    rows.sort((a, b) => getCreationTime(a) - getCreationTime(b)),
  );
  return accountExport;
}

function getCreationTime({ createdAt }: ExportRow): number {
  return typeof createdAt === 'string' ? Date.parse(createdAt) : 0;
}
