import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { callApi } from './api';
import { expect } from './app';
import { getButton } from './locators';

export async function createTicket(email: string, fields: object = {}) {
  const data = {
    id: randomUUID(),
    number: '48210420',
    issuedOn: '2027-01-05',
    dueOn: '2027-01-19',
    location: '600 E Mifflin St',
    amount: 35,
    ...fields,
  };
  return callApi('POST', '/tickets', { data, email });
}

export async function fillTicket(page: Page, amount = '$25') {
  await page.getByLabel('Ticket number').fill('48213377');
  await page.getByLabel('Amount').fill(amount);
  await page.getByRole('textbox', { name: 'Location' }).fill('300 W Mifflin St');
}

export async function fillVehicle(page: Page) {
  await page.getByLabel('Nickname').fill('Civic');
  await page.getByLabel('License plate').fill(' abc-1234 ');
  await page.getByRole('textbox', { name: 'State' }).fill('wi');
}

/** `day` must be in January 2027, the month that the picker opens on. */
export async function pickJanuaryDate(page: Page, label: string, day: number) {
  await getButton(page, label).click();
  await page.getByRole('radio', { name: new RegExp(`January ${day}$`) }).click();
  await getButton(page, 'Done').click();
}

export async function takePhoto(page: Page) {
  await getButton(page, 'Camera').click();
  await getButton(page, 'Capture photo').click();
  await expect(getButton(page, 'Capture photo')).toBeHidden();
}

export async function drawJpeg(page: Page, width: number, height: number): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d')!;
      context.fillStyle = '#E8862B';
      context.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

export async function pickFromLibrary(page: Page, buffers: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  const files = buffers.map((buffer, index) => ({
    name: `photo-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}

/** Waits until the last image in `container` has decoded to `width` pixels. */
export async function expectImageWidth(container: Locator, width: number) {
  await expect(container.locator('img').last()).toHaveJSProperty('naturalWidth', width);
}
