import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const executablePath =
  process.env.CHROMIUM ||
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder: string) =>
      ['chromium', 'chromium-browser', 'chromium.exe'].map((name) => join(folder, name)),
    )
    .find(existsSync);

/** The computer's own Chromium, or else its Chrome: the tests download no browser. */
export const launchOptions: LaunchOptions = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
