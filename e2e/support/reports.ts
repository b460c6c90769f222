import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { callApi, expect } from './app';

/** The sample district has no reports on Doty St. */
export const UNREPORTED_ZONE = {
  id: 'w-doty-st-400-L',
  name: '401–453 W Doty St',
  oppositeId: 'w-doty-st-400-R',
  oppositeName: '402–454 W Doty St',
  position: { lat: 43.06924, lng: -89.38776 },
};

/** Posts a report in UNREPORTED_ZONE and returns its id. */
export async function postReport(email: string, fields: object = {}): Promise<string> {
  const data = { id: randomUUID(), status: 'open', ...UNREPORTED_ZONE.position, ...fields };
  return (await callApi('POST', '/reports', { email, data })).id;
}

export async function flagReport(reportId: string, flagCount: number) {
  for (let index = 0; index < flagCount; index++) {
    await callApi('POST', `/reports/${reportId}/flag`, { email: `flagger${index}@example.test` });
  }
}

export async function listZoneNotes(zoneId: string): Promise<string[]> {
  const { reports } = await callApi('GET', `/zones/${zoneId}`);
  return reports.map(({ note }: { note: string }) => note);
}

export function getReportSheet(page: Page) {
  return page.getByRole('dialog', { name: 'How’s parking here?' });
}

/** Acting on a sheet that is still sliding in makes Playwright scroll its container. */
export async function waitForSheet(page: Page) {
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
}

/** Opens the Report sheet from the map and fills it in. */
export async function draftReport(page: Page, status: string, note?: string) {
  await page.getByRole('button', { name: 'Report here' }).click();
  const sheet = getReportSheet(page);
  await waitForSheet(page);
  await sheet.getByRole('radio', { name: status }).click();
  if (note) await sheet.getByRole('textbox', { name: 'Note' }).fill(note);
  return sheet;
}

export async function submitDraft(page: Page) {
  await page.getByRole('button', { name: 'Post report' }).click();
}
