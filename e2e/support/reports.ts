import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { callApi } from './api';
import { getButton, waitForSheet } from './locators';
import { UNREPORTED_ZONE } from './sample-data';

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

/** Opens the Report sheet from the map and fills it in. */
export async function draftReport(page: Page, status: string, note?: string) {
  await getButton(page, 'Report here').click();
  const sheet = getReportSheet(page);
  await waitForSheet(page);
  await sheet.getByRole('radio', { name: status }).click();
  if (note) await sheet.getByRole('textbox', { name: 'Note' }).fill(note);
  return sheet;
}

export async function submitDraft(page: Page) {
  await getButton(page, 'Post report').click();
}
