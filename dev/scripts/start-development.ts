/** `npm run dev`: prepares the database, then runs every development process until Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

if (!existsSync('server/.venv/bin/flask')) {
  console.error('The server’s packages are missing: run `poetry -C server install`.');
  process.exit(1);
}

const preparation = spawnSync('.venv/bin/flask', ['--app', 'dev.wsgi', 'prepare'], {
  cwd: 'server',
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
Browser preview  http://localhost:8082
Phone            port 8081 of this computer (see docs/contributing.md)
API              http://localhost:8000
Test logins      driver@example.test, premium@example.test, moderator@example.test
                 Sign-in codes are printed here.
`);

const serverOptions = { cwd: 'server', env: { PYTHONUNBUFFERED: '1' } };
const expoOptions = {
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
};

const { result } = concurrently(
  [
    {
      name: 'api',
      // Listens on the LAN, as Metro does, so that a phone can reach it.
      command: '.venv/bin/gunicorn dev.wsgi:app --bind 0.0.0.0:8000 --reload --graceful-timeout 1',
      ...serverOptions,
    },
    { name: 'jobs', command: '.venv/bin/flask --app dev.wsgi jobs', ...serverOptions },
    { name: 'mail', command: '.venv/bin/python -m dev.inbox', ...serverOptions },
    { name: 'phone', command: 'expo start dev/phone --port 8081', ...expoOptions },
    { name: 'preview', command: 'expo start dev/browser --port 8082', ...expoOptions },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true },
);
result.catch(() => {
  process.exitCode = 1;
});
