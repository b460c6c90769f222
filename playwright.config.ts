import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL, SMTP_PORT } from './e2e/support/environment';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null);
if (!chromiumPath) {
  throw new Error('No Chromium on PATH: install it, or set CHROMIUM_PATH to its executable.');
}

const serverEnvironment = { PREVIEW_URL, PUBLIC_URL: API_URL, SMTP_PORT: String(SMTP_PORT) };

export default defineConfig({
  // The tests share one database and one server clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  // The reporter lists a test that passes only on a retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--enable-unsafe-swiftshader',
        // Hinting rounds glyph widths, so text would wrap where it does not on a phone.
        '--font-render-hinting=none',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['screenshots/**', 'timings/**'] },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
    { name: 'timings', testDir: 'e2e/timings', timeout: 300_000 },
  ],
  webServer: [
    {
      command: `.venv/bin/flask --app dev.e2e prepare && .venv/bin/gunicorn dev.e2e:app --bind 127.0.0.1:${API_PORT} --log-level warning`,
      cwd: 'server',
      env: serverEnvironment,
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      command: '.venv/bin/python -m dev.inbox',
      cwd: 'server',
      env: serverEnvironment,
      port: SMTP_PORT,
    },
    {
      command: `npx sirv dev/browser/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
  ],
});
